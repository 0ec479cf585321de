import { getObject } from '../objectChanges';

export const MAX_DSCP = 63;
export const MAX_COS = 7;

// prettier-ignore
const DSCP_KEYWORDS: Record<string, number> = {
  default: 0, cs1: 8, af11: 10, af12: 12, af13: 14, cs2: 16, af21: 18, af22: 20, af23: 22, cs3: 24, af31: 26,
  af32: 28, af33: 30, cs4: 32, af41: 34, af42: 36, af43: 38, cs5: 40, ef: 46, cs6: 48, cs7: 56,
};

/** Largest first. */
const RATE_UNITS: Record<string, number> = { gbps: 1e9, mbps: 1e6, kbps: 1e3, bps: 1 };

/** Reads a number or a DSCP keyword. Returns null for other text, such as a table-map. */
export function parseMarking(text: string): number | null {
  return /^\d+$/.test(text) ? Number(text) : (getObject(DSCP_KEYWORDS, text) ?? null);
}

export function findDscpKeyword(dscp: number): string | undefined {
  return Object.keys(DSCP_KEYWORDS).find((keyword) => DSCP_KEYWORDS[keyword] === dscp);
}

/** Reads `10 Mbps`, `1.5g`, `500 kb/s` or `64000 bps` as bits per second. A number without a unit is ambiguous. */
export function parseRate(text: string): number | null {
  // A capital B may mean bytes.
  if (/B(ps|\/s)/.test(text)) return null;
  const match = /^(\d+(?:\.\d+)?)\s*(?=[a-z])([kmg]?)(?:bps|b(?:it)?\/s|bit)?$/.exec(text.toLowerCase());
  return match && Math.round(Number(match[1]) * (RATE_UNITS[`${match[2]}bps`] ?? 1));
}

/** Uses the largest unit that keeps the number whole: `1500 kbps`. */
export function formatRate(bitsPerSecond: number): string {
  const [unit, unitSize] = Object.entries(RATE_UNITS).find(([, size]) => bitsPerSecond % size === 0) ?? [
    'bps',
    1,
  ];
  return `${bitsPerSecond / unitSize} ${unit}`;
}
