import { createEmptyContext, failStatements } from '@test/support/serviceContext';
import { openSqliteConnection } from '@test/support/sqliteConnection';
import { createDatabase } from './database';
import { insertRow } from './rows';

function insertWeight(transaction, date, weightKg = 80) {
  return insertRow(transaction, 'measurements', { id: date, date, weightKg });
}

async function listStoredDates(database) {
  const rows = await database.runRead((connection) =>
    connection.getAllAsync('SELECT date FROM measurements'),
  );
  return rows.map((row) => row.date);
}

test('a constraint failure rolls back the whole transaction', async () => {
  const { database } = await createEmptyContext();

  const result = database.runTransaction(async (transaction) => {
    await insertWeight(transaction, '2027-01-01');
    await insertWeight(transaction, '2027-01-02', 301);
  });

  await expect(result).rejects.toThrow('CHECK');
  expect(await listStoredDates(database)).toEqual([]);
});

test('a failing transaction does not affect one that overlaps it', async () => {
  const { database } = await createEmptyContext();

  await Promise.allSettled([
    database.runTransaction((transaction) => insertWeight(transaction, '2027-01-01', 301)),
    database.runTransaction((transaction) => insertWeight(transaction, '2027-01-02')),
  ]);

  expect(await listStoredDates(database)).toEqual(['2027-01-02']);
});

test('the original error is kept when SQLite has already rolled back', async () => {
  const { database } = await createEmptyContext();

  const result = database.runTransaction(async (transaction) => {
    await transaction.execAsync('ROLLBACK');
    throw new Error('database or disk is full');
  });

  await expect(result).rejects.toThrow('database or disk is full');
});

test('a failed commit is rolled back', async () => {
  const context = await createEmptyContext();
  failStatements(context, /^COMMIT/);

  const result = context.database.runTransaction((transaction) =>
    insertWeight(transaction, '2027-01-01'),
  );

  await expect(result).rejects.toThrow();
  expect(await listStoredDates(context.database)).toEqual([]);
});

test('foreign keys are enforced', async () => {
  const { database } = await createEmptyContext();
  const orphanSet = { id: 's', workoutId: 'w', exerciseId: 'e', position: 0, completed: true };

  const result = database.runTransaction((transaction) =>
    insertRow(transaction, 'workoutSets', orphanSet),
  );

  await expect(result).rejects.toThrow('FOREIGN KEY');
});

test('a database from a newer version is refused', async () => {
  const connection = await openSqliteConnection();
  await connection.execAsync('PRAGMA user_version = 99');

  await expect(createDatabase(async () => connection).initialize()).rejects.toThrow(
    'newer version',
  );
});

test('a retry after a failed migration reuses the connection', async () => {
  const connection = await openSqliteConnection();
  const openConnection = jest.fn(async () => connection);
  const database = createDatabase(openConnection);
  const restoreStatements = failStatements({ connection }, /user_version =/);
  await expect(database.initialize()).rejects.toThrow();
  restoreStatements();

  await database.initialize();

  expect(openConnection).toHaveBeenCalledTimes(1);
});
