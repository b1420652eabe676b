import { TREND_WINDOW_DAYS } from '@/domain/trend';
import { getUnitSymbol } from '@/domain/units';
import { formatShortDate } from '@/shared/format/dates';
import { formatMeasureChange } from '@/shared/format/measures';

export const NO_TREND_MESSAGE = 'Log more to see a trend';

/**
 * Qualifies the headline figure of a summarizeTrend result for `date`: its own date when it is
 * old or a single reading, and otherwise its 7-day change.
 */
export function describeTrend({ trend, latestReading }, { date, currentDate, dimension, units }) {
  if (!trend) {
    return `On ${formatShortDate(latestReading.date, currentDate)}`;
  }
  if (trend.date !== date) {
    return `As of ${formatShortDate(trend.date, currentDate)}`;
  }
  // "0.3 in in 7 days" would read as a typing error.
  const preposition = getUnitSymbol(dimension, units) === 'in' ? 'over' : 'in';
  return trend.change === null
    ? `${TREND_WINDOW_DAYS}-day average`
    : `${formatMeasureChange(trend.change, dimension, units)} ${preposition} ${TREND_WINDOW_DAYS} days`;
}
