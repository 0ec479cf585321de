import moment from 'moment';

/** NX-OS sends one row as an object, several as an array, and no table at all for none. */
export function createTable(name: string, rows: object[]): object {
  return rows.length === 0
    ? {}
    : { [`TABLE_${name}`]: { [`ROW_${name}`]: rows.length === 1 ? rows[0] : rows } };
}

/** `format` is a moment format string. The simulated clock is UTC. */
export function formatTime(timeMs: number, format: string): string {
  return moment.utc(timeMs).locale('en').format(format);
}

/** `P7DT12H34S`, as in ARP and route ages. */
export function formatIsoDuration(seconds: number): string {
  return moment
    .duration({ days: Math.floor(seconds / 86_400), seconds: Math.floor(seconds % 86_400) })
    .toISOString();
}

/** `00:09:43`, `5d08h` or `26week(s) 6day(s)`, as in the time since a link flapped. */
export function formatElapsedTime(elapsedMs: number): string {
  const days = Math.floor(elapsedMs / 86_400_000);
  if (days >= 7) return `${Math.floor(days / 7)}week(s) ${days % 7}day(s)`;
  return days > 0
    ? `${days}d${formatTime(elapsedMs, 'HH')}h`
    : formatTime(Math.max(elapsedMs, 0), 'HH:mm:ss');
}

export function joinLines(lines: string[]): string {
  return lines.map((line) => `${line}\n`).join('');
}
