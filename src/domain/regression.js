import sumBy from 'lodash/sumBy';

function centerPoints(points) {
  const totalWeight = sumBy(points, 'weight');
  const meanX = sumBy(points, ({ x, weight }) => x * weight) / totalWeight;
  const meanY = sumBy(points, ({ y, weight }) => y * weight) / totalWeight;
  return points.map((point) => ({ ...point, dx: point.x - meanX, dy: point.y - meanY }));
}

/**
 * Fits weighted least-squares lines with one common slope to `segments`, which are arrays of
 * `{ x, y, weight }`. Each segment has its own intercept.
 * Returns `{ slope, points }`. Each point has its `residual`, and its `coefficient` in
 * slope = Σ coefficient × y, from which the slope's variance follows.
 */
export function fitCommonSlope(segments) {
  const points = segments.flatMap(centerPoints);
  const sumOfSquares = sumBy(points, ({ dx, weight }) => weight * dx ** 2);
  const slope = sumBy(points, ({ dx, dy, weight }) => weight * dx * dy) / sumOfSquares;
  return {
    slope,
    points: points.map(({ x, dx, dy, weight }) => ({
      x,
      weight,
      residual: dy - slope * dx,
      coefficient: (weight * dx) / sumOfSquares,
    })),
  };
}
