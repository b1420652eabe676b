// What an exercise's completed workouts hold. `workoutKey` is a workout's `{ date, createdAt, id }`.
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { calculateBests, findBestSet, findTopSet } from '@/domain/strength';
import { listPreviousSets, listWorkoutsWithExercise } from '@/storage/repositories/workouts';
import {
  listAllExerciseSets,
  listExerciseSetsInWorkouts,
} from '@/storage/repositories/workoutSets';
import { createWorkoutPage, WORKOUT_PAGE_SIZE } from './workoutLog';

/** Returns, keyed by exercise id, its sets in the last workout that has it before `workoutKey`. */
export async function readPreviousSets(connection, workoutKey, exerciseIds) {
  const sets = await listPreviousSets(connection, workoutKey, exerciseIds);
  const setsByExerciseId = groupBy(sortBy(sets, 'position'), 'exerciseId');
  return Object.fromEntries(exerciseIds.map((id) => [id, setsByExerciseId[id] ?? []]));
}

export function getPreviousSets({ database }, { workoutKey, exerciseIds }) {
  return database.runRead((connection) => readPreviousSets(connection, workoutKey, exerciseIds));
}

/** Returns a page of the exercise's completed workouts, each with its `sets` of that exercise. */
export function listExerciseHistory({ database }, { exerciseId, cursor }) {
  return database.runRead(async (connection) => {
    const workouts = await listWorkoutsWithExercise(connection, {
      exerciseId,
      beforeKey: cursor,
      limit: WORKOUT_PAGE_SIZE,
    });
    const workoutIds = workouts.map(({ id }) => id);
    const sets = await listExerciseSetsInWorkouts(connection, exerciseId, workoutIds);
    const setsByWorkoutId = groupBy(sets, 'workoutId');
    return createWorkoutPage(
      workouts.map((workout) => ({ ...workout, sets: setsByWorkoutId[workout.id] })),
    );
  });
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
