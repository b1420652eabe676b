// An import from another app: pickHistoryFile, previewHistoryImport, then importHistory.
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { extractHistory } from '@/domain/history/extractHistory';
import { readHistoryFile } from '@/domain/history/historyFile';
import { removeStoredHistory } from '@/domain/history/removeStoredHistory';
import { summarizeHistory } from '@/domain/history/summarizeHistory';
import { createWorkoutKey } from '@/domain/history/workouts';
import { refreshFoodsLastUse } from '@/storage/repositories/foods';
import {
  listCompletedWorkoutsOnDates,
  listExerciseKeys,
  listSetsOfWorkouts,
  listUndeletedFoods,
  listUsedDates,
} from '@/storage/repositories/historyImport';
import { findProfile } from '@/storage/repositories/profile';
import { insertRows } from '@/storage/rows';
import { BYTES_PER_MB, captureRefusal, pickTextFile } from './fileTransfer';
import { createFoodRows, createTrainingRows } from './historyRows';
import { createProgressTracker } from './progressTracker';
import { recomputeTargetsIfNeeded } from './targets';

export const MAX_HISTORY_FILE_BYTES = 25 * BYTES_PER_MB;

// On iOS, reading a file that is not UTF-8 fails instead of returning replacement characters.
const READ_FAILED_MESSAGE =
  'That file couldn’t be read as text. Unzip a ZIP file first, save a spreadsheet as “CSV UTF-8”, or download the file if it’s in cloud storage.';

/**
 * Picks and recognises a file. Returns `{ file }`, a result of readHistoryFile with its `name`;
 * `{ refusalMessage }` for a file that cannot be imported; or `{ file: null }` on Cancel.
 */
export function pickHistoryFile({ files }) {
  return captureRefusal(async () => {
    const file = await pickTextFile(files, MAX_HISTORY_FILE_BYTES, READ_FAILED_MESSAGE);
    return { file: file && { name: file.name, ...readHistoryFile(file.text) } };
  });
}

function listDistinctDates(records) {
  return [...new Set(records.map(({ date }) => date))];
}

/** Returns the stored workouts that have the date and name of one of `workouts`, with their sets. */
async function readMatchingWorkouts(connection, workouts) {
  const keys = new Set(workouts.map(createWorkoutKey));
  const workoutsOnDates = await listCompletedWorkoutsOnDates(
    connection,
    listDistinctDates(workouts),
  );
  const matches = workoutsOnDates.filter((workout) => keys.has(createWorkoutKey(workout)));
  const sets = await listSetsOfWorkouts(
    connection,
    matches.map(({ id }) => id),
  );
  const setsByWorkoutId = groupBy(sets, 'workoutId');
  return matches.map((workout) => ({ ...workout, sets: setsByWorkoutId[workout.id] ?? [] }));
}

async function readNewHistory(connection, history) {
  const { workouts, foodEntries, measurements } = history;
  return removeStoredHistory(history, {
    storedWorkouts: await readMatchingWorkouts(connection, workouts),
    foodDates: await listUsedDates(connection, 'foodEntries', listDistinctDates(foodEntries)),
    measurementDates: await listUsedDates(
      connection,
      'measurements',
      listDistinctDates(measurements),
    ),
  });
}

/**
 * Returns `{ history, summary }`: all that `file` holds, and a summary of what importing it would
 * add. `answers` is `{ weightUnit, dateOrder }`; it must answer each of the file's questions.
 */
export async function previewHistoryImport(
  { database, clock },
  { file, answers = {}, onProgress },
) {
  const history = await extractHistory(file, {
    answers,
    currentDate: clock.getCurrentDate(),
    advanceProgress: createProgressTracker(file.rows.length, onProgress),
  });
  const newHistory = await database.runRead((connection) => readNewHistory(connection, history));
  return { history, summary: summarizeHistory(newHistory) };
}

/** Adds the records of `history` that are not stored yet. Returns `{ summary, targetChange }`. */
export function importHistory({ database, clock, createId }, { history, onProgress }) {
  return database.runTransaction(async (transaction) => {
    const newHistory = await readNewHistory(transaction, history);
    const timestamp = clock.getCurrentTimestamp();
    const foodRows = createFoodRows(newHistory.foodEntries, {
      storedFoods: newHistory.foodEntries.length > 0 ? await listUndeletedFoods(transaction) : [],
      createId,
      timestamp,
    });
    const trainingRows = createTrainingRows(newHistory.workouts, {
      storedExercises: await listExerciseKeys(transaction),
      createId,
      timestamp,
    });
    const measurements = newHistory.measurements.map(({ date, weightKg, waistCm }) => ({
      id: createId(),
      date,
      weightKg,
      waistCm,
    }));

    // Each table comes after the ones that it refers to.
    const tables = Object.entries({ ...foodRows, ...trainingRows, measurements });
    const rowCount = sumBy(tables, ([, rows]) => rows.length);
    const advanceProgress = createProgressTracker(rowCount, onProgress);
    for (const [tableName, rows] of tables) {
      await insertRows(transaction, tableName, rows, advanceProgress);
    }
    await refreshFoodsLastUse(transaction, [
      ...new Set(foodRows.foodEntries.map(({ foodId }) => foodId)),
    ]);

    // `npm run inspect-import` imports into a database that has no profile.
    const canChangeTargets = measurements.length > 0 && (await findProfile(transaction)) !== null;
    const targetChange = canChangeTargets
      ? await recomputeTargetsIfNeeded(transaction, clock)
      : null;
    return { summary: summarizeHistory(newHistory), targetChange };
  });
}
