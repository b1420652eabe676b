// Rules for the sets of a workout that is being edited, whose blank fields are null.
import { z } from 'zod/v3';
import { workoutSetSchema } from './workout';

export const MISSING_REPS_MESSAGE = 'Enter the reps, or delete this set.';

export const draftSetsSchema = z.array(
  z.object({
    id: z.string(),
    exerciseId: z.string(),
    reps: workoutSetSchema.shape.reps.nullable(),
    weightKg: workoutSetSchema.shape.weightKg.nullable(),
    completed: z.boolean(),
  }),
);

/** Returns whether `set` has reps that the user has not confirmed, as a prefilled set does. */
export function isPendingSet(set) {
  return set.reps !== null && !set.completed;
}

export function isMissingReps(set) {
  return set.reps === null && set.weightKg !== null;
}

/** Returns the sets that finishing logs. Blank rows are dropped, and a blank weight is 0. */
export function listLoggedSets(sets, { includesPendingSets = false } = {}) {
  return sets
    .filter((set) => set.reps !== null && (set.completed || includesPendingSets))
    .map((set) => ({ ...set, weightKg: set.weightKg ?? 0, completed: true }));
}

/** Returns an uncompleted set with the values of `sourceSet`, or a blank one without it. */
export function createPrefilledSet({ id, exerciseId }, sourceSet) {
  const { reps = null, weightKg = null } = sourceSet ?? {};
  return { id, exerciseId, reps, weightKg, completed: false };
}

/** Returns each exercise id once, in the order of its first set. */
export function listExerciseIds(sets) {
  return [...new Set(sets.map((set) => set.exerciseId))];
}

/** Returns `sets` with an exercise moved before the previous one. The others stay interleaved. */
export function moveExerciseUp(sets, exerciseId) {
  const exerciseIds = listExerciseIds(sets);
  const previousExerciseId = exerciseIds[exerciseIds.indexOf(exerciseId) - 1];
  if (previousExerciseId === undefined) {
    return sets;
  }
  const movedSets = sets.filter((set) => set.exerciseId === exerciseId);
  const otherSets = sets.filter((set) => set.exerciseId !== exerciseId);
  const index = otherSets.findIndex((set) => set.exerciseId === previousExerciseId);
  return [...otherSets.slice(0, index), ...movedSets, ...otherSets.slice(index)];
}

/** Returns 'logged', 'planned', 'inProgress' or 'unfinished' (a draft whose date has passed). */
export function getWorkoutPhase({ status, date, completedSetCount }, currentDate) {
  if (status === 'completed') {
    return 'logged';
  }
  if (date < currentDate) {
    return 'unfinished';
  }
  return date === currentDate && completedSetCount > 0 ? 'inProgress' : 'planned';
}
