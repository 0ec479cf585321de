/** Shown for a value that the switch did not report. */
export const MISSING_VALUE = '—';

type Quantity = number | bigint | null;

/** Keeps one decimal below 100 and none from there, so that columns stay narrow. */
function roundForDisplay(value: number): number {
  return Number(value.toFixed(Math.abs(value) < 100 ? 1 : 0));
}

function formatScaled(quantity: Quantity, base: number, units: readonly string[]): string {
  if (quantity === null) return MISSING_VALUE;
  let value = Number(quantity);
  let unitIndex = 0;
  while (roundForDisplay(value) >= base && unitIndex < units.length - 1) {
    value /= base;
    unitIndex += 1;
  }
  return `${roundForDisplay(value)} ${units[unitIndex]}`.trim();
}

/** `8.2 Gbps` */
export function formatBitRate(bitsPerSecond: Quantity): string {
  return formatScaled(bitsPerSecond, 1000, ['bps', 'kbps', 'Mbps', 'Gbps', 'Tbps']);
}

/** `1.5 GB`, in multiples of 1,024. */
export function formatBytes(byteCount: Quantity): string {
  return formatScaled(byteCount, 1024, ['B', 'KB', 'MB', 'GB', 'TB', 'PB', 'EB']);
}

/** `1.2 M` */
export function formatCompactCount(count: Quantity): string {
  return formatScaled(count, 1000, ['', 'k', 'M', 'G', 'T', 'P', 'E']);
}

/** `18,402`. Exact for 64-bit counters; Hermes's Intl.NumberFormat does not accept a bigint. */
export function formatCount(count: Quantity): string {
  if (count === null) return MISSING_VALUE;
  const digits = String(typeof count === 'number' ? Math.round(count) : count);
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `100M`, `2.5G`, `25G` */
export function formatSpeed(speedMbps: number | null): string {
  if (speedMbps === null) return MISSING_VALUE;
  return speedMbps < 1000 ? `${speedMbps}M` : `${roundForDisplay(speedMbps / 1000)}G`;
}

/** `14%` for 14.2 */
export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${Math.round(percent)}%`;
}
