import { deleteAllData, importBackup } from '@/services/backup';
import { generateReviews, getReviewStatus } from '@/services/reviews';
import {
  exportBackupText,
  importBackupText,
  pickBackupText,
  readFixtureText,
} from '@test/support/backups';
import { APPLE, OATS, seedEntry } from '@test/support/foodData';
import { createSampleContext } from '@test/support/sampleContext';
import {
  createEmptyContext,
  createOnboardedContext,
  failStatements,
  readAllTables,
} from '@test/support/serviceContext';

/** Starts `task()` once, just before the first statement that matches `pattern`. */
function startDuringStatement({ connection }, pattern, task) {
  return new Promise((resolve) => {
    connection.beforeStatement = async (sql) => {
      if (pattern.test(sql)) {
        connection.beforeStatement = null;
        resolve(task());
        await new Promise(setImmediate);
      }
    };
  });
}

async function runResumeWork(context) {
  const argument = { currentDate: context.clock.getCurrentDate() };
  await getReviewStatus(context, argument);
  await generateReviews(context, argument);
}

test('twenty simultaneous writes all commit, in the order of their calls', async () => {
  const context = await createOnboardedContext();
  const servingCounts = Array.from({ length: 20 }, (_, index) => index + 1);

  await Promise.all(servingCounts.map((servings) => seedEntry(context, OATS, { servings })));

  const { foods, foodEntries } = await readAllTables(context);
  expect(foods).toHaveLength(1);
  expect(foodEntries.map(({ servings }) => servings)).toEqual(servingCounts);
});

test('a failed import does not roll back the writes around it', async () => {
  const context = await createOnboardedContext();
  const picked = await pickBackupText(context, readFixtureText());
  failStatements(context, /INSERT INTO workoutSets/);

  const results = await Promise.allSettled([
    seedEntry(context, OATS),
    importBackup(context, picked),
    seedEntry(context, APPLE),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  const { foodEntries } = await readAllTables(context);
  expect(foodEntries.map(({ name }) => name)).toEqual(['Oats', 'Apple']);
});

test('a write during an export is stored, but is not in the snapshot', async () => {
  const context = await createOnboardedContext();
  const write = startDuringStatement(context, /FROM foodEntries WHERE rowid/, () =>
    seedEntry(context, APPLE),
  );
  await seedEntry(context, OATS);

  const backup = JSON.parse(await exportBackupText(context));
  await write;

  expect(backup.foodEntries.map(({ name }) => name)).toEqual(['Oats']);
  expect((await readAllTables(context)).foodEntries).toHaveLength(2);
});

test('a read during an import sees all of the new data', async () => {
  const context = await createSampleContext('1-week');
  const read = startDuringStatement(context, /INSERT INTO foodEntries/, () =>
    readAllTables(context),
  );

  await importBackupText(context, readFixtureText());

  expect(await read).toEqual(await readAllTables(context));
});

test('a resume during an import has the same result as a resume after it', async () => {
  const expectedContext = await createEmptyContext();
  await importBackupText(expectedContext, readFixtureText());
  await runResumeWork(expectedContext);
  const context = await createEmptyContext();
  const resume = startDuringStatement(context, /INSERT INTO foodEntries/, () =>
    runResumeWork(context),
  );

  await importBackupText(context, readFixtureText());
  await resume;

  expect(await readAllTables(context)).toEqual(await readAllTables(expectedContext));
});

test('a resume during "Delete all data" stores nothing', async () => {
  const context = await createSampleContext('12-weeks');
  const resume = startDuringStatement(context, /DELETE FROM foods/, () => runResumeWork(context));

  await deleteAllData(context);
  await resume;

  expect(Object.values(await readAllTables(context)).flat()).toEqual([]);
});
