import { toDayNumber } from '@/domain/dates';

const MAX_TICK_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10, 20];

/** Returns round axis values, lowest first, that enclose `values` and span at least `minSpan`. */
export function calculateTicks(values, minSpan) {
  const lowestValue = Math.min(...values);
  const highestValue = Math.max(...values);
  const padding = Math.max(0, minSpan - (highestValue - lowestValue)) / 2;
  const min = Math.max(0, lowestValue - padding);
  const max = highestValue + padding;

  const magnitude = 10 ** Math.floor(Math.log10((max - min) / MAX_TICK_INTERVAL_COUNT));
  const step = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
    (size) => Math.ceil(max / size) - Math.floor(min / size) <= MAX_TICK_INTERVAL_COUNT,
  );
  const firstIndex = Math.floor(min / step);
  const length = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Returns the linear function from the interval `domain` to `range`; a point maps to its middle. */
export function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  if (domainStart === domainEnd) {
    return () => (rangeStart + rangeEnd) / 2;
  }
  const slope = (rangeEnd - rangeStart) / (domainEnd - domainStart);
  return (value) => rangeStart + (value - domainStart) * slope;
}

/** Adds `dayNumber` and the drawing position `x`, `y` to each `{ date, value }`. */
export function positionPoints(points, scaleDay, scaleValue) {
  return points.map((point) => {
    const dayNumber = toDayNumber(point.date);
    return { ...point, dayNumber, x: scaleDay(dayNumber), y: scaleValue(point.value) };
  });
}

/** Splits positioned `points` wherever two neighbours are more than `maxGapDays` apart. */
export function splitAtGaps(points, maxGapDays = Infinity) {
  const segments = [];
  points.forEach((point, index) => {
    if (index === 0 || point.dayNumber - points[index - 1].dayNumber > maxGapDays) {
      segments.push([]);
    }
    segments.at(-1).push(point);
  });
  return segments;
}

function formatPosition({ x, y }) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createLinePath(segments) {
  return segments.map((points) => `M${points.map(formatPosition).join('L')}`).join('');
}

/** Zero-length lines, which a round stroke cap draws as dots. One path is far cheaper than circles. */
export function createDotsPath(points) {
  return points.map((point) => `M${formatPosition(point)}h0.01`).join('');
}
