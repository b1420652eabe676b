import fs from 'node:fs';
import path from 'node:path';
import { startsWithJsonObject } from '@/domain/backup/backupFile';
import { UserFacingError } from '@/domain/errors';
import { createClock } from '@/platform/clock';
import { importBackup, pickBackup } from '@/services/backup';
import { importHistory, pickHistoryFile, previewHistoryImport } from '@/services/historyImport';
import { createEmptyContext } from '@test/support/serviceContext';

const FORMAT_DETECTION_BYTE_COUNT = 1024;

function throwIfRefused(pickResult) {
  if (pickResult.refusalMessage) {
    throw new UserFacingError(pickResult.refusalMessage);
  }
  return pickResult;
}

async function importPickedBackup(context) {
  const { backup } = throwIfRefused(await pickBackup(context));
  await importBackup(context, { backup });
  return { skipSummaries: [] };
}

async function importPickedCsv(context, answers) {
  const { file } = throwIfRefused(await pickHistoryFile(context));
  const { history } = await previewHistoryImport(context, { file, answers });
  const { summary } = await importHistory(context, { history });
  return summary;
}

export function readTotals(connection) {
  return connection.getFirstAsync(
    `SELECT
       (SELECT count(*) FROM workouts) AS workoutCount,
       (SELECT count(*) FROM workoutSets) AS setCount,
       (SELECT round(total(reps * weightKg)) FROM workoutSets) AS volumeKg,
       (SELECT count(*) FROM foodEntries) AS foodEntryCount,
       (SELECT round(total(kcal * servings)) FROM foodEntries) AS totalKcal,
       (SELECT count(*) FROM measurements) AS measurementCount`,
  );
}

/**
 * Imports the backup or CSV at `filePath` into an empty database. Returns the stored `totals`
 * and the `skipSummaries` of CSV rows. `answers` are those of previewHistoryImport.
 * A refused file throws a UserFacingError.
 */
export async function inspectFile(filePath, answers) {
  const context = { ...(await createEmptyContext()), clock: createClock() };
  const content = fs.readFileSync(filePath);
  context.files.setPickedFile({ name: path.basename(filePath), content });

  const isBackup = startsWithJsonObject(content.toString('utf8', 0, FORMAT_DETECTION_BYTE_COUNT));
  const importPickedFile = isBackup ? importPickedBackup : importPickedCsv;
  const { skipSummaries } = await importPickedFile(context, answers);
  return { totals: await context.database.runRead(readTotals), skipSummaries };
}
