import { diffArrays } from 'diff';
import type { DiffLine } from '../history/ChangeRecord';

/** The diff algorithm is quadratic in the number of edits. Past this many, removals simply precede additions. */
const MAX_ALIGNED_EDIT_COUNT = 400;

/** Prefixes each line with its parents, so that `shutdown` under one interface never matches that of another. */
function qualifyLines(lines: string[]): string[] {
  const ancestors: string[] = [];
  return lines.map((line) => {
    const indentation = line.search(/\S|$/);
    while ((ancestors.at(-1)?.search(/\S|$/) ?? -1) >= indentation) ancestors.pop();
    ancestors.push(line);
    return ancestors.join('\n');
  });
}

function subtractLines(lines: string[], otherLines: string[]): string[] {
  const excludedLines = new Set(otherLines);
  return lines.filter((line) => !excludedLines.has(line));
}

/** The lines that differ, each under its unchanged parent lines. */
export function diffConfigLines(currentLines: string[], desiredLines: string[]): DiffLine[] {
  const currentPaths = qualifyLines(currentLines);
  const desiredPaths = qualifyLines(desiredLines);
  const hunks = diffArrays(currentPaths, desiredPaths, { maxEditLength: MAX_ALIGNED_EDIT_COUNT }) ?? [
    { added: false, removed: true, value: subtractLines(currentPaths, desiredPaths) },
    { added: true, removed: false, value: subtractLines(desiredPaths, currentPaths) },
  ];

  const diffLines: DiffLine[] = [];
  let previousPath: string[] = [];
  for (const hunk of hunks.filter(({ added, removed }) => added || removed)) {
    for (const path of hunk.value.map((qualifiedLine) => qualifiedLine.split('\n'))) {
      const firstNewDepth = path.findIndex((line, depth) => line !== previousPath[depth]);
      for (const text of path.slice(firstNewDepth, -1)) diffLines.push({ kind: 'context', text });
      diffLines.push({ kind: hunk.added ? 'added' : 'removed', text: path.at(-1) ?? '' });
      previousPath = path;
    }
  }
  return diffLines;
}
