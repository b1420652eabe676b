import fs from 'node:fs';
import path from 'node:path';
import sumBy from 'lodash/sumBy';
import { importHistory, pickHistoryFile, previewHistoryImport } from '@/services/historyImport';
import { readAllTables } from './serviceContext';

const SAMPLE_DIRECTORY = path.join(__dirname, '../fixtures/history');

export function readSample(fileName) {
  return fs.readFileSync(path.join(SAMPLE_DIRECTORY, fileName), 'utf8');
}

/** `[fileName, weightUnit, expectedTotals]` for each sample. */
export const SAMPLES = Object.entries(JSON.parse(readSample('expected.json'))).map(
  ([fileName, { weightUnit, ...expectedTotals }]) => [fileName, weightUnit, expectedTotals],
);

export function pickContent(context, content) {
  context.files.setPickedFile({ name: 'history.csv', content });
  return pickHistoryFile(context);
}

/** Picks, previews and imports `content`. Returns importHistory's result, or `{ refusalMessage }`. */
export async function importContent(context, content, answers) {
  const { file, refusalMessage } = await pickContent(context, content);
  if (refusalMessage) {
    return { refusalMessage };
  }
  const { history } = await previewHistoryImport(context, { file, answers });
  return importHistory(context, { history });
}

/** Returns the totals that `npm run inspect-import` prints. */
export async function getTotals(context) {
  const { workouts, workoutSets, foodEntries, measurements } = await readAllTables(context);
  return {
    workoutCount: workouts.length,
    setCount: workoutSets.length,
    volumeKg: Math.round(sumBy(workoutSets, ({ reps, weightKg }) => reps * weightKg)),
    foodEntryCount: foodEntries.length,
    totalKcal: Math.round(sumBy(foodEntries, ({ kcal, servings }) => kcal * servings)),
    measurementCount: measurements.length,
  };
}
