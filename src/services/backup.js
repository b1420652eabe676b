import sumBy from 'lodash/sumBy';
import { createBackupFile, parseBackupText, serializeRows } from '@/domain/backup/backupFile';
import { COLLECTIONS, TABLE_NAMES } from '@/domain/backup/collections';
import { validateRecords } from '@/domain/backup/validateRecords';
import { findProfile, updateProfile } from '@/storage/repositories/profile';
import {
  countStoredRecords,
  deleteAllRows,
  listPageRows,
  listTablePages,
  runWithoutIndexes,
} from '@/storage/repositories/tables';
import { insertRows } from '@/storage/rows';
import { BYTES_PER_MB, captureRefusal, pickTextFile, sendFiles } from './fileTransfer';
import { createProgressTracker } from './progressTracker';
import { refreshAllReviews } from './reviews';

const MAX_BACKUP_SIZE_BYTES = 100 * BYTES_PER_MB;

function countRows(rowsByName) {
  return sumBy(Object.values(rowsByName), 'length');
}

/** Returns the same counts as countStoredRecords. */
function countBackupRecords(tables) {
  return {
    foodEntryCount: tables.foodEntries.length,
    savedFoodCount: tables.foods.filter((food) => food.saved && !food.deletedAt).length,
    workoutCount: tables.workouts.length,
    setCount: tables.workoutSets.length,
    measurementCount: tables.measurements.length,
    flexEventCount: tables.flexEvents.length,
  };
}

/** Serializes page by page, so that only one page of rows is in memory. */
async function serializeTables(transaction, onProgress) {
  const pagesByName = {};
  for (const tableName of TABLE_NAMES) {
    pagesByName[tableName] = await listTablePages(transaction, tableName);
  }
  const advanceProgress = createProgressTracker(countRows(pagesByName), onProgress);
  const fragmentsByName = {};
  for (const collection of COLLECTIONS) {
    const fragments = [];
    for (const page of pagesByName[collection.name]) {
      fragments.push(serializeRows(collection, await listPageRows(transaction, page)));
      await advanceProgress(1);
    }
    fragmentsByName[collection.name] = fragments;
  }
  return fragmentsByName;
}

export function getRecordCounts({ database }) {
  return database.runRead(countStoredRecords);
}

/** Exports one snapshot to `destination` (see sendFiles). Returns `{ isSaved }`. */
export async function exportBackup(context, { destination, onProgress }) {
  const { database, clock, files } = context;
  const fragmentsByName = await database.runTransaction(async (transaction) => {
    await refreshAllReviews(transaction, context);
    return serializeTables(transaction, onProgress);
  });
  const file = createBackupFile({
    fragmentsByName,
    exportedAt: clock.getCurrentTimestamp(),
    currentDate: clock.getCurrentDate(),
  });
  return sendFiles(files, destination, [file]);
}

/** A function of its own, so that the file's text is released before validation starts. */
async function parsePickedFile(files) {
  const file = await pickTextFile(files, MAX_BACKUP_SIZE_BYTES);
  return file && parseBackupText(file.text);
}

async function validateBackup({ exportedAt, recordsByName }, onProgress) {
  const advanceProgress = createProgressTracker(countRows(recordsByName), onProgress);
  const tables = await validateRecords(recordsByName, advanceProgress);
  return { exportedAt, counts: countBackupRecords(tables), tables };
}

/**
 * Picks and validates a file, and writes nothing. Returns `{ backup }` for importBackup,
 * `{ refusalMessage }` for a file that cannot be imported, or `{ backup: null }` on Cancel.
 */
export function pickBackup({ files }, { onProgress } = {}) {
  return captureRefusal(async () => {
    const parsedFile = await parsePickedFile(files);
    return { backup: parsedFile && (await validateBackup(parsedFile, onProgress)) };
  });
}

/** Replaces all data with the `backup` of pickBackup. */
export function importBackup({ database }, { backup: { tables }, onProgress }) {
  return database.runTransaction(async (transaction) => {
    const advanceProgress = createProgressTracker(countRows(tables), onProgress);
    await runWithoutIndexes(transaction, async () => {
      await deleteAllRows(transaction, TABLE_NAMES);
      for (const tableName of TABLE_NAMES) {
        await insertRows(transaction, tableName, tables[tableName], advanceProgress);
      }
    });
  });
}

/**
 * Deletes every row and cached file. Returns `{ isCompacted }`: the deletion has committed
 * before compaction starts, so a failed compaction must not be reported as a failed deletion.
 */
export async function deleteAllData({ database, files }) {
  await files.clearCache();
  await database.runTransaction((transaction) => deleteAllRows(transaction, TABLE_NAMES));
  const [compaction] = await Promise.allSettled([database.compact()]);
  return { isCompacted: compaction.status === 'fulfilled' };
}

export function postponeBackupReminder({ database, clock }) {
  return database.runTransaction(async (transaction) => {
    const { id } = await findProfile(transaction);
    await updateProfile(transaction, id, { backupReminderDate: clock.getCurrentDate() });
  });
}
