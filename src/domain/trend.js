// A reading is `{ date, value }`, with at most one reading per date.
import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import { addDays } from './dates';

export const TREND_WINDOW_DAYS = 7;
export const MIN_TREND_READING_COUNT = 3;

export function listWindowReadings(readings, date) {
  const startDate = addDays(date, -(TREND_WINDOW_DAYS - 1));
  return readings.filter((reading) => reading.date >= startDate && reading.date <= date);
}

/** Returns the mean of the readings in the window that ends on `date`, or null with too few. */
export function calculateTrend(readings, date) {
  const windowReadings = listWindowReadings(readings, date);
  return windowReadings.length >= MIN_TREND_READING_COUNT ? meanBy(windowReadings, 'value') : null;
}

/** Returns trend(`date`) − trend(`date` − 7) to two decimals, or null if either is missing. */
export function calculateTrendChange(readings, date) {
  const trend = calculateTrend(readings, date);
  const previousTrend = calculateTrend(readings, addDays(date, -TREND_WINDOW_DAYS));
  // Adding 0 turns −0 into 0.
  return trend === null || previousTrend === null ? null : round(trend - previousTrend, 2) + 0;
}
