import { classifyRecomposition, RECOMPOSITION_RULES } from './recomposition';

const DOWN = { direction: 'down', weeklyFraction: -0.005 };
const FAST_DOWN = { direction: 'down', weeklyFraction: -0.011 };
const STEADY = { direction: 'steady', weeklyFraction: 0 };
const UP = { direction: 'up', weeklyFraction: 0.003 };
const FAST_UP = { direction: 'up', weeklyFraction: 0.006 };

// One case for each rule, in the rules' order: title, goal, weight, waist, strength, isUnderweight.
const CASES = [
  ['Losing at a low weight', 'lose', DOWN, DOWN, UP, true],
  ['Weight is coming up', 'lose', UP, UP, STEADY, true],
  ['Losing faster than 1% a week', 'lose', FAST_DOWN, DOWN, UP],
  ['Strength slipping in a deficit', 'recomp', DOWN, DOWN, DOWN],
  ['Strength is slipping', 'maintain', STEADY, STEADY, DOWN],
  ['Leaner and stronger', 'recomp', STEADY, DOWN, UP],
  ['Same weight, smaller waist', 'recomp', STEADY, DOWN, STEADY],
  ['Gaining faster than 0.5% a week', 'gain', FAST_UP, STEADY, UP],
  ['Heavier and stronger', 'gain', UP, STEADY, UP],
  ['Waist growing ahead of strength', 'gain', UP, UP, STEADY],
  ['Gaining as planned', 'gain', UP, null, null],
  ['Lighter and stronger', 'lose', DOWN, null, UP],
  ['Losing as planned', 'lose', DOWN, DOWN, null],
  ['Weight is drifting down', 'gain', DOWN, STEADY, STEADY],
  ['Waist is shrinking', 'recomp', UP, DOWN, null],
  ['Weight is drifting up', 'lose', UP, null, null],
  ['Waist is up', 'maintain', STEADY, UP, STEADY],
  ['Getting stronger', 'recomp', STEADY, STEADY, UP],
  ['Weight hasn’t moved yet', 'lose', STEADY, STEADY, STEADY],
  ['Not enough to compare yet', 'lose', null, null, null],
  ['Holding steady', 'maintain', STEADY, null, STEADY],
];

function getTitle(goal, weight, waist = null, strength = null, isUnderweight = false) {
  return classifyRecomposition({ goal, weight, waist, strength, isUnderweight }).title;
}

test.each(CASES)('classifies "%s" for the goal %s', (expectedTitle, ...facts) => {
  expect(getTitle(...facts)).toBe(expectedTitle);
});

test('every rule has a case', () => {
  expect(CASES.map(([title]) => title)).toEqual(RECOMPOSITION_RULES.map(({ title }) => title));
});

test('exactly 1% a week is not faster than 1%', () => {
  expect(getTitle('lose', { direction: 'down', weeklyFraction: -0.01 })).toBe('Losing as planned');
});

test('a fast rate within the noise is steady', () => {
  expect(getTitle('maintain', { direction: 'steady', weeklyFraction: -0.02 })).toBe(
    'Holding steady',
  );
});
