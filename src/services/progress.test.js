import { addWeights } from '@test/support/progressFixtures';
import { createOnboardedContext } from '@test/support/serviceContext';
import { addDraft, addWorkout } from '@test/support/trainingFixtures';
import { getProgress } from './progress';

// The range is 2026-12-18 through 2027-01-14.
const FOUR_WEEKS = { weekCount: 4, currentDate: '2027-01-14' };

function createSquatWorkout(date, weightKg) {
  return { date, sets: [['Squat', weightKg, 5]] };
}

test('readings before the range count in its first trend but are not listed', async () => {
  const context = await createOnboardedContext();
  await addWeights(context, { '2026-12-12': 83, '2026-12-17': 82, '2026-12-18': 81 });

  const { weight } = await getProgress(context, FOUR_WEEKS);

  expect(weight.readings.map(({ date }) => date)).toEqual(['2026-12-18', '2027-01-14']);
  expect(weight.trendPoints).toEqual([{ date: '2026-12-18', value: 82 }]);
});

test('the first weekly average covers its whole week', async () => {
  const context = await createOnboardedContext();
  await addWeights(context, { '2026-12-07': 83, '2026-12-14': 82, '2026-12-20': 81 });

  const { weight } = await getProgress(context, FOUR_WEEKS);

  expect(weight.weeklyAverages[0]).toMatchObject({
    weekStart: '2026-12-14',
    value: 81.5,
    previousValue: 83,
  });
});

test('a measurement without a waist is not a waist reading', async () => {
  const context = await createOnboardedContext();
  await addWeights(context, { '2027-01-12': [80, 86], '2027-01-13': 80 });

  const { waist } = await getProgress(context, FOUR_WEEKS);

  expect(waist.readings).toEqual([{ date: '2027-01-12', value: 86 }]);
});

test('strength compares completed workouts near the two ends of the range', async () => {
  const context = await createOnboardedContext();
  await addWorkout(context, createSquatWorkout('2026-12-17', 200));
  await addWorkout(context, createSquatWorkout('2026-12-24', 100));
  await addWorkout(context, createSquatWorkout('2026-12-25', 200));
  await addWorkout(context, createSquatWorkout('2027-01-07', 200));
  await addWorkout(context, createSquatWorkout('2027-01-08', 110));
  await addDraft(context, createSquatWorkout('2027-01-14', 200));

  const { strength } = await getProgress(context, FOUR_WEEKS);

  expect(strength.change.change).toBeCloseTo(0.1);
});

test.each([
  ['lose', 'Losing as planned'],
  ['gain', 'Weight is drifting down'],
])('the same loss with the goal %s is "%s"', async (goal, expectedTitle) => {
  const context = await createOnboardedContext({ answers: { goal } });
  await addWeights(context, { '2026-12-18': 82 });

  expect((await getProgress(context, FOUR_WEEKS)).classification.title).toBe(expectedTitle);
});
