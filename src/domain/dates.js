// Dates are `YYYY-MM-DD` strings. Arithmetic is done in UTC, so daylight saving cannot affect it.
// The functions that run once per row use day numbers, because luxon is slow on Hermes.
import { DateTime } from 'luxon';

export const DAYS_PER_WEEK = 7;
export const EARLIEST_DATE = '1900-01-01';
export const LATEST_DATE = '2199-12-31';

const MILLISECONDS_PER_DAY = 86_400_000;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function padDigits(value, digitCount) {
  return String(value).padStart(digitCount, '0');
}

// toISOString also formats the time, which makes it several times slower.
export function fromDayNumber(dayNumber) {
  const date = new Date(dayNumber * MILLISECONDS_PER_DAY);
  const year = padDigits(date.getUTCFullYear(), 4);
  return `${year}-${padDigits(date.getUTCMonth() + 1, 2)}-${padDigits(date.getUTCDate(), 2)}`;
}

export function toDateTime(date) {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' });
}

/** Returns whether `text` is a date that exists, from EARLIEST_DATE through LATEST_DATE. */
export function isCalendarDate(text) {
  if (!DATE_PATTERN.test(text) || text < EARLIEST_DATE || text > LATEST_DATE) {
    return false;
  }
  const dayNumber = toDayNumber(text);
  return Number.isFinite(dayNumber) && fromDayNumber(dayNumber) === text;
}

export function addDays(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `endDate` − `startDate` in days. */
export function countDaysBetween(startDate, endDate) {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns every date from `startDate` through `endDate`. */
export function listDates(startDate, endDate) {
  const startDayNumber = toDayNumber(startDate);
  const length = Math.max(0, toDayNumber(endDate) - startDayNumber + 1);
  return Array.from({ length }, (_, index) => fromDayNumber(startDayNumber + index));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Returns the Sunday on or after `date`. */
export function getWeekEnd(date) {
  return addDays(getWeekStart(date), DAYS_PER_WEEK - 1);
}

export function addYears(date, yearCount) {
  return toDateTime(date).plus({ years: yearCount }).toISODate();
}

/** Returns the age in whole years on `currentDate`. */
export function calculateAge(birthDate, currentDate) {
  const yearDifference = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = currentDate.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}
