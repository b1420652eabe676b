import * as fc from 'fast-check';
import { calculateBests } from '@/domain/strength';
import { createOnboardedContext } from '@test/support/serviceContext';
import { addDraft, addWorkout } from '@test/support/trainingFixtures';
import { getEarlierBestSets, getPersonalBestCounts } from './personalBests';
import { finishWorkout } from './workouts';

let context;

beforeEach(async () => {
  context = await createOnboardedContext();
});

function addSquatWorkout(date, weightKg) {
  return addWorkout(context, { date, sets: [['Squat', weightKg, 5]] });
}

async function countPersonalBests({ workout }) {
  const counts = await getPersonalBestCounts(context, { month: workout.date.slice(0, 7) });
  return counts[workout.id];
}

test('a workout is compared with earlier months and with its own month', async () => {
  await addSquatWorkout('2026-11-30', 100);
  await addSquatWorkout('2026-12-01', 105);
  await addSquatWorkout('2026-12-15', 102.5);
  await addSquatWorkout('2026-12-31', 110);
  await addSquatWorkout('2027-01-01', 120);

  const counts = await getPersonalBestCounts(context, { month: '2026-12' });

  expect(Object.values(counts)).toEqual([1, 0, 1]);
});

test('a draft does not raise the best', async () => {
  await addSquatWorkout('2026-12-01', 100);
  await addDraft(context, { date: '2026-12-02', sets: [['Squat', 200, 5]] });

  expect(await countPersonalBests(await addSquatWorkout('2027-01-05', 105))).toBe(1);
});

test('correcting an earlier workout corrects a later best', async () => {
  const { workout, sets } = await addSquatWorkout('2026-12-01', 400);
  const later = await addSquatWorkout('2027-01-05', 105);

  await finishWorkout(context, { workout, sets: [{ ...sets[0], weightKg: 100 }] });

  expect(await countPersonalBests(later)).toBe(1);
});

test('the earlier best sets have the same bests as all earlier sets', async () => {
  const { workout, sets } = await addSquatWorkout('2027-01-01', 100);
  const [{ exerciseId }] = sets;
  const later = await addSquatWorkout('2027-01-02', 500);
  const setArbitrary = fc.record({
    weightKg: fc.constantFrom(0, 20, 22.5, 100),
    reps: fc.integer({ min: 0, max: 4 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(setArbitrary, { minLength: 1 }), async (values) => {
      const earlierSets = values.map((set, index) => ({ ...sets[0], ...set, id: String(index) }));
      await finishWorkout(context, { workout, sets: earlierSets });

      const bestSets = await getEarlierBestSets(context, {
        workoutKey: later.workout,
        exerciseIds: [exerciseId],
      });

      expect(calculateBests(bestSets[exerciseId])).toEqual(calculateBests(earlierSets));
    }),
  );
});
