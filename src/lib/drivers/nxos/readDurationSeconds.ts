import { readNumber, readString } from '../replyValues';

const DAY_SECONDS = 86_400;
const CLOCK_UNIT_SECONDS = { h: 3600, m: 60, s: 1 };
const CALENDAR_UNIT_SECONDS = {
  y: 365 * DAY_SECONDS,
  m: 30 * DAY_SECONDS,
  w: 7 * DAY_SECONDS,
  d: DAY_SECONDS,
};
/** Outside ISO 8601, `m` always means minutes. */
const CLI_UNIT_SECONDS = { ...CALENDAR_UNIT_SECONDS, ...CLOCK_UNIT_SECONDS };

function sumUnits(text: string, secondsByUnit: Record<string, number>): number {
  let seconds = 0;
  for (const [, count, unit = ''] of text.matchAll(/(\d+(?:\.\d+)?) ?([a-z])/g)) {
    seconds += Number(count) * (secondsByUnit[unit] ?? 0);
  }
  return seconds;
}

/** Reads `P7DT12H34S`, `00:09:43`, `0.411797`, `5d08h` and `26week(s) 6day(s)`. `never` and `-` are null. */
export function readDurationSeconds(value: unknown): number | null {
  const text = readString(value)?.toLowerCase() ?? '';
  const clockMatch = /^(\d+):(\d\d):(\d\d)$/.exec(text);
  if (clockMatch) return Number(clockMatch[1]) * 3600 + Number(clockMatch[2]) * 60 + Number(clockMatch[3]);
  if (/^pt?\d/.test(text)) {
    const [datePart = '', timePart = ''] = text.split('t');
    return sumUnits(datePart, CALENDAR_UNIT_SECONDS) + sumUnits(timePart, CLOCK_UNIT_SECONDS);
  }
  return /^\d+ ?[ywdhms]/.test(text) ? sumUnits(text, CLI_UNIT_SECONDS) : readNumber(text);
}
