// Whole-table operations for backups. Table names come from code.

const ROWS_PER_PAGE = 2000;

/** Returns `{ tableName, firstRowId }` for each page of the table, in insertion order. */
export async function listTablePages(connection, tableName) {
  const { maxRowId } = await connection.getFirstAsync(
    `SELECT coalesce(max(rowid), 0) AS maxRowId FROM ${tableName}`,
  );
  return Array.from({ length: Math.ceil(maxRowId / ROWS_PER_PAGE) }, (_, pageIndex) => ({
    tableName,
    firstRowId: pageIndex * ROWS_PER_PAGE + 1,
  }));
}

/** A page is a range of rowids, so deletions can leave it short or empty. */
export function listPageRows(connection, { tableName, firstRowId }) {
  return connection.getAllAsync(
    `SELECT * FROM ${tableName} WHERE rowid >= ? AND rowid < ? ORDER BY rowid`,
    [firstRowId, firstRowId + ROWS_PER_PAGE],
  );
}

/** `tableNames` lists parents before children. */
export async function deleteAllRows(connection, tableNames) {
  for (const tableName of [...tableNames].reverse()) {
    await connection.runAsync(`DELETE FROM ${tableName}`, []);
  }
}

/**
 * Runs `callback()` without the declared indexes, then builds them again, which is faster than
 * updating them for every row. `transaction` must be open, so that a failure restores them.
 */
export async function runWithoutIndexes(transaction, callback) {
  const indexes = await transaction.getAllAsync(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL",
  );
  await transaction.execAsync(indexes.map(({ name }) => `DROP INDEX ${name};`).join('\n'));
  await callback();
  await transaction.execAsync(indexes.map(({ sql }) => `${sql};`).join('\n'));
}

export function countStoredRecords(connection) {
  return connection.getFirstAsync(
    `SELECT
       (SELECT count(*) FROM foodEntries) AS foodEntryCount,
       (SELECT count(*) FROM foods WHERE saved = 1 AND deletedAt IS NULL) AS savedFoodCount,
       (SELECT count(*) FROM workouts) AS workoutCount,
       (SELECT count(*) FROM workoutSets) AS setCount,
       (SELECT count(*) FROM measurements) AS measurementCount,
       (SELECT count(*) FROM flexEvents) AS flexEventCount`,
  );
}
