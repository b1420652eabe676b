/** Returns the median of a non-empty array of numbers. */
export function calculateMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}
