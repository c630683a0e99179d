import {
  formatDateTime,
  formatRelativeDay,
  formatShortDateTime,
  formatWeekdayDate,
  parseDate,
} from '../../src/utils/dates';

const NOW = new Date(2027, 0, 10, 0, 30);

it('parses YYYY-MM-DD as local midnight', () => {
  expect(parseDate('2027-01-07')).toEqual(new Date(2027, 0, 7));
});

it.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09T23:50:00', 'Yesterday'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-07', '7 Jan'],
  ['2025-01-07', '7 Jan 2025'],
])('formats the relative day of %s as %s', (value, expected) => {
  expect(formatRelativeDay(value, NOW)).toBe(expected);
});

it('formats a timestamp in local 24-hour time', () => {
  expect(formatDateTime(new Date(2027, 0, 9, 16, 5).toISOString())).toBe(
    '9 Jan 2027, 16:05',
  );
});

it('omits the current year from a short timestamp', () => {
  expect(formatShortDateTime('2027-01-07T08:12:00', NOW)).toBe('7 Jan, 08:12');
});

it('prefixes the weekday', () => {
  expect(formatWeekdayDate('2027-01-12', NOW)).toBe('Tue 12 Jan');
});
