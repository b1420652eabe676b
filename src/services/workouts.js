// One workout: reading, starting, saving and deleting it.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { parseInput, UserFacingError } from '@/domain/errors';
import { workoutSchema } from '@/domain/workout';
import {
  createPrefilledSet,
  draftSetsSchema,
  isMissingReps,
  listExerciseIds,
  listLoggedSets,
  MISSING_REPS_MESSAGE,
} from '@/domain/workoutDraft';
import { listWorkoutExercises } from '@/storage/repositories/exercises';
import {
  deleteWorkoutRow,
  findWorkout,
  insertWorkout,
  updateWorkout,
} from '@/storage/repositories/workouts';
import {
  deleteWorkoutSets,
  listWorkoutSets,
  upsertWorkoutSets,
} from '@/storage/repositories/workoutSets';
import { readPreviousSets } from './exerciseHistory';

async function readWorkout(connection, workoutId) {
  const workout = await findWorkout(connection, workoutId);
  if (!workout) {
    throw new UserFacingError('This workout has been deleted.');
  }
  return { workout, sets: await listWorkoutSets(connection, workoutId) };
}

function isChanged(storedRow, values) {
  return Object.entries(values).some(([columnName, value]) => storedRow?.[columnName] !== value);
}

/** Makes the `stored` workout hold `fields` and `sets`, writing only the rows that differ. */
async function writeDifferences(transaction, stored, { fields, sets }) {
  const storedSetsById = keyBy(stored.sets, 'id');
  const setsById = keyBy(sets, 'id');
  const removedSetIds = stored.sets.map(({ id }) => id).filter((id) => !setsById[id]);
  const changedSets = sets
    .map((set, position) => ({ ...set, position }))
    .filter((set) => isChanged(storedSetsById[set.id], set));

  if (isChanged(stored.workout, fields)) {
    await updateWorkout(transaction, stored.workout.id, fields);
  }
  if (removedSetIds.length > 0) {
    await deleteWorkoutSets(transaction, removedSetIds);
  }
  if (changedSets.length > 0) {
    await upsertWorkoutSets(transaction, stored.workout.id, changedSets);
  }
}

/** Returns `{ workout, sets, exercisesById }`. */
export function getWorkout({ database }, { workoutId }) {
  return database.runRead(async (connection) => ({
    ...(await readWorkout(connection, workoutId)),
    exercisesById: keyBy(await listWorkoutExercises(connection, workoutId), 'id'),
  }));
}

/**
 * Creates a draft on `date` and returns `{ workoutId }`. With `sourceWorkoutId`, it has that
 * workout's name and rows, prefilled from the last time each exercise was done.
 */
export function startWorkout({ database, clock, createId }, { date, sourceWorkoutId }) {
  return database.runTransaction(async (transaction) => {
    const source = sourceWorkoutId ? await readWorkout(transaction, sourceWorkoutId) : null;
    const workout = {
      ...parseInput(workoutSchema, { date, name: source?.workout.name ?? '' }),
      id: createId(),
      status: 'draft',
      createdAt: clock.getCurrentTimestamp(),
    };
    await insertWorkout(transaction, workout);

    if (source) {
      const previousSets = await readPreviousSets(
        transaction,
        workout,
        listExerciseIds(source.sets),
      );
      const sourceSets = groupBy(source.sets, 'exerciseId');
      const sets = source.sets.map((sourceSet, position) => {
        const { exerciseId } = sourceSet;
        const previousSet = previousSets[exerciseId][sourceSets[exerciseId].indexOf(sourceSet)];
        const set = createPrefilledSet({ id: createId(), exerciseId }, previousSet ?? sourceSet);
        return { ...set, position };
      });
      await upsertWorkoutSets(transaction, workout.id, sets);
    }
    return { workoutId: workout.id };
  });
}

/** Stores the editor's whole copy of a draft, so a later call also covers an earlier one that failed. */
export async function saveDraft({ database }, { workout, sets }) {
  const values = {
    fields: parseInput(workoutSchema, workout),
    sets: parseInput(draftSetsSchema, sets),
  };
  await database.runTransaction(async (transaction) => {
    const storedWorkout = await findWorkout(transaction, workout.id);
    // A write that was queued behind Finish or Discard must not reverse it.
    if (storedWorkout?.status === 'draft') {
      const storedSets = await listWorkoutSets(transaction, workout.id);
      await writeDifferences(transaction, { workout: storedWorkout, sets: storedSets }, values);
    }
  });
}

/** Completes a draft, or saves changes to a completed workout. See listLoggedSets for its sets. */
export async function finishWorkout({ database, clock }, { workout, sets, includesPendingSets }) {
  const fields = { ...parseInput(workoutSchema, workout), status: 'completed' };
  const draftSets = parseInput(draftSetsSchema, sets);
  if (draftSets.some(isMissingReps)) {
    throw new UserFacingError(MISSING_REPS_MESSAGE);
  }
  const loggedSets = listLoggedSets(draftSets, { includesPendingSets });
  if (loggedSets.length === 0) {
    throw new UserFacingError('A workout needs at least one set. Enter its reps first.');
  }

  await database.runTransaction(async (transaction) => {
    const stored = await readWorkout(transaction, workout.id);
    // A change of time zone can put the date of a completed workout ahead of today.
    const keepsDate = stored.workout.status === 'completed' && stored.workout.date === fields.date;
    if (fields.date > clock.getCurrentDate() && !keepsDate) {
      throw new UserFacingError('A finished workout can’t be in the future. Change its date.');
    }
    await writeDifferences(transaction, stored, { fields, sets: loggedSets });
  });
}

/** Returns the deleted `{ workout, sets }`, which is the argument of restoreWorkout. */
export function deleteWorkout({ database }, { workoutId }) {
  return database.runTransaction(async (transaction) => {
    const deleted = await readWorkout(transaction, workoutId);
    await deleteWorkoutRow(transaction, workoutId);
    return deleted;
  });
}

export function restoreWorkout({ database }, { workout, sets }) {
  return database.runTransaction(async (transaction) => {
    await insertWorkout(transaction, workout);
    await upsertWorkoutSets(transaction, workout.id, sets);
  });
}
