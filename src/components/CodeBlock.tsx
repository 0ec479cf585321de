import { useMemo } from 'react';
import { DiffView, type DiffLine } from './DiffView';

export function CodeBlock({ text }: { text: string }) {
  const lines = useMemo(
    () =>
      text
        .trimEnd()
        .split(/\r?\n/)
        .map((line): DiffLine => ({ kind: 'context', text: line })),
    [text],
  );
  return <DiffView lines={lines} hasMarkers={false} />;
}
