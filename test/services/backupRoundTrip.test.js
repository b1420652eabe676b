import * as fc from 'fast-check';
import { TABLE_NAMES } from '@/domain/backup/collections';
import { addDays } from '@/domain/dates';
import { UserFacingError } from '@/domain/errors';
import { deleteAllData } from '@/services/backup';
import { exportBackupText, importBackupText, pickBackupText } from '@test/support/backups';
import { runMutation } from '@test/support/endpoints';
import { createSampleContext } from '@test/support/sampleContext';
import { createOnboardedContext, readAllTables } from '@test/support/serviceContext';
import { addDraft } from '@test/support/trainingFixtures';
import { createActionArgument, USER_ACTION_NAMES } from '@test/support/userActions';

const stepArbitrary = fc.record({
  name: fc.constantFrom(...USER_ACTION_NAMES),
  seed: fc.integer({ min: 1, max: 1_000_000 }),
  // A negative count is a change of time zone or of the phone's date.
  elapsedDayCount: fc.constantFrom(0, 0, 0, 0, 0, 1, 1, 8, -1),
});

/** An action may be refused with a message for the user, but must not fail in any other way. */
async function runStep(context, { name, seed, elapsedDayCount }) {
  if (elapsedDayCount !== 0) {
    context.clock.setLocalTime(`${addDays(context.clock.getCurrentDate(), elapsedDayCount)}T08:00`);
  }
  try {
    const argument = await createActionArgument(context, name, seed);
    const { error } = await runMutation(context, name, argument);
    expect(error?.userMessage === null ? `${name}: ${error.detail}` : null).toBeNull();
  } catch (error) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
  }
}

/** Exports, deletes all and imports. Returns the tables as exported and as imported. */
async function runRoundTrip(context) {
  const text = await exportBackupText(context);
  const exportedTables = await readAllTables(context);
  await deleteAllData(context);
  expect(Object.values(await readAllTables(context)).flat()).toEqual([]);
  await importBackupText(context, text);
  return { exportedTables, importedTables: await readAllTables(context) };
}

test.each([
  ['a new profile', createOnboardedContext],
  ['a week of data', () => createSampleContext('1-week')],
])('random user actions on %s survive a round trip unchanged', async (_, createContext) => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 120, size: 'max' }), async (steps) => {
      const context = await createContext();
      for (const step of steps) {
        await runStep(context, step);
      }

      const { exportedTables, importedTables } = await runRoundTrip(context);

      expect(importedTables).toEqual(exportedTables);
      await context.connection.closeAsync();
    }),
    { numRuns: 15 },
  );
});

test('the backup holds every table', async () => {
  const tables = await readAllTables(await createOnboardedContext());

  expect([...TABLE_NAMES].sort()).toEqual(Object.keys(tables).sort());
});

test('an import writes every column', async () => {
  const context = await createSampleContext('12-weeks');
  const listColumnNames = (tables) =>
    TABLE_NAMES.flatMap((name) =>
      Object.keys(tables[name][0]).map((key) => `${name}.${key}`),
    ).sort();

  const { backup } = await pickBackupText(context, await exportBackupText(context));

  expect(listColumnNames(backup.tables)).toEqual(listColumnNames(await readAllTables(context)));
});

test('every nullable column keeps its value', async () => {
  const context = await createSampleContext('12-weeks');
  await addDraft(context, { notes: 'Heavy', sets: [['Squat', null, null, false]] });
  for (const name of [
    'acceptMeasuredMaintenance',
    'postponeBackupReminder',
    'logQuickAdd',
    'markReviewViewed',
  ]) {
    await runStep(context, { name, seed: 1, elapsedDayCount: 0 });
  }
  await runMutation(context, 'saveCustomTargets', { customKcal: 2000, customProteinG: 150 });

  const { exportedTables, importedTables } = await runRoundTrip(context);

  // A new column fails here until the data above fills it, and then until the backup holds it.
  const unfilledColumns = Object.entries(exportedTables).flatMap(([tableName, rows]) =>
    Object.keys(rows[0])
      .filter((columnName) => rows.every((row) => row[columnName] === null))
      .map((columnName) => `${tableName}.${columnName}`),
  );
  expect(unfilledColumns).toEqual([]);
  expect(importedTables).toEqual(exportedTables);
});
