import { KG_PER_LB } from '../units';
import { extractHistory } from './extractHistory';
import { readHistoryFile } from './historyFile';
import { SKIP_REASONS } from './skipReasons';

const STRONG_HEADER = 'Date,Workout Name,Exercise Name,Weight (kg),Reps,Workout Notes';

function extract(lines, answers = {}) {
  return extractHistory(readHistoryFile(lines.join('\n')), {
    answers,
    currentDate: '2027-01-14',
    advanceProgress: () => {},
  });
}

async function extractSets(lines) {
  const { workouts } = await extract(lines);
  return workouts
    .flatMap(({ sets }) => sets)
    .map(({ exercise, weightKg, reps }) => [exercise.name, weightKg, reps]);
}

describe('workouts', () => {
  test('each start time is one workout, even when its rows are apart', async () => {
    const { workouts } = await extract([
      STRONG_HEADER,
      '2026-03-02 07:00:00,Legs,Squat,100,5,Felt good',
      '2026-03-02 18:00:00,Legs,Squat,90,5,',
      '2026-03-02 07:00:00,Legs,Squat,100,5,',
    ]);

    expect(workouts).toMatchObject([
      { name: 'Legs', notes: 'Felt good', rowNumbers: [2, 4] },
      { name: 'Legs', notes: null, rowNumbers: [3] },
    ]);
  });

  test('sets keep their row order across a superset', async () => {
    const rows = ['Squat,100,5', 'Dip,,8', 'Squat,100,4'].map((set) => `2026-03-02,A,${set}`);

    expect(await extractSets([STRONG_HEADER, ...rows])).toEqual([
      ['Squat', 100, 5],
      ['Dip', 0, 8],
      ['Squat', 100, 4],
    ]);
  });

  test.each([
    ['Squat,100,0', SKIP_REASONS.noReps],
    ['Squat,100,', SKIP_REASONS.noReps],
    ['Squat,100,101', SKIP_REASONS.invalidReps],
    ['Squat,100,7.5', SKIP_REASONS.invalidReps],
    ['Plank,0,30s', SKIP_REASONS.invalidReps],
    ['Squat,501,5', SKIP_REASONS.invalidWeight],
    ['Assisted dip,-20,5', SKIP_REASONS.invalidWeight],
    ['Squat,3 plates,5', SKIP_REASONS.invalidWeight],
    [' ,100,5', SKIP_REASONS.noExercise],
    ['Squat,82,5,5,Notes', SKIP_REASONS.extraCells],
  ])('skips the row "%s": %s', async (cells, reason) => {
    const history = await extract([STRONG_HEADER, `2026-03-02,A,${cells}`]);

    expect(history).toMatchObject({ workouts: [], skippedRows: [{ rowNumber: 2, reason }] });
  });

  test('shortens a long name without splitting an emoji', async () => {
    const [[name]] = await extractSets([STRONG_HEADER, `2026-03-02,A,${'💪'.repeat(50)},100,5`]);

    expect(name).toBe(`${'💪'.repeat(39)}…`);
  });

  test('reads the French Strong layout', async () => {
    const { workouts } = await extract(
      [
        'Date,Nom de l’entraînement,Durée,Nom de l’exercice,Ordre de la série,Poids,Réps',
        '2026-03-02 13:10:30,Dos,35min,Rowing,1,40.0,8',
      ],
      { weightUnit: 'kg' },
    );

    expect(workouts).toMatchObject([{ name: 'Dos', sets: [{ weightKg: 40, reps: 8 }] }]);
  });

  test('reads a weight column that is named only by its unit', async () => {
    const lines = ['Date;Workout Name;Exercise Name;lbs;Reps;mi.', '2026-03-02;A;Squat;100;5;'];

    expect(await extractSets(lines)).toEqual([['Squat', 100 * KG_PER_LB, 5]]);
  });

  test('uses whichever of two weight columns is filled', async () => {
    const sets = await extractSets([
      'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps',
      '2026-03-02,Squat,Legs,60,132.28,5',
      '2026-03-02,Squat,Legs,,100,5',
    ]);

    expect(sets.map(([, weightKg]) => weightKg)).toEqual([60, 100 * KG_PER_LB]);
  });

  test('rejoins FitNotes names with commas after a spreadsheet app padded the rows', async () => {
    const sets = await extractSets([
      'Date,Exercise,Category,Weight (kgs),Reps,,',
      '2026-03-02,Curl (Seated, Incline, Dumbbell),Biceps,12,10',
      '2026-03-02,Squat,Legs,60,5,,',
    ]);

    expect(sets).toEqual([
      ['Curl (Seated, Incline, Dumbbell)', 12, 10],
      ['Squat', 60, 5],
    ]);
  });

  test('reads rows that a spreadsheet app saved as one quoted cell', async () => {
    const lines = ['Date;Exercise Name;kg;Reps', '"2026-03-02;""Squat, low bar"";60;5"'];

    expect(await extractSets(lines)).toEqual([['Squat, low bar', 60, 5]]);
  });

  test('accepts an unescaped quote inside a quoted cell', async () => {
    const lines = [STRONG_HEADER, '2026-03-02,A,"24" box jump",0,5,', '2026-03-02,A,Dip,0,8,'];

    expect(await extractSets(lines)).toEqual([
      ['24" box jump', 0, 5],
      ['Dip', 0, 8],
    ]);
  });
});

