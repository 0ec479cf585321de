import moment from 'moment';

/** NX-OS prints its local time without a zone, which is read as UTC. Returns epoch milliseconds. */
export function parseSwitchTime(text: string | undefined, format: string): number | null {
  const time = moment.utc(text ?? '', format, 'en');
  return time.isValid() ? time.valueOf() : null;
}
