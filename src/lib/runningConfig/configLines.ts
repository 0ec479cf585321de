export interface ConfigLine {
  /** Counted from 1. */
  lineNumber: number;
  /** The number of leading spaces, which `text` omits. */
  indent: number;
  text: string;
}

export function parseConfigLines(configText: string): ConfigLine[] {
  const trimmedText = configText.trim();
  if (trimmedText === '') return [];
  return trimmedText.split('\n').map((line, index) => {
    const text = line.trimStart();
    return { lineNumber: index + 1, indent: line.length - text.length, text: text.trimEnd() };
  });
}

/** Lists each matching line with the lines that enclose it and the lines that it encloses. */
export function searchConfigLines(
  lines: readonly ConfigLine[],
  pattern: RegExp,
): { listedLines: ConfigLine[]; matchCount: number } {
  const listedLines: ConfigLine[] = [];
  let matchCount = 0;
  /** The indent of the outermost match that encloses the current line. */
  let sectionIndent = Infinity;
  let lastListedNumber = 0;

  for (const line of lines) {
    // NX-OS puts blank lines inside sections, so one does not end a section.
    if (line.text === '') continue;
    if (line.indent <= sectionIndent) sectionIndent = Infinity;
    if (pattern.test(line.text)) {
      matchCount++;
      if (sectionIndent === Infinity) {
        listedLines.push(...listParentLines(lines, line, lastListedNumber));
        sectionIndent = line.indent;
      }
    }
    if (sectionIndent === Infinity) continue;
    listedLines.push(line);
    lastListedNumber = line.lineNumber;
  }
  return { listedLines, matchCount };
}

/** Outermost first. A parent before `startIndex` also encloses the previous match, so it is already listed. */
function listParentLines(lines: readonly ConfigLine[], line: ConfigLine, startIndex: number): ConfigLine[] {
  const parentLines: ConfigLine[] = [];
  let { indent } = line;
  for (let index = line.lineNumber - 2; index >= startIndex && indent > 0; index--) {
    const candidate = lines[index];
    if (!candidate?.text || candidate.indent >= indent) continue;
    parentLines.unshift(candidate);
    indent = candidate.indent;
  }
  return parentLines;
}
