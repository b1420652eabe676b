import groupBy from 'lodash/groupBy';
import { createSkippedRows, SKIP_REASONS } from './skipReasons';
import { createWorkoutKey, hasSameSets } from './workouts';

function filterByStoredMatch(workouts, storedWorkouts) {
  const unmatchedByKey = groupBy(storedWorkouts, createWorkoutKey);
  return workouts.filter((workout) => {
    const candidates = unmatchedByKey[createWorkoutKey(workout)] ?? [];
    const matchIndex = candidates.findIndex(({ sets }) => hasSameSets(workout, sets));
    if (matchIndex >= 0) {
      // Each stored workout matches once, so a second identical workout on that day is still added.
      candidates.splice(matchIndex, 1);
    }
    return matchIndex >= 0;
  });
}

function filterByDate(records, dates) {
  const dateSet = new Set(dates);
  return records.filter(({ date }) => dateSet.has(date));
}

function excludeRecords(records, excludedRecords) {
  const excludedSet = new Set(excludedRecords);
  return records.filter((record) => !excludedSet.has(record));
}

/**
 * Returns `history` with what is already stored moved to its `skippedRows`. `storedWorkouts` are
 * `{ date, name, sets }`; `foodDates` and `measurementDates` are the dates that have data.
 */
export function removeStoredHistory(history, { storedWorkouts, foodDates, measurementDates }) {
  const workouts = filterByStoredMatch(history.workouts, storedWorkouts);
  const foodEntries = filterByDate(history.foodEntries, foodDates);
  const measurements = filterByDate(history.measurements, measurementDates);
  return {
    workouts: excludeRecords(history.workouts, workouts),
    foodEntries: excludeRecords(history.foodEntries, foodEntries),
    measurements: excludeRecords(history.measurements, measurements),
    skippedRows: history.skippedRows.concat(
      createSkippedRows(workouts, SKIP_REASONS.existingWorkout),
      createSkippedRows(foodEntries, SKIP_REASONS.existingFoodDay),
      createSkippedRows(measurements, SKIP_REASONS.existingMeasurement),
    ),
  };
}
