import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_LABELS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/**
 * Every formatter accepts what this function accepts. YYYY-MM-DD is read as local
 * midnight, where `new Date(value)` would read UTC and could shift the day.
 * @param {string|number|Date} value
 */
export function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** "2027-01-07", from the local date parts. */
export function formatIsoDate(value) {
  return format(parseDate(value), 'yyyy-MM-dd');
}

/** "7 Jan 2027" */
export function formatDate(value) {
  return format(parseDate(value), 'd MMM yyyy');
}

/** "7 Jan", or "7 Jan 2025" outside the year of `now`. */
export function formatShortDate(value, now = new Date()) {
  const date = parseDate(value);
  return isSameYear(date, now) ? format(date, 'd MMM') : formatDate(date);
}

/** "Today", "Yesterday", "Tomorrow", or the short date. */
export function formatRelativeDay(value, now = new Date()) {
  const dayOffset = differenceInCalendarDays(parseDate(value), now);
  return RELATIVE_DAY_LABELS[dayOffset] ?? formatShortDate(value, now);
}

/** "16:05" */
export function formatTime(value) {
  return format(parseDate(value), 'HH:mm');
}

/** "9 Jan 2027, 16:05" */
export function formatDateTime(value) {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** "7 Jan, 08:12", with the year outside the year of `now`. */
export function formatShortDateTime(value, now = new Date()) {
  return `${formatShortDate(value, now)}, ${formatTime(value)}`;
}

/** "Tue 12 Jan", with the year outside the year of `now`. */
export function formatWeekdayDate(value, now = new Date()) {
  return `${format(parseDate(value), 'EEE')} ${formatShortDate(value, now)}`;
}
