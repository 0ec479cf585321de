import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';

function traceModules(text: string) {
  const modules = toQR(text);
  const columnCount = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % columnCount} ${Math.floor(index / columnCount)}h1v1h-1z` : '',
  );
  return { columnCount, pathData: squares.join('') };
}

/** Draws the dark modules only; the caller supplies a light background. */
export function QrCode({ text, size }: { text: string; size: number }) {
  const { columnCount, pathData } = useMemo(() => traceModules(text), [text]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${columnCount} ${columnCount}`}>
      <Path d={pathData} fill="black" />
    </Svg>
  );
}
