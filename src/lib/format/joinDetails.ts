/** `esx-01 · trunk · 25G`; absent parts are skipped. */
export function joinDetails(...parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
