import * as fc from 'fast-check';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
  WRITE_STATEMENT_PATTERN,
} from '@test/support/serviceContext';
import { addDraft, addWorkout, readStoredWorkouts } from '@test/support/trainingFixtures';
import { deleteWorkout, finishWorkout, restoreWorkout, saveDraft, startWorkout } from './workouts';

const TODAY = '2027-01-14';
const SUPERSET = [
  ['Bench press', 80, 5],
  ['Pull-up', 0, 8],
  ['Bench press', 90, 0],
  ['Pull-up', 0, 7],
];

let context;

beforeEach(async () => {
  context = await createOnboardedContext();
});

async function readLatestWorkout() {
  return (await readStoredWorkouts(context)).at(-1);
}

describe('startWorkout', () => {
  test('a blank workout is a draft named "Workout"', async () => {
    await startWorkout(context, { date: TODAY });

    expect(await readLatestWorkout()).toMatchObject({ name: 'Workout', status: 'draft', sets: [] });
  });

  test('a repeat has the name and order of its source, and no notes or completed sets', async () => {
    const source = { date: '2027-01-07', name: 'Upper', notes: 'Tired', sets: SUPERSET };
    const { workout } = await addWorkout(context, source);

    await startWorkout(context, { date: TODAY, sourceWorkoutId: workout.id });

    expect(await readLatestWorkout()).toMatchObject({
      name: 'Upper',
      notes: null,
      sets: SUPERSET.map((set) => [...set, false]),
    });
  });

  test('a repeat is prefilled from last time, and from its source beyond that', async () => {
    const sourceSets = [
      ['Squat', 80, 5],
      ['Squat', 70, 8],
    ];
    const { workout } = await addWorkout(context, { date: '2026-12-01', sets: sourceSets });
    await addWorkout(context, { date: '2027-01-07', sets: [['Squat', 100, 3]] });

    await startWorkout(context, { date: TODAY, sourceWorkoutId: workout.id });

    expect((await readLatestWorkout()).sets).toEqual([
      ['Squat', 100, 3, false],
      ['Squat', 70, 8, false],
    ]);
  });
});

describe('saveDraft', () => {
  test('stores blank fields as NULL', async () => {
    await addDraft(context, { sets: [['Squat', null, null, false]] });

    expect((await readLatestWorkout()).sets).toEqual([['Squat', null, null, false]]);
  });

  test('writes nothing when nothing changed', async () => {
    const draft = await addDraft(context, { sets: SUPERSET });
    failStatements(context, WRITE_STATEMENT_PATTERN);

    await expect(saveDraft(context, draft)).resolves.toBeUndefined();
  });

  test('does not change a workout that was finished meanwhile', async () => {
    const draft = await addDraft(context, { sets: SUPERSET });
    await finishWorkout(context, draft);

    await saveDraft(context, { ...draft, sets: [] });

    expect((await readLatestWorkout()).sets).toHaveLength(SUPERSET.length);
  });

  test('does not bring back a draft that was discarded meanwhile', async () => {
    const draft = await addDraft(context, { sets: SUPERSET });
    await deleteWorkout(context, { workoutId: draft.workout.id });

    await saveDraft(context, draft);

    expect(await readStoredWorkouts(context)).toEqual([]);
  });

  test('stores exactly the latest sets, whatever was stored before', async () => {
    const { workout, sets } = await addDraft(context, { sets: [['Squat', 100, 5]] });
    const setArbitrary = fc.record({
      id: fc.constantFrom(...'abcdef'),
      exerciseId: fc.constant(sets[0].exerciseId),
      weightKg: fc.constantFrom(null, 0, 62.5, 135 * 0.45359237),
      reps: fc.constantFrom(null, 0, 5),
      completed: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(setArbitrary, { selector: (set) => set.id }),
        async (nextSets) => {
          await saveDraft(context, { workout, sets: nextSets });

          expect((await readLatestWorkout()).sets).toEqual(
            nextSets.map((set) => ['Squat', set.weightKg, set.reps, set.completed]),
          );
        },
      ),
    );
  });
});

describe('finishWorkout', () => {
  test('leaves no NULL or uncompleted set', async () => {
    const sets = [
      ['Dip', null, 8],
      ['Dip', null, null, false],
      ['Dip', 10, 6, false],
    ];
    const draft = await addDraft(context, { sets });

    await finishWorkout(context, { ...draft, includesPendingSets: true });

    expect((await readLatestWorkout()).sets).toEqual([
      ['Dip', 0, 8, true],
      ['Dip', 10, 6, true],
    ]);
  });

  test.each([
    ['no sets', { sets: [] }, 'at least one set'],
    ['only a dropped set', { sets: [['Squat', 100, 5, false]] }, 'at least one set'],
    ['a weight without reps', { sets: [['Squat', 100, null, false]] }, 'Enter the reps'],
    ['a future date', { date: '2027-01-15', sets: SUPERSET }, 'future'],
  ])('refuses a draft with %s', async (_, description, expectedMessage) => {
    const draft = await addDraft(context, description);

    await expect(finishWorkout(context, draft)).rejects.toThrow(expectedMessage);
    expect((await readLatestWorkout()).status).toBe('draft');
  });

  test.each([{ reps: 101 }, { reps: 2.5 }, { weightKg: 500.1 }])('refuses %j', async (changes) => {
    const { workout, sets } = await addDraft(context, { sets: SUPERSET });

    await expect(
      finishWorkout(context, { workout, sets: [{ ...sets[0], ...changes }] }),
    ).rejects.toThrow('Enter a number from 0');
  });

  test('saves a workout that a change of time zone put ahead of today', async () => {
    const { workout, sets } = await addWorkout(context, { sets: SUPERSET });
    context.clock.setLocalTime('2027-01-13T22:00');

    await finishWorkout(context, { workout: { ...workout, name: 'Upper' }, sets });

    expect(await readLatestWorkout()).toMatchObject({ name: 'Upper', date: TODAY });
  });
});

test('restoreWorkout reverses deleteWorkout exactly', async () => {
  const { workout } = await addWorkout(context, { name: 'Upper', notes: 'Good', sets: SUPERSET });
  const expectedTables = await readAllTables(context);

  await restoreWorkout(context, await deleteWorkout(context, { workoutId: workout.id }));

  expect(await readAllTables(context)).toEqual(expectedTables);
});
