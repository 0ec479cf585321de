import { Path } from 'react-native-svg';
import { useTheme, type Tone } from '../../theme/theme';
import { buildChartPaths, type ChartBounds, type ChartValues } from './chartPaths';

interface SeriesPathProps {
  values: ChartValues;
  bounds: ChartBounds;
  tone: Tone;
  isFilled: boolean;
}

export function SeriesPath({ values, bounds, tone, isFilled }: SeriesPathProps) {
  const color = useTheme().toneColors[tone];
  const paths = buildChartPaths(values, bounds);
  if (!paths) return null;
  return (
    <>
      {isFilled && <Path d={paths.areaPath} fill={color} fillOpacity={0.14} />}
      <Path d={paths.linePath} fill="none" stroke={color} strokeWidth={1.75} strokeLinejoin="round" />
    </>
  );
}
