import memoize from 'lodash/memoize';
import { countDaysBetween, toDateTime } from '@/domain/dates';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats `date` with luxon `tokens`. Results are cached, because luxon is slow on Hermes. */
export const formatDate = memoize(
  (date, tokens) => toDateTime(date).toFormat(tokens),
  (date, tokens) => `${date} ${tokens}`,
);

function isSameYear(date, otherDate) {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** "14 Jan", with the year when it is not that of `currentDate`. */
export function formatShortDate(date, currentDate) {
  return formatDate(date, isSameYear(date, currentDate) ? 'd MMM' : 'd MMM yyyy');
}

/** "Thu 14 Jan", with the year when it is not that of `currentDate`. */
export function formatWeekdayDate(date, currentDate) {
  return `${formatDate(date, 'ccc')} ${formatShortDate(date, currentDate)}`;
}

/** "Thursday 14 January 2027", for screen readers. */
export function formatSpokenDate(date) {
  return formatDate(date, 'cccc d MMMM yyyy');
}

/** "Yesterday", "Today" or "Tomorrow"; null for any other date. */
export function getRelativeDayName(date, currentDate) {
  return RELATIVE_DAY_NAMES[countDaysBetween(currentDate, date)] ?? null;
}

/** "Today", "Yesterday", "Tomorrow" or "Thu 14 Jan". */
export function formatRelativeDate(date, currentDate) {
  return getRelativeDayName(date, currentDate) ?? formatWeekdayDate(date, currentDate);
}

/** "4 – 10 Jan", "28 Dec – 3 Jan", with the year when the end is not in that of `currentDate`. */
export function formatDateRange(startDate, endDate, currentDate) {
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const startText = formatDate(startDate, isSameMonth ? 'd' : 'd MMM');
  return `${startText} – ${formatShortDate(endDate, currentDate)}`;
}
