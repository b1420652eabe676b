import * as fc from 'fast-check';
import { SPREADSHEET_NAMES } from '@/domain/history/spreadsheets';
import { normalizeName } from '@/domain/names';
import { getTotals, importContent } from '@test/support/historyFiles';
import { insertWorkouts } from '@test/support/logRows';
import { createSampleContext } from '@test/support/sampleContext';
import {
  createEmptyContext,
  createOnboardedContext,
  readAllTables,
} from '@test/support/serviceContext';
import { logNewFood, logQuickAdd } from './foodEntries';
import { getRecentFoods } from './foods';
import { saveUnits } from './profile';
import { exportSpreadsheets, getSpreadsheetRanges } from './spreadsheetExport';

const WORKOUT_HEADER = 'Date,Workout,Exercise,Weight (kg),Reps,Workout notes,Workout ID';

async function exportText(context, name) {
  await exportSpreadsheets(context, { names: [name], destination: 'share' });
  return context.files.sharedFiles.at(-1).text;
}

async function copyToEmptyContext(context, names) {
  const emptyContext = await createEmptyContext();
  for (const name of names) {
    await importContent(emptyContext, await exportText(context, name));
  }
  return emptyContext;
}

function logFoodNamed(context, name, values) {
  const food = { name, kcal: 150, ...values };
  return logNewFood(context, { food, date: '2027-01-14', meal: 'lunch', servings: 1.5 });
}

describe.each(['metric', 'imperial'])('in %s units', (units) => {
  test('the three spreadsheets import to the same totals', async () => {
    const context = await createSampleContext('12-weeks', { units });

    const copyContext = await copyToEmptyContext(context, SPREADSHEET_NAMES);

    expect(await getTotals(copyContext)).toEqual(await getTotals(context));
  });

  test('importing them where they came from adds nothing', async () => {
    const context = await createSampleContext('12-weeks', { units });
    const tables = await readAllTables(context);

    for (const name of SPREADSHEET_NAMES) {
      await importContent(context, await exportText(context, name));
    }

    expect(await readAllTables(context)).toEqual(tables);
  });

  test('values at the limits, 0-rep sets and two workouts on a day come back', async () => {
    const context = await createOnboardedContext({ answers: { units, weightKg: 300 } });
    await importContent(
      context,
      'Date,Weight (kg),Waist (cm)\n2020-01-01,30,200\n2020-01-02,30,40',
    );
    await importContent(
      context,
      `${WORKOUT_HEADER}\n2026-03-02,A,Squat,500,1,,1\n2026-03-02,A,Squat,1.125,0,,1\n2026-03-02,A,Squat,500,1,,2`,
    );

    const copyContext = await copyToEmptyContext(context, ['workouts', 'measurements']);

    expect(await getTotals(copyContext)).toMatchObject({
      workoutCount: 2,
      setCount: 3,
      volumeKg: 1000,
      measurementCount: 3,
    });
    expect((await readAllTables(copyContext)).measurements).toMatchObject([
      { weightKg: expect.closeTo(30), waistCm: expect.closeTo(200) },
      { weightKg: expect.closeTo(30), waistCm: expect.closeTo(40) },
      { weightKg: expect.closeTo(300), waistCm: null },
    ]);
  });
});

test('measurements are in the user’s units, with the unit in the header', async () => {
  const context = await createOnboardedContext();
  await importContent(context, 'Date,Weight (lb),Waist (in)\n2026-03-02,180.4,35.5');
  await saveUnits(context, { units: 'imperial' });

  expect(await exportText(context, 'measurements')).toBe(
    '\uFEFFDate,Weight (lb),Waist (in)\r\n2026-03-02,180.4,35.5\r\n2027-01-14,176.36981,\r\n',
  );
});

test('a food entry comes back with its servings and per-serving values', async () => {
  const context = await createOnboardedContext();
  await logFoodNamed(context, 'Mint', { servingLabel: '1.50 g', kcal: 1.125, proteinG: 0.2 });

  const copyContext = await copyToEmptyContext(context, ['food']);

  expect((await readAllTables(copyContext)).foodEntries).toMatchObject([
    {
      name: 'Mint',
      meal: 'lunch',
      servingLabel: '1.50 g',
      servings: 1.5,
      kcal: 1.125,
      proteinG: 0.2,
    },
  ]);
});

test('a quick add stays out of Recent after a round trip', async () => {
  const context = await createOnboardedContext();
  await logFoodNamed(context, 'Oats');
  await logQuickAdd(context, { kcal: 300, date: '2027-01-14', meal: 'snacks' });

  const copyContext = await copyToEmptyContext(context, ['food']);

  expect(await getRecentFoods(copyContext)).toMatchObject([{ name: 'Oats' }]);
});

test.each(['=1+1', '+30 g whey', '-ish', '@home', "'=quoted"])(
  'the name "%s" is exported as text and comes back unchanged',
  async (name) => {
    const context = await createOnboardedContext();
    await logFoodNamed(context, name);

    const copyContext = await copyToEmptyContext(context, ['food']);

    expect(await exportText(context, 'food')).toContain(`,"'${name}",`);
    expect((await readAllTables(copyContext)).foodEntries).toMatchObject([{ name }]);
  },
);

test('notes that start like a formula and span lines stay text, on the first set only', async () => {
  const context = await createOnboardedContext();
  await importContent(
    context,
    `${WORKOUT_HEADER}\n2026-03-02,A,Dip,0,8,"=1+1\nGood",1\n2026-03-02,A,Dip,0,7,,1`,
  );

  expect(await exportText(context, 'workouts')).toMatch(
    /,8,"'=1\+1\nGood",.+\r\n2026-03-02,A,Dip,0,7,,/,
  );
});

test('any food name comes back unchanged', async () => {
  const nameArbitrary = fc
    .string({ unit: fc.constantFrom(...`=+-@'",;|\\ aÜ💪`), minLength: 1, maxLength: 12 })
    .map(normalizeName)
    .filter(Boolean);

  await fc.assert(
    fc.asyncProperty(nameArbitrary, async (name) => {
      const context = await createOnboardedContext();
      await logFoodNamed(context, name);

      const copyContext = await copyToEmptyContext(context, ['food']);

      expect((await readAllTables(copyContext)).foodEntries).toMatchObject([{ name }]);
    }),
    { numRuns: 40 },
  );
});

test('a draft is not part of the workouts spreadsheet', async () => {
  const context = await createOnboardedContext();
  await insertWorkouts(context, ['2027-01-14'], 'draft');

  expect((await getSpreadsheetRanges(context)).workouts).toEqual({
    startDate: null,
    endDate: null,
  });
});
