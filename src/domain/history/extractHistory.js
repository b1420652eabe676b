// The second step of an import. A history is `{ workouts, foodEntries, measurements, skippedRows }`.
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import { collectFoodEntries, readFoodEntry } from './foodEntries';
import { resolveAnswers } from './historyFile';
import { collectMeasurements, readReading } from './measurements';
import { SKIP_REASONS } from './skipReasons';
import { parseTime } from './timestamps';
import { createSetReader, groupWorkouts } from './workouts';

const ROWS_PER_CHUNK = 1000;

/** Returns why a row lost something, given the reason, if any, from each of its readers. */
function findSkipReason(reasons) {
  // A spreadsheet row may hold only some of the sheet's values.
  const isEmpty = reasons.every((reason) => reason === SKIP_REASONS.noValue);
  return isEmpty ? reasons[0] : reasons.find((reason) => reason && reason !== SKIP_REASONS.noValue);
}

/**
 * Returns the history in `file`, a result of readHistoryFile, validated with the forms' schemas.
 * `advanceProgress` is awaited with the row count of each finished chunk.
 */
export async function extractHistory(file, { answers, currentDate, advanceProgress }) {
  const { layout, timestamps } = file;
  const { weightUnit, dateOrder } = resolveAnswers(file, answers);
  const readersByType = {
    set: createSetReader({ layout, weightUnit }),
    foodEntry: readFoodEntry,
    reading: readReading,
  };
  const readTime = memoize(parseTime);
  const itemsByType = { set: [], foodEntry: [], reading: [] };
  const skippedRows = [...file.skippedRows];

  function addRow(row) {
    const timestamp = timestamps.get(row.date);
    const date = timestamp.dates[dateOrder];
    if (!date) {
      skippedRows.push({ rowNumber: row.rowNumber, reason: SKIP_REASONS.noDate });
      return;
    }
    const timeSeconds = timestamp.timeSeconds ?? readTime(row.time ?? '');
    const options = { date, currentDate, weightUnit };
    const reasons = layout.recordTypes.map((type) => {
      const { record, reason } = readersByType[type](row, options);
      if (record) {
        itemsByType[type].push({ row, date, timeSeconds, record });
      }
      return reason;
    });
    const reason = findSkipReason(reasons);
    if (reason) {
      skippedRows.push({ rowNumber: row.rowNumber, reason });
    }
  }

  for (const rows of chunk(file.rows, ROWS_PER_CHUNK)) {
    rows.forEach(addRow);
    await advanceProgress(rows.length);
  }

  const foodResult = collectFoodEntries(itemsByType.foodEntry);
  const measurementResult = collectMeasurements(itemsByType.reading);
  return {
    workouts: groupWorkouts(itemsByType.set),
    foodEntries: foodResult.foodEntries,
    measurements: measurementResult.measurements,
    skippedRows: skippedRows.concat(foodResult.skippedRows, measurementResult.skippedRows),
  };
}
