import { searchExercises, suggestExercises } from './exerciseSearch';

const EXERCISES = ['Front squat', 'Pull-up', 'Squat', 'Überzüge'].map((name) => ({ name }));

const listNames = (exercises) => exercises.map(({ name }) => name);

test.each([
  ['', ['Front squat', 'Pull-up', 'Squat', 'Überzüge']],
  ['squ', ['Squat', 'Front squat']],
  ['squat front', ['Front squat']],
  ['pullup', ['Pull-up']],
  ['UBERZ', ['Überzüge']],
  ['%', []],
])('searching for "%s" finds %j', (searchText, expectedNames) => {
  expect(listNames(searchExercises(EXERCISES, searchText))).toEqual(expectedNames);
});

test('suggestions leave out the user’s own exercises', () => {
  const suggestions = suggestExercises([{ name: 'DEADLIFT' }], 'deadlift');

  expect(listNames(suggestions)).toEqual([
    'Romanian deadlift',
    'Sumo deadlift',
    'Trap bar deadlift',
  ]);
});
