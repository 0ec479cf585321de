/** Splits `hexDigest` into upper-case groups of four digits, `groupsPerLine` to a line. */
export function formatFingerprint(hexDigest: string, groupsPerLine: number): string {
  const groups =
    hexDigest
      .replaceAll(':', '')
      .toUpperCase()
      .match(/\w{1,4}/g) ?? [];
  return groups
    .map((group, index) => (index % groupsPerLine === 0 ? '\n' : ' ') + group)
    .join('')
    .trim();
}
