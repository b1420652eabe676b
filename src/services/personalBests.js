// These reads grow with the log, so they are separate from those that a screen waits for.
import groupBy from 'lodash/groupBy';
import { findPersonalBests } from '@/domain/strength';
import { listExerciseIds } from '@/domain/workoutDraft';
import {
  listBestSetCandidates,
  listCompletedSetsInRange,
} from '@/storage/repositories/workoutSets';

/**
 * Returns, keyed by exercise id, the `earlierSets` of findPersonalBests for the workout at
 * `workoutKey`. Each exercise is a read of its own, so that a write can run between two of them.
 */
export async function getEarlierBestSets({ database }, { workoutKey, exerciseIds }) {
  const setsByExerciseId = {};
  for (const exerciseId of exerciseIds) {
    setsByExerciseId[exerciseId] = await database.runRead((connection) =>
      listBestSetCandidates(connection, exerciseId, workoutKey),
    );
  }
  return setsByExerciseId;
}

/** Returns the number of personal bests in each completed workout of `month` (YYYY-MM), by id. */
export async function getPersonalBestCounts(context, { month }) {
  const startDate = `${month}-01`;
  const sets = await context.database.runRead((connection) =>
    listCompletedSetsInRange(connection, startDate, `${month}-31`),
  );
  const earlierSets = await getEarlierBestSets(context, {
    workoutKey: { date: startDate, createdAt: '', id: '' },
    exerciseIds: listExerciseIds(sets),
  });

  const setsByWorkoutId = groupBy(sets, 'workoutId');
  const countsByWorkoutId = {};
  for (const workoutId of new Set(sets.map((set) => set.workoutId))) {
    countsByWorkoutId[workoutId] = 0;
    const setsByExerciseId = groupBy(setsByWorkoutId[workoutId], 'exerciseId');
    for (const [exerciseId, exerciseSets] of Object.entries(setsByExerciseId)) {
      countsByWorkoutId[workoutId] += findPersonalBests(
        exerciseSets,
        earlierSets[exerciseId],
      ).length;
      earlierSets[exerciseId].push(...exerciseSets);
    }
  }
  return countsByWorkoutId;
}
