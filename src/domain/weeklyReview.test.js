import { listDates } from './dates';
import { createGuidance } from './reviewGuidance';
import { summarizeWeek } from './weeklyReview';

const TARGETS = { goal: 'lose', targetKcal: 2210, targetProteinG: 176, flexAdjustments: [] };

/** `dayValues` override the days from Monday on; the remaining days are not logged. */
function summarize(dayValues, rows) {
  const days = listDates('2027-01-04', '2027-01-10').map((date, index) => ({
    date,
    ...TARGETS,
    intake: null,
    ...dayValues[index],
  }));
  return summarizeWeek({ days, workouts: [], measurements: [], previousMeasurements: [], ...rows });
}

function createDay(kcal, proteinG = 176) {
  return { intake: { kcal, proteinG } };
}

describe('summarizeWeek', () => {
  test('averages only the logged days', () => {
    const summary = summarize([createDay(2000, 100), {}, createDay(2400, 200)]);

    expect(summary).toMatchObject({ daysLogged: 2, avgKcal: 2200, avgProteinG: 150 });
  });

  test('has null averages without a logged day', () => {
    expect(summarize([])).toMatchObject({ daysLogged: 0, avgKcal: null, avgProteinG: null });
  });

  test('counts a day with entries of 0 kcal as logged', () => {
    expect(summarize([createDay(0, 0)])).toMatchObject({ daysLogged: 1, avgKcal: 0 });
  });

  test.each([
    [2, false],
    [3, true],
  ])('with %i logged days, hasEnoughData is %s', (dayCount, expected) => {
    expect(summarize(Array(dayCount).fill(createDay(2210))).hasEnoughData).toBe(expected);
  });

  test('counts a day exactly 10% from its calorie target as adherent', () => {
    const days = [1988, 1989, 2431, 2432].map((kcal) => createDay(kcal));

    expect(summarize(days).kcalAdherentDayCount).toBe(2);
  });

  test('counts a day at or above 90% of its protein target as adherent', () => {
    const days = [158.3, 158.4, 250].map((proteinG) => createDay(2210, proteinG));

    expect(summarize(days).proteinAdherentDayCount).toBe(2);
  });

  test('uses the goal in effect on the Sunday', () => {
    expect(summarize({ 6: { goal: 'gain' } }).goal).toBe('gain');
  });

  test('the waist change is this week’s mean minus last week’s', () => {
    const summary = summarize([], {
      previousMeasurements: [{ date: '2027-01-03', weightKg: 80, waistCm: 86 }],
      measurements: [
        { date: '2027-01-04', weightKg: 80, waistCm: 85 },
        { date: '2027-01-05', weightKg: 80, waistCm: null },
        { date: '2027-01-06', weightKg: 80, waistCm: 85.6 },
      ],
    });

    expect(summary.waistChangeCm).toBe(-0.7);
  });

  test('has no changes without measurements in the week before', () => {
    const measurements = [{ date: '2027-01-04', weightKg: 80, waistCm: 85 }];

    expect(summarize([], { measurements })).toMatchObject({
      weightTrendChangeKg: null,
      waistChangeCm: null,
    });
  });
});

describe('createGuidance', () => {
  const ON_TRACK = { ...summarize(Array(5).fill(createDay(2210))), workouts: 2 };
  const WHEY = { name: 'Whey shake', kcal: 120, proteinG: 24 };
  const PIZZA = { name: 'Pizza', kcal: 900, proteinG: 28 };

  function listLines(changes, foods = []) {
    return createGuidance({ ...ON_TRACK, ...changes }, foods);
  }

  test.each([
    [{}, 'Stay consistent'],
    [{ avgProteinG: 158.4 }, 'Stay consistent'],
    [{ avgProteinG: 158.3 }, 'Put protein first'],
    [{ avgKcal: 2431 }, 'Stay consistent'],
    [{ avgKcal: 2432 }, 'Calories ran over target'],
    [{ avgKcal: 1988 }, 'Calories ran under target'],
    [{ goal: 'lose', weightTrendChangeKg: 0.01 }, 'Tighten up your logging'],
    [{ goal: 'lose', weightTrendChangeKg: 0 }, 'Stay consistent'],
    [{ goal: 'gain', weightTrendChangeKg: -0.01 }, 'Eat a little more'],
    [{ goal: 'gain', weightTrendChangeKg: null }, 'Stay consistent'],
    [{ goal: 'recomp', weightTrendChangeKg: 0.5 }, 'Stay consistent'],
    [{ workouts: 1 }, 'Make time to train'],
    [{ hasEnoughData: false, daysLogged: 2, workouts: 0 }, 'Not enough data'],
  ])('for %j says only "%s"', (changes, expectedTitle) => {
    expect(listLines(changes).map((line) => line.title)).toEqual([expectedTitle]);
  });

  test('keeps the first three rules, in order', () => {
    const lines = listLines({
      avgProteinG: 100,
      avgKcal: 3000,
      weightTrendChangeKg: 1,
      workouts: 0,
    });

    expect(lines.map((line) => line.topic)).toEqual(['protein', 'calories', 'weight']);
  });

  test('quotes the calorie figures', () => {
    expect(listLines({ avgKcal: 2600.4 })[0].message).toBe(
      'You averaged 2,600 kcal a day, 390 over your 2,210.',
    );
  });

  test.each([
    [148, [PIZZA, WHEY], 'One serving of Whey shake a day would close most of the gap.'],
    [155, [WHEY], 'One serving of Whey shake a day would close the gap.'],
    [128, [WHEY], 'Two servings of Whey shake a day would close the gap.'],
    [40, [WHEY], 'Build each meal around a protein-rich food.'],
    [148, [PIZZA], 'Build each meal around a protein-rich food.'],
  ])('at %i g of protein with %j suggests "%s"', (avgProteinG, foods, expectedSuggestion) => {
    expect(listLines({ avgProteinG }, foods)[0].message).toBe(
      `You averaged ${avgProteinG} g of your 176 g. ${expectedSuggestion}`,
    );
  });

  test.each([
    ['lose', 0.4],
    ['gain', -0.4],
  ])('names no unit of body weight for the goal %s', (goal, weightTrendChangeKg) => {
    expect(listLines({ goal, weightTrendChangeKg })[0].message).not.toMatch(/\b(kg|lb)\b/);
  });
});
