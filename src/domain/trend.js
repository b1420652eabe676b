// A reading is `{ date, value }`, with at most one reading per date.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import { addDays, DAYS_PER_WEEK, getWeekStart, listDates } from './dates';

export const TREND_WINDOW_DAYS = 7;
const MIN_TREND_READING_COUNT = 3;
/** The number of days, ending on a date, that its trend and 7-day change depend on. */
export const TREND_CHANGE_WINDOW_DAYS = 2 * TREND_WINDOW_DAYS;

function listWindowReadings(readings, date) {
  const startDate = addDays(date, -(TREND_WINDOW_DAYS - 1));
  return readings.filter((reading) => reading.date >= startDate && reading.date <= date);
}

function averageWindow(windowReadings) {
  return windowReadings.length >= MIN_TREND_READING_COUNT ? meanBy(windowReadings, 'value') : null;
}

/** Returns the mean of the readings in the window that ends on `date`, or null with too few. */
export function calculateTrend(readings, date) {
  return averageWindow(listWindowReadings(readings, date));
}

function calculateChange(value, previousValue) {
  // Adding 0 turns −0 into 0.
  return value === null || previousValue === null ? null : round(value - previousValue, 2) + 0;
}

/** Returns trend(`date`) − trend(`date` − 7) to two decimals, or null if either is missing. */
export function calculateTrendChange(readings, date) {
  const previousTrend = calculateTrend(readings, addDays(date, -TREND_WINDOW_DAYS));
  return calculateChange(calculateTrend(readings, date), previousTrend);
}

/** Returns `{ date, value }` for each day from `startDate` through `endDate` that has a trend. */
export function listTrendPoints(readings, startDate, endDate) {
  const readingByDate = keyBy(readings, 'date');
  const dates = listDates(addDays(startDate, 1 - TREND_WINDOW_DAYS), endDate);
  const dailyReadings = dates.map((date) => readingByDate[date]);
  return dates
    .slice(TREND_WINDOW_DAYS - 1)
    .map((date, index) => {
      const windowReadings = dailyReadings.slice(index, index + TREND_WINDOW_DAYS).filter(Boolean);
      return { date, value: averageWindow(windowReadings) };
    })
    .filter(({ value }) => value !== null);
}

/**
 * Returns the state of the trend on `date`, from `readings` (oldest first, none after `date`).
 * `trend` is `{ date, value, change }` for the last day that has one, or null when the latest
 * reading is part of no trend. `missingReadingCount` is what a trend on `date` itself still needs.
 */
export function summarizeTrend(readings, date) {
  const latestReading = readings.at(-1) ?? null;
  const candidateDates = latestReading
    ? listDates(latestReading.date, addDays(latestReading.date, TREND_WINDOW_DAYS - 1))
    : [];
  const trendDate = candidateDates.findLast(
    (candidateDate) => candidateDate <= date && calculateTrend(readings, candidateDate) !== null,
  );
  const trend = trendDate && {
    date: trendDate,
    value: calculateTrend(readings, trendDate),
    change: calculateTrendChange(readings, trendDate),
  };
  const readingCount = listWindowReadings(readings, date).length;
  return {
    latestReading,
    trend: trend ?? null,
    missingReadingCount: Math.max(0, MIN_TREND_READING_COUNT - readingCount),
  };
}

/**
 * Returns `{ weekStart, date, value, previousValue }` for each Monday-to-Sunday week with a reading,
 * oldest first. `date` is its last reading's; `previousValue` is the week before's average, or null.
 */
export function listWeeklyAverages(readings) {
  const readingsByWeek = groupBy(readings, (reading) => getWeekStart(reading.date));
  const calculateAverage = (weekStart) =>
    readingsByWeek[weekStart] ? meanBy(readingsByWeek[weekStart], 'value') : null;

  return Object.entries(readingsByWeek).map(([weekStart, weekReadings]) => {
    const value = calculateAverage(weekStart);
    const previousValue = calculateAverage(addDays(weekStart, -DAYS_PER_WEEK));
    return { weekStart, date: weekReadings.at(-1).date, value, previousValue };
  });
}
