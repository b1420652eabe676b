import sumBy from 'lodash/sumBy';
import { createSampleContext } from '@test/support/sampleContext';
import { createOnboardedContext, readAllTables } from '@test/support/serviceContext';
import { addDraft, addWorkout } from '@test/support/trainingFixtures';
import { getTrainingDay, getTrainingWeek, listWorkouts, WORKOUT_PAGE_SIZE } from './workoutLog';

const SETS = [['Squat', 100, 5]];

async function readAllPages(context) {
  const workouts = [];
  let cursor = null;
  do {
    const page = await listWorkouts(context, { cursor });
    workouts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return workouts;
}

test('the pages of five years hold every workout and set, newest first', async () => {
  const context = await createSampleContext('5-years');
  const tables = await readAllTables(context);

  const workouts = await readAllPages(context);

  const expectedDates = tables.workouts.map(({ date }) => date).sort();
  expect(workouts.length).toBeGreaterThan(1000);
  expect(workouts.map(({ date }) => date)).toEqual(expectedDates.reverse());
  expect(sumBy(workouts, 'setCount')).toBe(tables.workoutSets.length);
});

test('a page boundary inside one date drops no workout', async () => {
  const context = await createOnboardedContext();
  context.clock.getCurrentTimestamp = () => '2027-01-14T10:00:00.000Z';
  for (let index = 0; index <= WORKOUT_PAGE_SIZE; index += 1) {
    await addWorkout(context, { sets: SETS });
  }

  const workouts = await readAllPages(context);

  expect(new Set(workouts.map(({ id }) => id)).size).toBe(WORKOUT_PAGE_SIZE + 1);
});

test('a week counts only its own completed workouts', async () => {
  const context = await createOnboardedContext();
  await addWorkout(context, { date: '2027-01-10', sets: SETS });
  await addWorkout(context, { date: '2027-01-11', sets: [...SETS, ...SETS] });
  await addDraft(context, { date: '2027-01-12', sets: SETS });

  const days = await getTrainingWeek(context, { weekStart: '2027-01-11' });

  expect(days.map((day) => day.setCount)).toEqual([2, 0, 0, 0, 0, 0, 0]);
});

test('recent workouts have the latest of each name, and every unnamed one', async () => {
  const context = await createOnboardedContext();
  for (const [index, name] of ['Lower', '', 'lower', ''].entries()) {
    await addWorkout(context, { date: `2027-01-0${index + 1}`, name, sets: SETS });
  }

  const { recentWorkouts } = await getTrainingDay(context, { date: '2027-01-14' });

  expect(recentWorkouts.map(({ name }) => name)).toEqual(['Workout', 'lower', 'Workout']);
});
