// Reads dates and times as they are written, with no time zone conversion.
import { fromDayNumber, isCalendarDate, toDayNumber } from '../dates';
import { createSearchKey } from '../names';
import { findMonthNumber } from './monthNames';

export const DATE_ORDERS = ['day-first', 'month-first'];

const SECONDS_PER_DAY = 86_400;
const SPREADSHEET_EPOCH_DAY_NUMBER = toDayNumber('1899-12-30');
// A two-digit year from this one on is in the 1900s.
const CENTURY_PIVOT_YEAR = 70;

const WORD = String.raw`[^\d\s.,/:-]+`;
const WEEKDAY = String.raw`(?:${WORD}[.,]* )?`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th|er)?`;
const MONTH_NAME = String.raw`(\d{1,2}[月월]|${WORD})`;
const YEAR = String.raw`(\d{4}|\d{2})`;
const SEPARATOR = String.raw`[\s.,/-]+(?:de )?`;
const NUMERIC_SEPARATOR = String.raw`[\s./年月년월-]+`;

// `parts` names the pattern's groups. `first` and `second` are a day and a month in either order.
const DATE_FORMATS = [
  [
    String.raw`(\d{4})${NUMERIC_SEPARATOR}(\d{1,2})${NUMERIC_SEPARATOR}(\d{1,2})`,
    ['year', 'month', 'day'],
  ],
  [String.raw`(\d{4})(\d{2})(\d{2})`, ['year', 'month', 'day']],
  [`${DAY}${SEPARATOR}${MONTH_NAME}${SEPARATOR}${YEAR}`, ['day', 'monthName', 'year']],
  [`${MONTH_NAME}${SEPARATOR}${DAY}${SEPARATOR}${YEAR}`, ['monthName', 'day', 'year']],
  [String.raw`(\d{4})${SEPARATOR}${MONTH_NAME}${SEPARATOR}${DAY}`, ['year', 'monthName', 'day']],
  [
    String.raw`(\d{1,2})${NUMERIC_SEPARATOR}(\d{1,2})${NUMERIC_SEPARATOR}${YEAR}`,
    ['first', 'second', 'year'],
  ],
].map(([source, parts]) => ({
  pattern: new RegExp(String.raw`^${WEEKDAY}${source}(?![\d:])`),
  parts,
}));

const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const TIME_PATTERN = /(\d{1,2}) ?[:.h] ?(\d{2})(?:[:.](\d{2}))?/;
const AM_PATTERN = /(?:^|[\d ])a\.? ?m\b|午前|上午|오전/;
const PM_PATTERN = /(?:^|[\d ])p\.? ?m\b|午後|下午|오후/;

/** Returns the time in `text` as seconds after midnight, or null when it has none. */
export function parseTime(text) {
  const normalizedText = text.normalize('NFKC').toLowerCase();
  const match = TIME_PATTERN.exec(normalizedText);
  if (!match) {
    return null;
  }
  const [writtenHour, minute, second] = match.slice(1).map((digits = '0') => Number(digits));
  const isAfternoon = PM_PATTERN.test(normalizedText);
  const isTwelveHour = isAfternoon || AM_PATTERN.test(normalizedText);
  const hour = isTwelveHour ? (writtenHour % 12) + (isAfternoon ? 12 : 0) : writtenHour;
  const timeSeconds = (hour * 60 + minute) * 60 + second;
  return timeSeconds < SECONDS_PER_DAY ? timeSeconds : null;
}

function createDate(yearText, month, day) {
  const century = Number(yearText) < CENTURY_PIVOT_YEAR ? '20' : '19';
  const year = yearText.length === 2 ? `${century}${yearText}` : yearText;
  const date = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return isCalendarDate(date) ? date : null;
}

function createTimestamp(dayFirstDate, monthFirstDate, timeSeconds) {
  return { dates: { 'day-first': dayFirstDate, 'month-first': monthFirstDate }, timeSeconds };
}

/** A spreadsheet stores a date as a count of days, with the time as its fraction. */
function parseSerialDate(text) {
  const totalSeconds = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
  const date = fromDayNumber(
    SPREADSHEET_EPOCH_DAY_NUMBER + Math.floor(totalSeconds / SECONDS_PER_DAY),
  );
  return createTimestamp(date, date, totalSeconds % SECONDS_PER_DAY || null);
}

/**
 * Returns `{ dates, timeSeconds, hasUnknownMonth? }`. `dates` maps each of DATE_ORDERS to the date
 * that `text` means in that order, or to null. The two are equal when the text is unambiguous.
 */
export function parseTimestamp(text) {
  const key = createSearchKey(text.normalize('NFKC')).normalize('NFC');
  if (SERIAL_DATE_PATTERN.test(key)) {
    return parseSerialDate(key);
  }
  const format = DATE_FORMATS.find(({ pattern }) => pattern.test(key));
  if (!format) {
    return createTimestamp(null, null, null);
  }
  const [dateText, ...groups] = format.pattern.exec(key);
  const { year, month, monthName, day, first, second } = Object.fromEntries(
    format.parts.map((part, index) => [part, groups[index]]),
  );
  const timeSeconds = parseTime(key.slice(dateText.length));
  if (first) {
    const dayFirstDate = createDate(year, second, first);
    return createTimestamp(dayFirstDate, createDate(year, first, second), timeSeconds);
  }
  const monthNumber = month ?? findMonthNumber(monthName);
  const date = createDate(year, monthNumber, day);
  return { ...createTimestamp(date, date, timeSeconds), hasUnknownMonth: monthNumber === null };
}
