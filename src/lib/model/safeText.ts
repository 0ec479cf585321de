/**
 * True for printable ASCII without `;`, `?` and `|`. On a switch those three, and line breaks,
 * start another command, a help listing or a filter.
 */
export function isSafeText(text: string): boolean {
  return /^[\x20-\x7e]*$/.test(text) && !/[;?|]/.test(text);
}
