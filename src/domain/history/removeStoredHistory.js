import groupBy from 'lodash/groupBy';
import { SKIP_REASONS, skipRows } from './skipReasons';
import { isSameWorkout } from './workouts';

function findStoredWorkouts(workouts, storedSets) {
  const unmatchedByDate = groupBy(
    Object.values(groupBy(storedSets, 'workoutId')),
    ([set]) => set.date,
  );
  return workouts.filter((workout) => {
    const candidates = unmatchedByDate[workout.date] ?? [];
    const matchIndex = candidates.findIndex((sets) => isSameWorkout(workout, sets));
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
 * Returns `history` with what is already stored moved to its `skippedRows`. `storedSets` are the
 * sets of completed workouts; `foodDates` and `measurementDates` are the dates that have data.
 */
export function removeStoredHistory(history, { storedSets, foodDates, measurementDates }) {
  const workouts = findStoredWorkouts(history.workouts, storedSets);
  const foodEntries = filterByDate(history.foodEntries, foodDates);
  const measurements = filterByDate(history.measurements, measurementDates);
  return {
    workouts: excludeRecords(history.workouts, workouts),
    foodEntries: excludeRecords(history.foodEntries, foodEntries),
    measurements: excludeRecords(history.measurements, measurements),
    skippedRows: history.skippedRows.concat(
      skipRows(workouts, SKIP_REASONS.existingWorkout),
      skipRows(foodEntries, SKIP_REASONS.existingFoodDay),
      skipRows(measurements, SKIP_REASONS.existingMeasurement),
    ),
  };
}
