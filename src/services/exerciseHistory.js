// What an exercise's completed workouts hold. `workoutKey` is a workout's `{ date, createdAt, id }`.
import groupBy from 'lodash/groupBy';
import { calculateBests, findBestSet, findTopSet } from '@/domain/strength';
import { listWorkoutsWithExercise } from '@/storage/repositories/workouts';
import {
  listAllExerciseSets,
  listExerciseSetsInWorkouts,
} from '@/storage/repositories/workoutSets';
import { createWorkoutPage, WORKOUT_PAGE_SIZE } from './workoutLog';

/** Returns the workouts of listWorkoutsWithExercise, each with its `sets` of that exercise. */
async function readHistory(connection, { exerciseId, beforeKey, limit }) {
  const workouts = await listWorkoutsWithExercise(connection, { exerciseId, beforeKey, limit });
  const workoutIds = workouts.map(({ id }) => id);
  const sets = await listExerciseSetsInWorkouts(connection, exerciseId, workoutIds);
  const setsByWorkoutId = groupBy(sets, 'workoutId');
  return workouts.map((workout) => ({ ...workout, sets: setsByWorkoutId[workout.id] }));
}

/** Returns, keyed by exercise id, its sets in the last workout that has it before `workoutKey`. */
export async function readPreviousSets(connection, workoutKey, exerciseIds) {
  const setsByExerciseId = {};
  for (const exerciseId of exerciseIds) {
    const [workout] = await readHistory(connection, {
      exerciseId,
      beforeKey: workoutKey,
      limit: 1,
    });
    setsByExerciseId[exerciseId] = workout?.sets ?? [];
  }
  return setsByExerciseId;
}

export function getPreviousSets({ database }, { workoutKey, exerciseIds }) {
  return database.runRead((connection) => readPreviousSets(connection, workoutKey, exerciseIds));
}

export function listExerciseHistory({ database }, { exerciseId, cursor }) {
  return database.runRead(async (connection) =>
    createWorkoutPage(
      await readHistory(connection, { exerciseId, beforeKey: cursor, limit: WORKOUT_PAGE_SIZE }),
    ),
  );
}

/**
 * Returns an exercise's all-time `bests`, `topSet` and `bestWorkoutId`, and `points`: the date
 * and bests of each workout, oldest first. Its cost grows with the exercise's history.
 */
export async function getExerciseProgress({ database }, { exerciseId }) {
  const sets = await database.runRead((connection) => listAllExerciseSets(connection, exerciseId));
  const setsByWorkoutId = groupBy(sets, 'workoutId');
  const workoutIds = [...new Set(sets.map((set) => set.workoutId))];
  const points = workoutIds.map((workoutId) => {
    const workoutSets = setsByWorkoutId[workoutId];
    const { date } = workoutSets[0];
    return { workoutId, date, ...calculateBests(workoutSets) };
  });
  const bestSet = findBestSet(sets, 'oneRepMaxKg') ?? findBestSet(sets, 'bodyweightReps');
  return {
    points,
    bests: calculateBests(sets),
    topSet: findTopSet(sets),
    bestWorkoutId: bestSet?.workoutId ?? null,
  };
}
