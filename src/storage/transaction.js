/**
 * Runs `callback(connection)` in a transaction and returns its result.
 *
 * expo-sqlite's own helpers are unsafe here: overlapping withTransactionAsync calls roll each
 * other back, and withExclusiveTransactionAsync opens a connection without foreign keys.
 */
export async function runInTransaction(connection, callback) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await callback(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some failures, such as a full disk.
    if (await connection.isInTransactionAsync()) {
      await connection.execAsync('ROLLBACK');
    }
    throw error;
  }
}
