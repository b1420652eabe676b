import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import { createNameKey } from '../names';
import { QUANTITIES } from '../quantities';
import { createCachedParser } from '../schemas';
import { truncateName, truncateText } from '../truncateText';
import { exerciseNameSchema, MAX_NOTES_LENGTH, workoutSchema, workoutSetSchema } from '../workout';
import { clampWithinTolerance, CONVERSION_TOLERANCE, convertAmount } from './amounts';
import { SKIP_REASONS } from './skipReasons';

/** Returns `{ name, nameKey }` for an exercise cell, or null when it is blank. */
function parseExercise(text) {
  const { data: name } = exerciseNameSchema.safeParse(truncateName(text));
  return name ? { name, nameKey: createNameKey(name) } : null;
}

/** Returns `readSet(row)`, which returns `{ record }`, or `{ reason }` when `row` is not a set. */
export function createSetReader({ layout, weightUnit }) {
  const readExercise = memoize(parseExercise);
  const parseReps = createCachedParser(workoutSetSchema.shape.reps);
  const parseWeightKg = createCachedParser(workoutSetSchema.shape.weightKg);

  return function readSet(row) {
    if (!row.reps || (row.reps.value === 0 && !layout.allowsZeroReps)) {
      return { reason: SKIP_REASONS.noReps };
    }
    const exercise = readExercise(row.exerciseName);
    if (!exercise) {
      return { reason: SKIP_REASONS.noExercise };
    }
    // A unit makes the value a duration or a distance: "30s".
    const reps = parseReps(row.reps.unit === '' || row.reps.unit === 'reps' ? row.reps.value : NaN);
    if (!reps.success) {
      return { reason: SKIP_REASONS.invalidReps };
    }
    const weightKg = parseWeightKg(
      clampWithinTolerance(convertAmount(row.weight, 'weight', weightUnit), QUANTITIES.setWeightKg),
    );
    return weightKg.success
      ? { record: { exercise, reps: reps.data, weightKg: weightKg.data } }
      : { reason: SKIP_REASONS.invalidWeight };
  };
}

/**
 * Groups sets into workouts, `{ name, date, notes, timeSeconds, rowNumbers, sets }`, in file order.
 * `items` are `{ row, date, timeSeconds, record }`.
 */
export function groupWorkouts(items) {
  const groups = groupBy(
    items,
    ({ row, date, timeSeconds }) => `${date} ${row.workoutId ?? timeSeconds}`,
  );
  return Object.values(groups).map((setItems) => {
    const [{ row, date, timeSeconds }] = setItems;
    const notes = setItems.find((item) => item.row.notes)?.row.notes ?? '';
    return {
      ...workoutSchema.parse({
        name: truncateName(row.workoutName),
        date,
        notes: truncateText(notes, MAX_NOTES_LENGTH),
      }),
      timeSeconds,
      rowNumbers: setItems.map((item) => item.row.rowNumber),
      sets: setItems.map((item) => item.record),
    };
  });
}

/** Returns a key that is equal for workouts with the same date and name. */
export function createWorkoutKey({ date, name }) {
  return `${date} ${createNameKey(name)}`;
}

/** `storedSets` are one stored workout's `{ exerciseKey, reps, weightKg }`, in order. */
export function hasSameSets({ sets }, storedSets) {
  return (
    sets.length === storedSets.length &&
    sets.every(
      ({ exercise, reps, weightKg }, index) =>
        exercise.nameKey === storedSets[index].exerciseKey &&
        reps === storedSets[index].reps &&
        Math.abs(weightKg - storedSets[index].weightKg) < CONVERSION_TOLERANCE,
    )
  );
}