describe('food entries', () => {
  test('a named row is one serving of its amount', async () => {
    const { foodEntries } = await extract([
      'Day,Group,Food Name,Amount,Energy (kcal),Net Carbs (g),Carbs (g),Trans-Fats (g),Fat (g)',
      '2026-03-02,Breakfast,Eggs,2.00 large,155.00,0.5,1.1,0.1,10.6',
    ]);

    expect(foodEntries).toMatchObject([
      { name: 'Eggs', meal: 'breakfast', servingLabel: '2 large', servings: 1, isListed: true },
    ]);
    expect(foodEntries[0]).toMatchObject({ kcal: 155, proteinG: 0, carbsG: 1.1, fatG: 10.6 });
  });

  test('a row with an unknown meal and no food name is a snack named after that meal', async () => {
    const { foodEntries } = await extract(['Date,Meal,Calories', '2026-03-02,Before gym,120']);

    expect(foodEntries).toMatchObject([{ name: 'Before gym', meal: 'snacks', isListed: false }]);
  });

  test('a day above the limits of one serving keeps its totals as two servings', async () => {
    const { foodEntries } = await extract(['Date,Calories,Carbs', '2026-03-02,3800,560']);

    expect(foodEntries).toMatchObject([{ servings: 2, kcal: 1900, carbsG: 280 }]);
  });

  test.each([
    ['0', SKIP_REASONS.noValue],
    ['-200', SKIP_REASONS.invalidFood],
    ['21500', SKIP_REASONS.invalidFood],
  ])('skips a day of %s kcal: %s', async (kcalText, reason) => {
    const history = await extract(['Date,Calories', `2026-03-02,${kcalText}`]);

    expect(history).toMatchObject({ foodEntries: [], skippedRows: [{ reason }] });
  });

  test('a "Total" row counts only on a day without other rows', async () => {
    const { foodEntries } = await extract([
      'Date,Group,Energy (kcal)',
      '2026-03-02,Lunch,700',
      '2026-03-02,Total,700',
      '2026-03-03,Total,1900',
    ]);

    expect(foodEntries.map(({ kcal }) => kcal)).toEqual([700, 1900]);
  });

  test('converts kilojoules', async () => {
    const { foodEntries } = await extract(['Date,Energy (kJ)', '2026-03-02,8368']);

    expect(foodEntries[0].kcal).toBeCloseTo(2000);
  });

  test('body fat is not a nutrient', async () => {
    const { foodEntries } = await extract([
      'Date,Calories,Fat (kg),Fat %',
      '2026-03-02,2000,16,20',
    ]);

    expect(foodEntries[0].fatG).toBe(0);
  });

  test('the weight of a portion is not a body weight', async () => {
    const history = await extract(['Date,Food,Weight,Calories', '2026-03-02,Rice,150,195']);

    expect(history).toMatchObject({ measurements: [], foodEntries: [{ name: 'Rice' }] });
  });
});

describe('measurements', () => {
  test('a day has its earliest in-range weight and its waist', async () => {
    const history = await extract([
      'Date,Time,Weight (kg),Waist (cm)',
      '2026-03-02,9:00 PM,82,88',
      '2026-03-02,7:05 AM,81,',
      '2026-03-02,7:00 AM,12,',
      '2026-03-02,1:00 PM,83,',
    ]);

    expect(history).toMatchObject({
      measurements: [{ date: '2026-03-02', weightKg: 81, waistCm: 88 }],
      skippedRows: [
        { rowNumber: 4, reason: SKIP_REASONS.invalidWeight },
        { rowNumber: 5, reason: SKIP_REASONS.laterReading },
      ],
    });
  });

  test('openScale is metric, its zeros are not measured, and its calories are not intake', async () => {
    const history = await extract([
      '"bone","calories","dateTime","fat","lbm","waist","weight"',
      '3.1,2400.0,"2026-03-02 07:10",20.3,0.0,0.0,77.35',
    ]);

    expect(history).toMatchObject({
      foodEntries: [],
      measurements: [{ weightKg: 77.35, waistCm: null }],
    });
  });

  test('a waist without a unit is in inches when weights are in pounds', async () => {
    const { measurements } = await extract(['Date,Weight,Waist', '2026-03-02,180,35'], {
      weightUnit: 'lb',
    });

    expect(measurements[0].waistCm).toBeCloseTo(88.9);
  });

  test('a waist without a unit is in cm on its own row of a file in kilograms', async () => {
    const { measurements } = await extract([
      'Date,Weight (kg),Waist',
      '2026-03-02,62,',
      '2026-03-02,,70',
    ]);

    expect(measurements[0].waistCm).toBe(70);
  });

  test('an invalid waist is reported and the weight is kept', async () => {
    const history = await extract(['Date,Weight (kg),Waist (cm)', '2026-03-02,80,8']);

    expect(history).toMatchObject({
      measurements: [{ weightKg: 80, waistCm: null }],
      skippedRows: [{ reason: SKIP_REASONS.invalidWaist }],
    });
  });

  test.each([
    ['2026-03-02,,88', SKIP_REASONS.waistOnly],
    ['2026-03-02,0,0', SKIP_REASONS.noValue],
    ['2027-01-15,80,', SKIP_REASONS.futureDate],
    ['Average,80,', SKIP_REASONS.noDate],
  ])('skips the row "%s": %s', async (line, reason) => {
    const history = await extract(['Date,Weight (kg),Waist (cm)', '2026-03-01,80,', line]);

    expect(history.measurements).toHaveLength(1);
    expect(history.skippedRows).toEqual([{ rowNumber: 3, reason }]);
  });

  test('a second table with other columns is not read as the first', async () => {
    const { measurements } = await extract([
      'Date,Weight (kg)',
      '2026-03-02,80',
      'Date,Active minutes',
      '2026-03-03,95',
    ]);

    expect(measurements).toMatchObject([{ date: '2026-03-02' }]);
  });
});
