import * as fc from 'fast-check';
import { getWorkoutPhase, listExerciseIds, listLoggedSets, moveExerciseUp } from './workoutDraft';

const createSets = (exerciseIds) => [...exerciseIds].map((exerciseId, id) => ({ id, exerciseId }));

describe('listLoggedSets', () => {
  const pendingSet = { weightKg: 80, reps: 5, completed: false };

  test('drops a blank row', () => {
    const blankSet = { weightKg: null, reps: null, completed: false };

    expect(listLoggedSets([blankSet], { includesPendingSets: true })).toEqual([]);
  });

  test('drops a pending set by default', () => {
    expect(listLoggedSets([pendingSet])).toEqual([]);
  });

  test('completes a pending set on request', () => {
    expect(listLoggedSets([pendingSet], { includesPendingSets: true })).toEqual([
      { ...pendingSet, completed: true },
    ]);
  });

  test('logs a blank weight as bodyweight', () => {
    expect(listLoggedSets([{ weightKg: null, reps: 8, completed: true }])[0].weightKg).toBe(0);
  });
});

describe('moveExerciseUp', () => {
  test('keeps a superset of other exercises interleaved', () => {
    const sets = moveExerciseUp(createSets('ababcd'), 'd');

    expect(sets.map((set) => set.exerciseId).join('')).toBe('ababdc');
  });

  test('swaps two neighbouring exercises and keeps the order of each one’s sets', () => {
    const idsArbitrary = fc.array(fc.constantFrom(...'abcd'), { minLength: 1 });
    fc.assert(
      fc.property(idsArbitrary, fc.nat(), (ids, randomIndex) => {
        const sets = createSets(ids);
        const expectedIds = listExerciseIds(sets);
        const index = randomIndex % expectedIds.length;
        const [movedId] = expectedIds.splice(index, 1);
        expectedIds.splice(Math.max(0, index - 1), 0, movedId);

        const movedSets = moveExerciseUp(sets, movedId);

        expect(listExerciseIds(movedSets)).toEqual(expectedIds);
        for (const exerciseId of expectedIds) {
          const isOfExercise = (set) => set.exerciseId === exerciseId;
          expect(movedSets.filter(isOfExercise)).toEqual(sets.filter(isOfExercise));
        }
      }),
    );
  });
});

test.each([
  ['completed', '2027-01-14', 3, 'logged'],
  ['draft', '2027-01-15', 3, 'planned'],
  ['draft', '2027-01-14', 0, 'planned'],
  ['draft', '2027-01-14', 1, 'inProgress'],
  ['draft', '2027-01-13', 1, 'unfinished'],
])('a %s workout on %s with %i completed sets is %s', (status, date, completedSetCount, phase) => {
  expect(getWorkoutPhase({ status, date, completedSetCount }, '2027-01-14')).toBe(phase);
});
