import type { DiffLine } from '../history/ChangeRecord';

const HUNK_SEPARATOR: DiffLine = { kind: 'context', text: '…' };

/** `position` counts the unchanged lines before each line, which is the same in both halves of a hunk. */
function parseHalf(halfText: string, editKind: DiffLine['kind']) {
  let contextCount = 0;
  return (halfText.match(/^[-+! ] .*\S/gm) ?? []).map((line): DiffLine & { position: number } =>
    line.startsWith(' ')
      ? { kind: 'context', text: line.slice(2), position: contextCount++ }
      : { kind: editKind, text: line.slice(2), position: contextCount },
  );
}

function parseHunk(hunkText: string): DiffLine[] {
  const [startupText = '', runningText = ''] = hunkText.split(/^--- [\d,]+ ----/m);
  const runningLines = parseHalf(runningText, 'added');
  // Both halves hold the unchanged lines, but a half without edits is omitted.
  const startupLines = parseHalf(startupText, 'removed').filter(
    ({ kind }) => kind !== 'context' || runningLines.length === 0,
  );
  return [...startupLines, ...runningLines]
    .sort((left, right) => left.position - right.position)
    .map(({ kind, text }) => ({ kind, text }));
}

/** Interleaves the startup and running halves of each hunk of a context diff. */
export function parseContextDiff(diffText: string): DiffLine[] {
  const hunks = diffText.split(/^\*{15}/m).map(parseHunk);
  return hunks.flatMap((lines) => (lines.length > 0 ? [HUNK_SEPARATOR, ...lines] : [])).slice(1);
}
