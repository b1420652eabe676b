import * as fc from 'fast-check';
import { calculateBests, estimateOneRepMaxKg, findPersonalBests, findTopSet } from './strength';
import { KG_PER_LB } from './units';

const createSet = (weightKg, reps) => ({ weightKg, reps });

const setsArbitrary = fc.array(
  fc.record({
    weightKg: fc.integer({ min: 0, max: 20 }).map((plateCount) => plateCount * 2.5),
    reps: fc.integer({ min: 0, max: 12 }),
  }),
);

test('estimates 116.7 kg from 100 kg × 5', () => {
  expect(estimateOneRepMaxKg(createSet(100, 5))).toBeCloseTo(116.67, 2);
});

test.each([createSet(0, 10), createSet(100, 0)])('%j has no estimate', (set) => {
  expect(estimateOneRepMaxKg(set)).toBeNull();
});

test('the top set is the heaviest, with ties broken by reps', () => {
  const sets = [createSet(90, 12), createSet(100, 4), createSet(100, 5)];

  expect(findTopSet(sets)).toEqual(createSet(100, 5));
});

test('a failed lift of 0 reps is not the top set', () => {
  expect(findTopSet([createSet(100, 5), createSet(140, 0)])).toEqual(createSet(100, 5));
});

test('bodyweight sets have only best reps', () => {
  expect(calculateBests([createSet(0, 8), createSet(0, 11)])).toEqual({
    oneRepMaxKg: null,
    heaviestWeightKg: null,
    bodyweightReps: 11,
  });
});

describe('findPersonalBests', () => {
  test.each([
    ['more weight', createSet(102.5, 5), ['oneRepMaxKg', 'heaviestWeightKg']],
    ['more reps', createSet(100, 6), ['oneRepMaxKg']],
    ['a heavier single', createSet(105, 1), ['heaviestWeightKg']],
    ['more bodyweight reps', createSet(0, 11), ['bodyweightReps']],
  ])('finds %s', (_, set, metricNames) => {
    const earlierSets = [createSet(100, 5), createSet(0, 10)];

    expect(findPersonalBests([set], earlierSets)).toEqual([{ set, metricNames }]);
  });

  test('marks only the first of equal sets', () => {
    const sets = [createSet(100, 5), createSet(100, 5)];

    const personalBests = findPersonalBests(sets, [createSet(90, 5)]);

    expect(personalBests.map(({ set }) => sets.indexOf(set))).toEqual([0]);
  });

  test('an exercise has no best the first time', () => {
    expect(findPersonalBests([createSet(100, 5)], [])).toEqual([]);
  });

  test('a difference below 0.01 kg is not a best', () => {
    expect(findPersonalBests([createSet(225 * KG_PER_LB, 5)], [createSet(102.058, 5)])).toEqual([]);
  });

  test('repeating earlier sets is never a best', () => {
    fc.assert(
      fc.property(setsArbitrary, setsArbitrary, (sets, otherSets) => {
        expect(findPersonalBests(sets, [...otherSets, ...sets])).toEqual([]);
      }),
    );
  });
});
