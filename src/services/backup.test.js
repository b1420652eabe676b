import {
  editFixture,
  exportBackupText,
  importBackupText,
  pickBackupText,
  readFixtureText,
} from '@test/support/backups';
import { OATS, seedEntry } from '@test/support/foodData';
import { createSampleContext } from '@test/support/sampleContext';
import {
  createEmptyContext,
  createOnboardedContext,
  failStatements,
  readAllTables,
} from '@test/support/serviceContext';
import { addDraft } from '@test/support/trainingFixtures';
import { deleteAllData, exportBackup, getRecordCounts, importBackup, pickBackup } from './backup';
import { BYTES_PER_MB } from './fileTransfer';

async function importIntoEmptyDatabase(content) {
  const context = await createEmptyContext();
  await importBackupText(context, content);
  return readAllTables(context);
}

describe('a backup with only the required fields', () => {
  test.each([
    ['without', ''],
    ['with', '\uFEFF'],
  ])('imports whole %s a byte order mark', async (_, prefix) => {
    const context = await createEmptyContext({ localTime: '2027-01-03T12:00' });
    const { exportedAt, weeklyReviews, ...expectedRecords } = JSON.parse(readFixtureText());

    await importBackupText(context, `${prefix}${readFixtureText()}`);

    const [review] = weeklyReviews;
    expect((await readAllTables(context)).weeklyReviews).toEqual([
      { ...review, guidance: JSON.stringify(review.guidance), viewedAt: null },
    ]);
    expect(JSON.parse(await exportBackupText(context))).toMatchObject(expectedRecords);
  });

  test('has the profile’s targets since onboarding, at the latest weight', async () => {
    const content = editFixture((backup) => {
      backup.measurements.at(-1).weightKg = 79.3;
      backup.measurements.reverse();
    });

    expect((await importIntoEmptyDatabase(content)).targetHistory).toEqual([
      {
        effectiveDate: '2026-12-28',
        targetKcal: 2210,
        targetProteinG: 176,
        goal: 'lose',
        referenceWeightKg: 79.3,
      },
    ]);
  });

  test('without measurements, takes the weight that its protein target implies', async () => {
    const content = editFixture((backup) => Object.assign(backup, { measurements: [] }));

    const [target] = (await importIntoEmptyDatabase(content)).targetHistory;

    expect(target.referenceWeightKg).toBeCloseTo(80);
  });

  test('gives entries the file’s order and their food’s serving label', async () => {
    const { foodEntries } = await importIntoEmptyDatabase(readFixtureText());

    expect(foodEntries.slice(0, 2)).toMatchObject([
      { position: 0, servingLabel: '40 g' },
      { position: 1, servingLabel: '30 g' },
    ]);
  });

  test('imports its sets as completed', async () => {
    const { workoutSets } = await importIntoEmptyDatabase(readFixtureText());

    expect(workoutSets.map((set) => set.completed)).toEqual(Array(80).fill(1));
  });
});

