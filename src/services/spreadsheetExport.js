import sum from 'lodash/sum';
import { addDays, countDaysBetween } from '@/domain/dates';
import { createSpreadsheetFormatter } from '@/domain/history/spreadsheets';
import { listMeasurementsInRange } from '@/storage/repositories/measurements';
import { findProfile } from '@/storage/repositories/profile';
import {
  listFoodRows,
  listSetRows,
  readSpreadsheetRanges,
} from '@/storage/repositories/spreadsheets';
import { sendFiles } from './fileTransfer';
import { createProgressTracker } from './progressTracker';

const DAYS_PER_PAGE = 180;
const ROW_READERS = {
  food: listFoodRows,
  workouts: listSetRows,
  measurements: listMeasurementsInRange,
};

/** Returns the date range of each spreadsheet. */
export function getSpreadsheetRanges({ database }) {
  return database.runRead(readSpreadsheetRanges);
}

function countPages({ startDate, endDate }) {
  return startDate ? Math.ceil((countDaysBetween(startDate, endDate) + 1) / DAYS_PER_PAGE) : 0;
}

async function readSpreadsheetText(connection, { name, range, units, advanceProgress }) {
  const { headerText, formatRows } = createSpreadsheetFormatter(name, units);
  const texts = [headerText];
  for (let pageIndex = 0; pageIndex < countPages(range); pageIndex += 1) {
    const startDate = addDays(range.startDate, pageIndex * DAYS_PER_PAGE);
    const rows = await ROW_READERS[name](
      connection,
      startDate,
      addDays(startDate, DAYS_PER_PAGE - 1),
    );
    if (rows.length > 0) {
      texts.push(formatRows(rows));
    }
    await advanceProgress(1);
  }
  return texts.join('');
}

/** Exports the spreadsheets in `names`, in the user's units. See sendFiles for `destination`. */
export async function exportSpreadsheets(context, { names, destination, onProgress }) {
  const { database, clock, files } = context;
  const outputFiles = await database.runRead(async (connection) => {
    const { units } = await findProfile(connection);
    const ranges = await readSpreadsheetRanges(connection);
    const pageCount = sum(names.map((name) => countPages(ranges[name])));
    const advanceProgress = createProgressTracker(pageCount, onProgress);
    const spreadsheets = [];
    for (const name of names) {
      spreadsheets.push({
        name: `leeway-${name}-${clock.getCurrentDate()}.csv`,
        mimeType: 'text/csv',
        text: await readSpreadsheetText(connection, {
          name,
          range: ranges[name],
          units,
          advanceProgress,
        }),
      });
    }
    return spreadsheets;
  });
  return sendFiles(files, destination, outputFiles);
}
