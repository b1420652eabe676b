// Measures the three changes that the recomposition summary classifies.
// A `direction` is 'down', 'steady' or 'up'; a change smaller than its noise is 'steady'.
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import { DAYS_PER_WEEK, fromDayNumber, toDayNumber } from './dates';
import { removeOutliers } from './outliers';
import { calculateMedian, calculateVariance } from './statistics';
import { estimateOneRepMaxKg } from './strength';

export const MIN_CHANGE_SPAN_DAYS = 14;
/** The usual standard deviation of one reading. */
export const TYPICAL_NOISE = { weightKg: 0.5, waistCm: 0.7 };

const MAX_READING_AGE_DAYS = 28;
const MAX_STRENGTH_WINDOW_DAYS = 28;
// Readings on neighbouring days share their error, so a week holds few independent ones.
const MAX_INDEPENDENT_READING_COUNT = 3;
const MIN_SCATTER_READING_COUNT = 8;
const NOISE_STANDARD_ERRORS = 2;
// About one repetition in the Epley formula.
const STRENGTH_NOISE_FRACTION = 0.025;

function getDirection(change, noise) {
  if (round(Math.abs(change), 6) < noise) {
    return 'steady';
  }
  return change < 0 ? 'down' : 'up';
}

/** Returns the deviation of one reading: the user's own scatter, if it exceeds `typicalNoise`. */
function estimateReadingNoise(points, typicalNoise) {
  if (points.length < MIN_SCATTER_READING_COUNT) {
    return typicalNoise;
  }
  const differences = points.slice(1).map((point, index) => point.value - points[index].value);
  return Math.max(typicalNoise, Math.sqrt(calculateVariance(differences) / 2));
}

function averageWeekAround(points, endPoint) {
  const weekPoints = points.filter(
    ({ dayIndex }) => Math.abs(dayIndex - endPoint.dayIndex) < DAYS_PER_WEEK,
  );
  return {
    dayIndex: meanBy(weekPoints, 'dayIndex'),
    value: meanBy(weekPoints, 'value'),
    independentCount: Math.min(weekPoints.length, MAX_INDEPENDENT_READING_COUNT),
  };
}

/**
 * Compares the first and the last week of `readings` (oldest first, up to `endDate`).
 * Returns `{ change, direction, weeklyFraction, startDate }`, or null when the readings span less
 * than MIN_CHANGE_SPAN_DAYS or none is recent.
 */
export function measureBodyChange({ readings, endDate, typicalNoise }) {
  const points = removeOutliers(
    readings.map(({ date, value }) => ({ dayIndex: toDayNumber(date), value })),
  );
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (
    !firstPoint ||
    lastPoint.dayIndex - firstPoint.dayIndex < MIN_CHANGE_SPAN_DAYS ||
    toDayNumber(endDate) - lastPoint.dayIndex > MAX_READING_AGE_DAYS
  ) {
    return null;
  }
  const start = averageWeekAround(points, firstPoint);
  const end = averageWeekAround(points, lastPoint);
  const change = end.value - start.value;
  const standardError =
    estimateReadingNoise(points, typicalNoise) *
    Math.sqrt(1 / start.independentCount + 1 / end.independentCount);
  const weekCount = (end.dayIndex - start.dayIndex) / DAYS_PER_WEEK;
  return {
    change,
    direction: getDirection(change, NOISE_STANDARD_ERRORS * standardError),
    weeklyFraction: round(change / start.value / weekCount, 6),
    startDate: fromDayNumber(firstPoint.dayIndex),
  };
}

/** Returns how many days at each end of a range count as near that end. */
export function getStrengthWindowDays(rangeDayCount) {
  return Math.min(Math.floor(rangeDayCount / 4), MAX_STRENGTH_WINDOW_DAYS);
}

function findBestOneRepMaxKg(sets = []) {
  return Math.max(0, ...sets.map((set) => estimateOneRepMaxKg(set) ?? 0));
}

/**
 * Returns `{ change, direction }`, where `change` is the median fractional change in
 * best estimated 1RM over the exercises in both `startSets` and `endSets`; null when there is none.
 */
export function measureStrengthChange(startSets, endSets) {
  const endSetsByExercise = groupBy(endSets, 'exerciseId');
  const changes = Object.entries(groupBy(startSets, 'exerciseId')).flatMap(([exerciseId, sets]) => {
    const startKg = findBestOneRepMaxKg(sets);
    const endKg = findBestOneRepMaxKg(endSetsByExercise[exerciseId]);
    return startKg > 0 && endKg > 0 ? [endKg / startKg - 1] : [];
  });
  if (changes.length === 0) {
    return null;
  }
  const change = calculateMedian(changes);
  return { change, direction: getDirection(change, STRENGTH_NOISE_FRACTION) };
}