describe('import', () => {
  test('keeps any ids as text', async () => {
    const ids = ['007', '7', '1e3', 'null', '[1]', '__proto__', '🍣'];
    const content = editFixture(({ measurements }) =>
      measurements.forEach((measurement, index) => Object.assign(measurement, { id: ids[index] })),
    );

    const { measurements } = await importIntoEmptyDatabase(content);

    expect(measurements.map(({ id }) => id).sort()).toEqual([...ids].sort());
  });

  test('stores a timestamp with an offset in UTC', async () => {
    const content = editFixture(({ profile }) =>
      Object.assign(profile, { updatedAt: '2027-01-01T01:30:00+02:00' }),
    );

    const { profile } = await importIntoEmptyDatabase(content);

    expect(profile[0].updatedAt).toBe('2026-12-31T23:30:00.000Z');
  });

  test('applies no rule that depends on today', async () => {
    const content = editFixture(({ profile, flexEvents, measurements }) => {
      profile.birthDate = '1920-01-01';
      flexEvents[0].status = 'planned';
      measurements[0].date = '2030-01-01';
    });

    expect((await importIntoEmptyDatabase(content)).profile[0].birthDate).toBe('1920-01-01');
  });

  test('ignores unknown keys and fields', async () => {
    const content = editFixture((backup) => {
      backup.theme = 'dark';
      backup.foods[0].barcode = { digits: '123' };
    });

    expect(await importIntoEmptyDatabase(content)).toEqual(
      await importIntoEmptyDatabase(readFixtureText()),
    );
  });

  test('previews the same counts as it stores', async () => {
    const context = await createEmptyContext();
    const { backup } = await pickBackupText(context, readFixtureText());

    await importBackup(context, { backup });

    expect(await getRecordCounts(context)).toEqual(backup.counts);
  });

  test('writes twelve weeks with one statement per table, and reports progress up to 1', async () => {
    const context = await createSampleContext('12-weeks');
    const { backup } = await pickBackupText(context, await exportBackupText(context));
    const onProgress = jest.fn();
    context.connection.statementLog.length = 0;

    await importBackup(context, { backup, onProgress });

    const inserts = context.connection.statementLog.filter(({ sql }) => sql.startsWith('INSERT'));
    expect(inserts).toHaveLength(Object.keys(backup.tables).length);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test.each([
    ['succeeds', /never matched/],
    ['fails', /INSERT INTO workoutSets/],
  ])('keeps every index when it %s', async (_, failedPattern) => {
    const context = await createSampleContext('1-week');
    const readSchema = () =>
      context.connection.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name');
    const expectedSchema = await readSchema();
    failStatements(context, failedPattern);

    await Promise.allSettled([importBackupText(context, readFixtureText())]);

    expect(await readSchema()).toEqual(expectedSchema);
  });

  test('Cancel in the picker returns no backup', async () => {
    expect(await pickBackup(await createEmptyContext())).toEqual({ backup: null });
  });

  test('refuses a file above 100 MB without reading it, and deletes its copy', async () => {
    const context = await createEmptyContext();
    const readError = new Error('The file was read');
    context.files.setPickedFile({ sizeBytes: 100 * BYTES_PER_MB + 1, readError });

    expect(await pickBackup(context)).toEqual({
      refusalMessage: 'That file is too large. The limit is 100 MB.',
    });
    expect(context.files.cachedFileNames.size).toBe(0);
  });
});

describe('export', () => {
  test('shares a dated JSON file, and does not report it as saved', async () => {
    const context = await createOnboardedContext();

    expect(await exportBackup(context, { destination: 'share' })).toEqual({ isSaved: false });
    expect(context.files.sharedFiles).toMatchObject([
      { name: 'leeway-backup-2027-01-14.json', mimeType: 'application/json' },
    ]);
  });

  test('writes a draft’s blank fields as 0', async () => {
    const context = await createOnboardedContext();
    await addDraft(context, { sets: [['Squat', null, null, false]] });

    const { workoutSets } = JSON.parse(await exportBackupText(context));

    expect(workoutSets).toMatchObject([{ order: 0, reps: 0, weightKg: 0, completed: false }]);
  });

  test('refreshes reviews from the log', async () => {
    const context = await createOnboardedContext();
    context.clock.setLocalTime('2027-01-18T09:00');
    await exportBackupText(context);
    await seedEntry(context, OATS, { date: '2027-01-17' });

    const { weeklyReviews } = JSON.parse(await exportBackupText(context));

    expect(weeklyReviews).toMatchObject([{ weekStart: '2027-01-11', daysLogged: 1, avgKcal: 150 }]);
  });

  test('includes rows after a gap of several pages', async () => {
    const context = await createOnboardedContext();
    await seedEntry(context, OATS);
    await context.connection.execAsync('UPDATE foodEntries SET rowid = 6000');
    await seedEntry(context, OATS);

    expect(JSON.parse(await exportBackupText(context)).foodEntries).toHaveLength(2);
  });
});

describe('deleteAllData', () => {
  const isInDatabaseFile = ({ connection }, text) =>
    Buffer.from(connection.exportFile()).includes(text);

  test('leaves no trace in the database file', async () => {
    const context = await createOnboardedContext();
    await seedEntry(context, OATS);
    expect(isInDatabaseFile(context, 'Oats')).toBe(true);

    await deleteAllData(context);

    expect(isInDatabaseFile(context, 'Oats')).toBe(false);
  });

  test('leaves no file in the cache', async () => {
    const context = await createOnboardedContext();
    await exportBackupText(context);

    await deleteAllData(context);

    expect(context.files.cachedFileNames.size).toBe(0);
  });

  test('still succeeds, with the rows overwritten, when compaction fails', async () => {
    const context = await createSampleContext('12-weeks');
    const { foodEntries } = await readAllTables(context);
    failStatements(context, /VACUUM/);

    expect(await deleteAllData(context)).toEqual({ isCompacted: false });
    const fileBytes = Buffer.from(context.connection.exportFile());
    expect(foodEntries.filter(({ id }) => fileBytes.includes(id))).toEqual([]);
  });
});
