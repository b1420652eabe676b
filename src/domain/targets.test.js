import * as fc from 'fast-check';
import { GOALS, SEXES } from './profile';
import {
  calculatePlan,
  calculateReferenceProteinG,
  getRecalculationReason,
  isUnderweight,
} from './targets';

const PROFILE = { sex: 'male', birthDate: '1996-06-01', heightCm: 180, activity: 3, goal: 'lose' };

function createPlan({ weightKg = 80, ...profile }) {
  return calculatePlan({
    profile: { ...PROFILE, ...profile },
    weightKg,
    currentDate: '2027-01-14',
  });
}

test.each([
  ['lose', 2210, 176],
  ['recomp', 2480, 176],
  ['maintain', 2760, 144],
  ['gain', 3030, 144],
])('the goal %s gives %d kcal and %d g', (goal, targetKcal, targetProteinG) => {
  expect(createPlan({ goal })).toMatchObject({ bmrKcal: 1780, targetKcal, targetProteinG });
});

test('the formula for a woman is 166 kcal lower', () => {
  expect(createPlan({ sex: 'female' }).bmrKcal).toBe(1614);
});

test('the target is raised to 1,200 kcal', () => {
  const plan = createPlan({ sex: 'female', heightCm: 150, weightKg: 45, activity: 1 });

  expect(plan).toMatchObject({ targetKcal: 1200, isRaisedToMinimum: true });
});

test.each(['lose', 'recomp'])('the goal %s has no deficit below BMI 18.5', (goal) => {
  expect(createPlan({ goal, weightKg: 59.9 })).toMatchObject({
    targetKcal: 2450,
    isDeficitSuspended: true,
  });
});

test('a BMI of exactly 18.5 is not underweight', () => {
  expect(isUnderweight(59.94, 180)).toBe(false);
});

test('a custom target is raised to maintenance below BMI 18.5', () => {
  expect(createPlan({ weightKg: 59.9, customKcal: 1500 }).targetKcal).toBe(2450);
});

test('protein at BMI 30 is 180 g in place of 330 g at 150 kg and 165 cm', () => {
  const profile = { ...PROFILE, heightCm: 165 };

  expect(createPlan({ ...profile, weightKg: 150 }).targetProteinG).toBe(330);
  expect(calculateReferenceProteinG({ profile, weightKg: 150 })).toBe(180);
});

test('no reference protein is offered below BMI 30', () => {
  expect(calculateReferenceProteinG({ profile: PROFILE, weightKg: 97 })).toBeNull();
});

test.each([
  [80, 78, null],
  [80, 77.9, 'weightChanged'],
  [80, 82.1, 'weightChanged'],
  [64.4, 62.4, null],
  [60, 59.9, 'enteredUnderweight'],
  [59.9, 60, 'leftUnderweight'],
])(
  'from %d kg to %d kg the recalculation reason is %s',
  (referenceWeightKg, weightKg, expected) => {
    expect(getRecalculationReason({ weightKg, referenceWeightKg, heightCm: 180 })).toBe(expected);
  },
);

test('every calculated target is a multiple of 10 and at least 1,200 kcal', () => {
  const answersArbitrary = fc.record({
    sex: fc.constantFrom(...SEXES),
    goal: fc.constantFrom(...GOALS),
    activity: fc.integer({ min: 1, max: 5 }),
    heightCm: fc.double({ min: 120, max: 230, noNaN: true }),
    weightKg: fc.double({ min: 30, max: 300, noNaN: true }),
  });
  fc.assert(
    fc.property(answersArbitrary, (answers) => {
      const { targetKcal } = createPlan(answers);

      expect(targetKcal % 10).toBe(0);
      expect(targetKcal).toBeGreaterThanOrEqual(1200);
    }),
  );
});
