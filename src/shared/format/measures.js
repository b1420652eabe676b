// `dimension` is 'weight' or 'length', and `metricValue` is in kg or cm.
import round from 'lodash/round';
import { formatFeetAndInches } from '@/domain/height';
import { formatCompactNumber, formatNumber, formatSignedNumber } from '@/domain/numbers';
import { convertFromMetric, getUnitSymbol } from '@/domain/units';

/** "79.4 kg", "233.0 lb" */
export function formatMeasure(metricValue, dimension, units) {
  const value = convertFromMetric(metricValue, dimension, units);
  return `${formatNumber(value, 1)} ${getUnitSymbol(dimension, units)}`;
}

function formatConvertedChange(value, dimension, units) {
  return `${formatSignedNumber(value, 1)} ${getUnitSymbol(dimension, units)}`;
}

/** "−0.4 kg", "+1.0 in" */
export function formatMeasureChange(metricValue, dimension, units) {
  return formatConvertedChange(convertFromMetric(metricValue, dimension, units), dimension, units);
}

/** Formats the difference between two values as formatMeasure shows them, so that the figures add up. */
export function formatMeasureDifference(metricValue, earlierMetricValue, dimension, units) {
  const roundAsShown = (value) => round(convertFromMetric(value, dimension, units), 1);
  const difference = roundAsShown(metricValue) - roundAsShown(earlierMetricValue);
  return formatConvertedChange(difference, dimension, units);
}

/** "182.5 cm", "6 ft 0 in" */
export function formatHeight(heightCm, units) {
  return units === 'metric' ? `${formatCompactNumber(heightCm)} cm` : formatFeetAndInches(heightCm);
}
