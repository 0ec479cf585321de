function normalizeText(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Ignores letter case and extra spaces. Blank text never matches. */
export function matchesConfirmation(typedText: string, expectedText: string): boolean {
  const normalizedText = normalizeText(typedText);
  return normalizedText !== '' && normalizedText === normalizeText(expectedText);
}
