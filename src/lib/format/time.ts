import moment from 'moment';
import { t } from '../i18n/i18n';
import { MISSING_VALUE } from './numbers';

/** Epoch milliseconds, an ISO 8601 string or a Date. */
type Timestamp = number | string | Date;

function formatLargestUnits(totalSeconds: number, unitCount: number): string {
  const duration = moment.duration(Math.floor(totalSeconds), 'seconds');
  const parts = [
    { unit: 'days', value: Math.floor(duration.asDays()) },
    { unit: 'hours', value: duration.hours() },
    { unit: 'minutes', value: duration.minutes() },
    { unit: 'seconds', value: duration.seconds() },
  ] as const;
  const startIndex = parts.findIndex(({ value }) => value > 0);
  if (startIndex === -1) return t('common.time.seconds', { value: 0 });
  return parts
    .slice(startIndex, startIndex + unitCount)
    .filter(({ value }) => value > 0)
    .map(({ unit, value }) => t(`common.time.${unit}`, { value }))
    .join(' ');
}

/** A duration or uptime in its two largest units: `142 d 6 h`, `5 min 3 s`. */
export function formatDuration(totalSeconds: number | null): string {
  return totalSeconds === null ? MISSING_VALUE : formatLargestUnits(totalSeconds, 2);
}

/** `4 s ago`, `12 min ago`, `3 days ago` */
export function formatAge(ageSeconds: number | null): string {
  if (ageSeconds === null) return MISSING_VALUE;
  const dayCount = Math.floor(moment.duration(ageSeconds, 'seconds').asDays());
  return dayCount > 0
    ? t('common.time.daysAgo', { count: dayCount })
    : t('common.time.ago', { duration: formatLargestUnits(ageSeconds, 1) });
}

/** As formatAge, with `Just now` for the first minute, for text that is not refreshed every second. */
export function formatTimeSince(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  const ageSeconds = moment(now).diff(timestamp, 'seconds');
  return ageSeconds < 60 ? t('common.time.justNow') : formatAge(ageSeconds);
}

/** `3 March 2027`, in the device's time zone. */
export function formatDate(timestamp: Timestamp | null): string {
  return timestamp === null ? MISSING_VALUE : moment(timestamp).format('D MMMM YYYY');
}

/** `3 Mar 2027, 09:41`, in the device's time zone. */
export function formatDateTime(timestamp: Timestamp | null): string {
  return timestamp === null ? MISSING_VALUE : moment(timestamp).format('D MMM YYYY, HH:mm');
}
