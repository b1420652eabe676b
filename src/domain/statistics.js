import meanBy from 'lodash/meanBy';

/** Returns the median of a non-empty array of numbers. */
export function calculateMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Estimates a standard deviation from the median absolute deviation, which outliers barely affect. */
export function calculateRobustDeviation(values) {
  const normalConsistencyFactor = 1.4826;
  const median = calculateMedian(values);
  return normalConsistencyFactor * calculateMedian(values.map((value) => Math.abs(value - median)));
}

export function calculateVariance(values) {
  const mean = meanBy(values);
  return meanBy(values, (value) => (value - mean) ** 2);
}
