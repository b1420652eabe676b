import fs from 'node:fs';
import path from 'node:path';
import { importHistory, pickHistoryFile, previewHistoryImport } from '@/services/historyImport';
import { readTotals } from '../../scripts/inspectImport/inspectFile';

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
export function getTotals({ database }) {
  return database.runRead(readTotals);
}
