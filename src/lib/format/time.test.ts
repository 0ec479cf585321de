import { formatAge, formatDate, formatDateTime, formatDuration, formatTimeSince } from './time';

it.each([
  [0, '0 s'],
  [303, '5 min 3 s'],
  [86_430, '1 d'],
  [12_290_459, '142 d 6 h'],
  [86_400_000, '1000 d'],
])('formatDuration(%d) is %s', (totalSeconds, expectedText) => {
  expect(formatDuration(totalSeconds)).toBe(expectedText);
});

it.each([
  [-3, '0 s ago'],
  [4.9, '4 s ago'],
  [750, '12 min ago'],
  [90_000, '1 day ago'],
  [260_000, '3 days ago'],
])('formatAge(%d) is %s', (ageSeconds, expectedText) => {
  expect(formatAge(ageSeconds)).toBe(expectedText);
});

it.each([
  ['2027-03-03T09:41:59Z', 'Just now'],
  ['2027-03-03T09:43:00Z', '2 min ago'],
])('formatTimeSince 09:41:00 at %s is %s', (now, expectedText) => {
  expect(formatTimeSince('2027-03-03T09:41:00Z', now)).toBe(expectedText);
});

it('formats a date with the day first', () => {
  expect(formatDate(new Date(2027, 2, 3))).toBe('3 March 2027');
});

it('formats a time on the 24-hour clock', () => {
  expect(formatDateTime(new Date(2027, 2, 3, 21, 41))).toBe('3 Mar 2027, 21:41');
});
