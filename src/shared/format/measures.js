// `dimension` is 'weight' or 'length', and `metricValue` is in kg or cm.
import { formatFeetAndInches } from '@/domain/height';
import { formatCompactNumber, formatNumber, formatSignedNumber } from '@/domain/numbers';
import { convertFromMetric, getUnitSymbol } from '@/domain/units';

/** "79.4 kg", "233.0 lb" */
export function formatMeasure(metricValue, dimension, units) {
  const value = convertFromMetric(metricValue, dimension, units);
  return `${formatNumber(value, 1)} ${getUnitSymbol(dimension, units)}`;
}

/** "−0.4 kg", "+1.0 in" */
export function formatMeasureChange(metricValue, dimension, units) {
  const value = convertFromMetric(metricValue, dimension, units);
  return `${formatSignedNumber(value, 1)} ${getUnitSymbol(dimension, units)}`;
}

/** "182.5 cm", "6 ft 0 in" */
export function formatHeight(heightCm, units) {
  return units === 'metric' ? `${formatCompactNumber(heightCm)} cm` : formatFeetAndInches(heightCm);
}
