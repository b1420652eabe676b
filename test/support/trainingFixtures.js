import { createExercise } from '@/services/exercises';
import { finishWorkout, getWorkout, saveDraft, startWorkout } from '@/services/workouts';

/**
 * Stores a draft and returns it as getWorkout does. Each of `sets` is
 * `[exerciseName, weightKg, reps, completed = true]`. `date` defaults to today.
 */
export async function addDraft(context, { date, name = '', notes, sets = [] }) {
  const workoutDate = date ?? context.clock.getCurrentDate();
  const { workoutId } = await startWorkout(context, { date: workoutDate });
  const draftSets = [];
  for (const [exerciseName, weightKg, reps, completed = true] of sets) {
    const exercise = await createExercise(context, { name: exerciseName });
    draftSets.push({ id: context.createId(), exerciseId: exercise.id, weightKg, reps, completed });
  }
  const workout = { id: workoutId, date: workoutDate, name, notes };
  await saveDraft(context, { workout, sets: draftSets });
  return getWorkout(context, { workoutId });
}

/** Like addDraft, for a completed workout. */
export async function addWorkout(context, description) {
  const draft = await addDraft(context, description);
  await finishWorkout(context, draft);
  return getWorkout(context, { workoutId: draft.workout.id });
}

/** Returns every stored workout, oldest first, with its `sets` in the form that addDraft takes. */
export function readStoredWorkouts({ database }) {
  return database.runRead(async (connection) => {
    const workouts = await connection.getAllAsync(
      'SELECT * FROM workouts ORDER BY date, createdAt',
    );
    const sets = await connection.getAllAsync(
      `SELECT workoutSets.*, name FROM workoutSets JOIN exercises ON exercises.id = exerciseId
       ORDER BY position`,
    );
    return workouts.map((workout) => ({
      ...workout,
      sets: sets
        .filter((set) => set.workoutId === workout.id)
        .map((set) => [set.name, set.weightKg, set.reps, set.completed === 1]),
    }));
  });
}
