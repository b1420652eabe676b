import { completeOnboarding } from '@/services/profile';
import { createDatabase } from '@/storage/database';
import { createFakeClock } from './fakeClock';
import { createFakeFiles } from './fakeFiles';
import { openSqliteConnection } from './sqliteConnection';

/** On the fake clock's default date: age 30, with targets of 2,210 kcal and 176 g. */
export const DEFAULT_ANSWERS = {
  units: 'metric',
  sex: 'male',
  birthDate: '1996-06-01',
  heightCm: 180,
  weightKg: 80,
  activity: 3,
  goal: 'lose',
};

function createIdSequence() {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}

/**
 * Returns the first argument of every service, over `connection`, which it migrates.
 * `connection` is exposed for its test controls. See createFakeClock for `clockOptions`.
 */
export async function createServiceContext(connection, clockOptions) {
  const database = createDatabase(async () => connection);
  await database.initialize();
  return {
    connection,
    database,
    clock: createFakeClock(clockOptions),
    createId: createIdSequence(),
    files: createFakeFiles(),
  };
}

/** Returns a context over an empty, in-memory database. */
export async function createEmptyContext(clockOptions) {
  return createServiceContext(await openSqliteConnection(), clockOptions);
}

/** Returns a context after onboarding with DEFAULT_ANSWERS, overridden by `answers`. */
export async function createOnboardedContext({ answers, ...clockOptions } = {}) {
  const context = await createEmptyContext(clockOptions);
  await completeOnboarding(context, { ...DEFAULT_ANSWERS, ...answers });
  return context;
}

/** Returns every row of every table, keyed by table name, in a stable order. */
export function readAllTables({ database }) {
  return database.runRead(async (connection) => {
    const tables = await connection.getAllAsync(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const rowsByTable = {};
    for (const { name } of tables) {
      rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY 1`);
    }
    return rowsByTable;
  });
}

/** Makes every statement that matches `pattern` fail. Returns a function that restores them. */
export function failStatements({ connection }, pattern) {
  connection.beforeStatement = (sql) => {
    if (pattern.test(sql)) {
      throw new Error(`Injected failure for a statement matching ${pattern}`);
    }
  };
  return () => {
    connection.beforeStatement = null;
  };
}

export const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE)/;
