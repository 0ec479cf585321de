export interface ConfigLine {
  /** Counted from 1. */
  lineNumber: number;
  /** The number of leading spaces, which `text` omits. */
  indent: number;
  text: string;
  parent: ConfigLine | null;
}

export function parseConfigLines(configText: string): ConfigLine[] {
  const trimmedText = configText.trim();
  if (trimmedText === '') return [];
  let previousLine: ConfigLine | null = null;
  return trimmedText.split('\n').map((rawText, index) => {
    const text = rawText.trimStart();
    const indent = rawText.length - text.length;
    let parent = previousLine;
    while (parent && parent.indent >= indent) parent = parent.parent;
    const line = { lineNumber: index + 1, indent, text: text.trimEnd(), parent };
    if (text !== '') previousLine = line;
    return line;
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
  let sectionIndent: number | null = null;

  for (const line of lines) {
    const { text, indent } = line;
    // NX-OS puts blank lines inside sections, so one does not end a section.
    if (text === '') continue;
    const isMatch = pattern.test(text);
    if (isMatch) matchCount++;
    if (sectionIndent !== null && indent > sectionIndent) {
      listedLines.push(line);
    } else {
      sectionIndent = isMatch ? indent : null;
      if (isMatch) appendWithParents(listedLines, line);
    }
  }
  return { listedLines, matchCount };
}

/** A parent above the last listed line encloses that line too, so it is already listed. */
function appendWithParents(listedLines: ConfigLine[], line: ConfigLine): void {
  const { parent } = line;
  if (parent && parent.lineNumber > (listedLines.at(-1)?.lineNumber ?? 0))
    appendWithParents(listedLines, parent);
  listedLines.push(line);
}
