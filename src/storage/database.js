import { applyMigrations } from './migrations';
import { runInTransaction } from './transaction';

// secure_delete overwrites deleted rows, so they stay unreadable even when compaction fails.
// A page cache of up to 64 MB and in-memory statement journals keep a large import from writing
// the same index pages to disk many times.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;
`;

/**
 * Wraps the process's only SQLite connection. Every operation goes through one queue, so a read
 * never sees an open transaction and two transactions never overlap.
 *
 * Callbacks receive the unqueued expo-sqlite connection. They must not call this object again:
 * the nested call would wait for the callback that made it.
 */
export function createDatabase(openConnection) {
  let connection = null;
  let queue = Promise.resolve();

  function enqueue(task) {
    const result = queue.then(task);
    // The caller handles a rejection through `result`; the queue only needs to continue.
    queue = result.catch(() => {});
    return result;
  }

  return {
    /** Opens and migrates the database. Calling it again after a failure reuses the connection. */
    initialize: () =>
      enqueue(async () => {
        connection ??= await openConnection();
        await connection.execAsync(CONNECTION_SETTINGS);
        await applyMigrations(connection);
      }),

    runRead: (callback) => enqueue(() => callback(connection)),

    runTransaction: (callback) => enqueue(() => runInTransaction(connection, callback)),

    /** Removes deleted rows from the free pages and the write-ahead log. */
    compact: () => enqueue(() => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
  };
}
