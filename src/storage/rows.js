// Generic row writes. Table and column names come from code; values are always bound.
import chunk from 'lodash/chunk';

const ROWS_PER_STATEMENT = 2000;

/** Inserts `row`, whose keys are the column names. */
export function insertRow(connection, tableName, row) {
  const columnNames = Object.keys(row);
  return connection.runAsync(
    `INSERT INTO ${tableName} (${columnNames.join(', ')})
     VALUES (${columnNames.map(() => '?').join(', ')})`,
    Object.values(row),
  );
}

/** Sets the columns in `changes` on the row with `id`. */
export function updateRow(connection, tableName, id, changes) {
  const assignments = Object.keys(changes).map((columnName) => `${columnName} = ?`);
  return connection.runAsync(`UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

/**
 * Inserts `rows` with one statement per chunk, because each statement costs three native calls.
 * The first row's keys are the column names. `onProgress` is awaited with each chunk's row count.
 */
export async function insertRows(connection, tableName, rows, onProgress) {
  const columnNames = Object.keys(rows[0] ?? {});
  // OFFSET stops SQLite from flattening the subquery, so each row's JSON is parsed only once.
  const sql = `INSERT INTO ${tableName} (${columnNames.join(', ')})
    SELECT ${columnNames.map((_, index) => `fields ->> ${index}`).join(', ')}
    FROM (SELECT jsonb(value) AS fields FROM json_each(?) LIMIT -1 OFFSET 0)`;
  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    const values = rowChunk.map((row) => columnNames.map((columnName) => row[columnName]));
    await connection.runAsync(sql, [JSON.stringify(values)]);
    await onProgress?.(rowChunk.length);
  }
}
