import clamp from 'lodash/clamp';

const NEIGHBOR_COUNT = 4;
// Fractions of a reading: the fluctuation between any two days, and the fastest plausible change.
const MAX_FLUCTUATION = 0.03;
const MAX_DAILY_CHANGE = 0.002;

function isPlausiblePair(point, otherPoint) {
  const dayCount = Math.abs(point.dayIndex - otherPoint.dayIndex);
  const tolerance = otherPoint.value * (MAX_FLUCTUATION + MAX_DAILY_CHANGE * dayCount);
  return Math.abs(point.value - otherPoint.value) <= tolerance;
}

/**
 * Filters body readings `{ dayIndex, value }` (oldest first), keeping each one that is within a
 * plausible change of at least half of its NEIGHBOR_COUNT nearest readings.
 */
export function removeOutliers(points) {
  const lastStartIndex = Math.max(0, points.length - NEIGHBOR_COUNT - 1);
  return points.filter((point, index) => {
    const startIndex = clamp(index - NEIGHBOR_COUNT / 2, 0, lastStartIndex);
    const neighbors = points
      .slice(startIndex, startIndex + NEIGHBOR_COUNT + 1)
      .filter((neighbor) => neighbor !== point);
    const plausibleNeighbors = neighbors.filter((neighbor) => isPlausiblePair(point, neighbor));
    return plausibleNeighbors.length >= neighbors.length / 2;
  });
}
