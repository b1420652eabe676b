// Selects the parts of a log that the maintenance estimate can use.
import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import { removeOutliers } from './outliers';
import { calculateMedian, calculateRobustDeviation } from './statistics';

export const MAINTENANCE_WINDOW_DAYS = 84;
export const RECENT_WINDOW_DAYS = 28;
export const MAINTENANCE_MINIMUMS = { recentDayCount: 14, recentWeightCount: 4, spanDayCount: 21 };

const NEIGHBORHOOD_RADIUS_DAYS = 14;
const MIN_COMPLETE_DAY_KCAL = 800;
// Ratios are to the median intake of nearby days.
const MAX_PARTIAL_DAY_RATIO = 0.6;
const MAX_COMPLETE_DAY_RATIO = 3;
// The customary cut-off for a modified z-score.
const OUTLIER_DEVIATIONS = 3.5;
const MAX_IMPUTED_RUN_DAYS = 6;

function listNearbyIntakes(intakes, dayIndex) {
  return intakes
    .slice(
      Math.max(0, dayIndex - NEIGHBORHOOD_RADIUS_DAYS),
      dayIndex + NEIGHBORHOOD_RADIUS_DAYS + 1,
    )
    .filter((intakeKcal) => intakeKcal !== null);
}

/**
 * Returns each day's intake, or null when it is unlogged, partly logged or mistyped.
 * A low day must also be an outlier for this user (a Hampel filter on the logarithm): a fixed
 * fraction alone would drop the real light days of someone whose intake varies, and bias it upward.
 */
function listCompleteIntakes(records) {
  const intakes = records.map(({ intakeKcal }) =>
    intakeKcal >= MIN_COMPLETE_DAY_KCAL ? intakeKcal : null,
  );
  const ratios = intakes.map(
    (intakeKcal, dayIndex) =>
      intakeKcal && intakeKcal / calculateMedian(listNearbyIntakes(intakes, dayIndex)),
  );
  const logDeviation = calculateRobustDeviation(ratios.filter(Boolean).map(Math.log));
  const minRatio = Math.min(MAX_PARTIAL_DAY_RATIO, Math.exp(-OUTLIER_DEVIATIONS * logDeviation));
  return ratios.map((ratio, dayIndex) =>
    ratio >= minRatio && ratio <= MAX_COMPLETE_DAY_RATIO ? intakes[dayIndex] : null,
  );
}

/** Returns `{ startIndex, endIndex }` for each part of the log between runs too long to impute. */
function listLoggedRanges(intakes) {
  const loggedIndexes = [...intakes.keys()].filter((dayIndex) => intakes[dayIndex] !== null);
  // Both ends of the window count as logged, so that a short run at either end is imputed too.
  const ranges = [{ startIndex: 0, endIndex: 0 }];
  for (const dayIndex of [...loggedIndexes, intakes.length]) {
    if (dayIndex - ranges.at(-1).endIndex > MAX_IMPUTED_RUN_DAYS) {
      ranges.push({ startIndex: dayIndex });
    }
    // A range ends the day after its last intake, because that morning's weight reflects it.
    ranges.at(-1).endIndex = dayIndex + 1;
  }
  return ranges;
}

/**
 * Returns the usable data in the last MAINTENANCE_WINDOW_DAYS of `dailyRecords`:
 * - `days`: `{ intakeKcal, isImputed }` for each day; an imputed intake is the mean of nearby days
 * - `segments`: the weights `{ dayIndex, value }`, split wherever the food log has a long gap
 * - `counts`: `dayCount`, `weightCount`, and the counts that MAINTENANCE_MINIMUMS limits
 */
export function createMaintenanceSample(dailyRecords) {
  const records = dailyRecords.slice(-MAINTENANCE_WINDOW_DAYS);
  const intakes = listCompleteIntakes(records);
  const days = intakes.map((intakeKcal, dayIndex) => ({
    // A day with no intake nearby lies between segments, where its value has no effect.
    intakeKcal: intakeKcal ?? (meanBy(listNearbyIntakes(intakes, dayIndex)) || 0),
    isImputed: intakeKcal === null,
  }));
  const weights = removeOutliers(
    records
      .map(({ weightKg }, dayIndex) => ({ dayIndex, value: weightKg }))
      .filter(({ value }) => value !== null),
  );
  const segments = listLoggedRanges(intakes)
    .map(({ startIndex, endIndex }) =>
      weights.filter(({ dayIndex }) => dayIndex >= startIndex && dayIndex <= endIndex),
    )
    .filter((segment) => segment.length > 0);

  const countCompleteDays = (someDays) => someDays.filter((day) => !day.isImputed).length;
  const recentStartIndex = records.length - RECENT_WINDOW_DAYS;
  const counts = {
    dayCount: countCompleteDays(days),
    weightCount: segments.flat().length,
    recentDayCount: countCompleteDays(days.slice(-RECENT_WINDOW_DAYS)),
    recentWeightCount: weights.filter(({ dayIndex }) => dayIndex >= recentStartIndex).length,
    spanDayCount: sumBy(segments, (segment) => segment.at(-1).dayIndex - segment[0].dayIndex + 1),
  };
  return { days, segments, counts };
}

export function isSampleSufficient({ counts }) {
  return Object.entries(MAINTENANCE_MINIMUMS).every(([name, minimum]) => counts[name] >= minimum);
}
