import { refreshAllReviews } from '@/services/reviews';
import { insertRows } from '@/storage/rows';
import { createSampleTables } from './createSampleTables';

export const SAMPLE_DATA_DAY_COUNTS = {
  '1-week': 7,
  '12-weeks': 84,
  '5-years': 1826,
  '50-years': 18_262,
};

/** Fills the empty database of a service `context`. See createSampleTables for `options`. */
export async function insertSampleData(context, options) {
  const tables = createSampleTables({ currentDate: context.clock.getCurrentDate(), ...options });
  await context.database.runTransaction(async (transaction) => {
    for (const [tableName, rows] of Object.entries(tables)) {
      await insertRows(transaction, tableName, rows);
    }
    await refreshAllReviews(transaction, context);
  });
}
