import { SKIP_REASONS } from '@/domain/history/skipReasons';
import { getTotals, importContent, pickContent, readSample } from '@test/support/historyFiles';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
} from '@test/support/serviceContext';
import { logNewFood, logQuickAdd } from './foodEntries';
import { getRecentFoods } from './foods';
import {
  importHistory,
  MAX_HISTORY_FILE_BYTES,
  pickHistoryFile,
  previewHistoryImport,
} from './historyImport';
import { generateReviews, getReviews } from './reviews';

const createWorkoutCsv = (...lines) =>
  ['Date,Workout Name,Exercise Name,Weight,Weight Unit,Reps', ...lines].join('\n');
const createFoodCsv = (...lines) =>
  ['Day,Time,Group,Food Name,Amount,Energy (kcal)', ...lines].join('\n');

async function listRecentNames(context) {
  return (await getRecentFoods(context)).map(({ name }) => name);
}

let context;
beforeEach(async () => {
  context = await createOnboardedContext();
});

describe('picking', () => {
  test('Cancel returns no file', async () => {
    expect(await pickHistoryFile(context)).toEqual({ file: null });
  });

  test('a file above 25 MB is refused without being read', async () => {
    context.files.setPickedFile({
      sizeBytes: MAX_HISTORY_FILE_BYTES + 1,
      readError: new Error('readText must not be called'),
    });

    expect(await pickHistoryFile(context)).toEqual({
      refusalMessage: 'That file is too large. The limit is 25 MB.',
    });
  });

  test('a file that the platform cannot decode is refused with advice on saving it', async () => {
    context.files.setPickedFile({ readError: new Error('Invalid UTF-8') });

    expect((await pickHistoryFile(context)).refusalMessage).toMatch(/Unzip .* “CSV UTF-8”/);
  });
});

test('a preview summarises the file and writes nothing', async () => {
  const tables = await readAllTables(context);
  const { file } = await pickContent(context, readSample('hevy-lb.csv'));

  const { summary } = await previewHistoryImport(context, { file });

  expect(summary).toMatchObject({
    startDate: '2026-03-07',
    endDate: '2026-03-09',
    counts: { workouts: 2, sets: 3, exercises: 2 },
    samples: { workouts: [{ name: 'Push' }, { name: 'Pull' }] },
    skipSummaries: [{ reason: SKIP_REASONS.noReps, rowCount: 1, firstRowNumber: 4 }],
  });
  expect(await readAllTables(context)).toEqual(tables);
});

test.each([/INSERT INTO foodEntries/, /INSERT INTO measurements/, /COMMIT/])(
  'a failure at %s changes nothing',
  async (statementPattern) => {
    const tables = await readAllTables(context);
    const restoreStatements = failStatements(context, statementPattern);

    await expect(importContent(context, readSample('spreadsheet-log.csv'))).rejects.toThrow(
      'Injected',
    );

    restoreStatements();
    expect(await readAllTables(context)).toEqual(tables);
  },
);

