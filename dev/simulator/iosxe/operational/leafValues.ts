/** Formats `0000.5e00.5301` as the YANG type mac-address. */
export function formatMacAddress(macAddress: string): string {
  return macAddress.replaceAll('.', '').replace(/(..)(?!$)/g, '$1:');
}

/** Formats epoch milliseconds as a switch spells the YANG type date-and-time. */
export function formatDateTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/\.\d+Z$/, '+00:00');
}