test('progress rises to 1, with one statement for thousands of sets', async () => {
  const lines = Array(5000).fill('2026-03-02,Legs,Squat,100,kg,5');
  const { file } = await pickContent(context, createWorkoutCsv(...lines));
  const { history } = await previewHistoryImport(context, { file });
  const fractions = [];
  context.connection.statementLog.length = 0;

  await importHistory(context, { history, onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.map((fraction) => fraction.toFixed(1))).toEqual([
    '0.0',
    '0.0',
    '0.4',
    '0.8',
    '1.0',
  ]);
  expect(context.connection.statementLog.length).toBeLessThan(15);
});

describe('workouts', () => {
  test('an exercise joins the stored one with the same name key', async () => {
    await importContent(context, createWorkoutCsv('2026-03-02,A,Überzüge,20,kg,10'));

    await importContent(context, createWorkoutCsv('2026-03-04,A, ÜBERZÜGE ,20,kg,10'));

    expect((await readAllTables(context)).exercises).toMatchObject([{ name: 'Überzüge' }]);
  });

  test.each([
    ['the same sets in another unit', '2026-03-02,legs,Squat,220.46,lbs,5', 1],
    ['other reps', '2026-03-02,Legs,Squat,100,kg,6', 2],
    ['another weight', '2026-03-02,Legs,Squat,102.5,kg,5', 2],
    ['another name', '2026-03-02,Lower,Squat,100,kg,5', 2],
    ['another date', '2026-03-03,Legs,Squat,100,kg,5', 2],
  ])('after a workout with %s, the count is right', async (_, line, expectedCount) => {
    await importContent(context, createWorkoutCsv('2026-03-02,Legs,Squat,100,kg,5'));

    await importContent(context, createWorkoutCsv(line));

    expect((await getTotals(context)).workoutCount).toBe(expectedCount);
  });

  test('a second identical workout on the same day is added', async () => {
    const morningLine = '2026-03-02 07:00,Daily,Push-up,,,20';
    await importContent(context, createWorkoutCsv(morningLine));

    await importContent(
      context,
      createWorkoutCsv(morningLine, '2026-03-02 19:00,Daily,Push-up,,,20'),
    );

    expect((await getTotals(context)).workoutCount).toBe(2);
  });

  test('workouts on one day are ordered by their start times', async () => {
    await importContent(
      context,
      createWorkoutCsv('2026-03-02 19:00,Evening,Dip,,,8', '2026-03-02 07:00,Morning,Dip,,,8'),
    );

    const [evening, morning] = (await readAllTables(context)).workouts;
    expect(morning.createdAt < evening.createdAt).toBe(true);
  });
});

describe('food', () => {
  test('Recent lists each food once, by its last use', async () => {
    const food = { name: 'Toast', kcal: 90 };
    await logNewFood(context, { food, date: '2027-01-14', meal: 'breakfast', servings: 1 });

    await importContent(
      context,
      createFoodCsv(
        '2026-03-03,7:00 PM,Dinner,Rice,100 g,130',
        '2026-03-03,8:00 AM,Breakfast,Eggs,2 large,155',
        '2026-03-02,,Lunch,Apple,1 medium,95',
        '2026-03-01,,Dinner,rice,100 g,130',
      ),
    );

    expect(await listRecentNames(context)).toEqual(['Toast', 'Rice', 'Eggs', 'Apple']);
  });

  test('an entry uses a stored identical food and moves it up in Recent', async () => {
    await importContent(
      context,
      createFoodCsv('2026-03-01,,Lunch,Rice,100 g,130', '2026-03-02,,Lunch,Eggs,2 large,155'),
    );

    await importContent(context, createFoodCsv('2026-03-03,,Lunch,Rice,100.00 g,130'));

    expect(await listRecentNames(context)).toEqual(['Rice', 'Eggs']);
  });

  test('an entry dated later than now stays below a food logged afterwards', async () => {
    await importContent(context, createFoodCsv('2027-01-20,,Dinner,Rice,100 g,130'));

    const food = { name: 'Toast', kcal: 90 };
    await logNewFood(context, { food, date: '2027-01-14', meal: 'lunch', servings: 1 });

    expect(await listRecentNames(context)).toEqual(['Toast', 'Rice']);
  });

  test('rows without a food name stay out of Recent', async () => {
    await importContent(context, readSample('myfitnesspal-nutrition.csv'));

    expect(await listRecentNames(context)).toEqual([]);
  });

  test('a day that already has an entry is skipped whole', async () => {
    await logQuickAdd(context, { kcal: 500, date: '2026-03-02', meal: 'dinner' });

    const { summary } = await importContent(context, readSample('myfitnesspal-nutrition.csv'));

    expect(summary.skipSummaries).toMatchObject([
      { reason: SKIP_REASONS.existingFoodDay, rowCount: 3 },
    ]);
    expect((await getTotals(context)).totalKcal).toBe(500 + 840);
  });
});

describe('measurements', () => {
  test('a stored measurement is never overwritten', async () => {
    await importContent(context, 'Date,Weight (kg),Waist (cm)\n2027-01-14,70,85');

    const { measurements } = await readAllTables(context);
    expect(measurements).toMatchObject([{ weightKg: 80, waistCm: null }]);
  });

  test('older weights leave the targets alone', async () => {
    const { targetChange } = await importContent(context, 'Date,Weight (kg)\n2026-03-02,95');

    expect(targetChange).toBeNull();
  });

  test('a latest weight more than 2 kg from the reference recomputes the targets', async () => {
    context.clock.setLocalTime('2027-02-01T09:00');

    const { targetChange } = await importContent(context, 'Date,Weight (kg)\n2027-01-31,77.9');

    expect(targetChange).toEqual({
      reason: 'weightChanged',
      targetKcal: 2180,
      targetProteinG: 171,
    });
  });
});

test('a stored review agrees with the days imported into its week', async () => {
  const currentDate = '2027-01-19';
  context.clock.setLocalTime(`${currentDate}T09:00`);
  await generateReviews(context, { currentDate });

  await importContent(context, 'Date,Calories\n2027-01-11,2000\n2027-01-12,2100\n2027-01-13,2200');

  const { items } = await getReviews(context, { currentDate, cursor: null });
  expect(items).toMatchObject([{ weekStart: '2027-01-11', daysLogged: 3, avgKcal: 2100 }]);
});
