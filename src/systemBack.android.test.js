// Android's Back button on every screen and sheet.
import { screen } from '@testing-library/react-native';
import {
  answerDialog,
  enterText,
  getControl,
  getDialog,
  launchApp,
  openTab,
  press,
  pressSystemBack,
} from '@test/support/app';
import { OATS, seedEntry } from '@test/support/foodData';
import { answerOnboarding } from '@test/support/onboarding';
import {
  createEmptyContext,
  createOnboardedContext,
  readAllTables,
} from '@test/support/serviceContext';
import { addWorkout } from '@test/support/trainingFixtures';

const WORKOUT_ROW = /^Lower, Monday/;
const WORKOUT_EDITOR_PATH = [WORKOUT_ROW, 'Workout options', 'Edit workout'];
const EXERCISE_PATH = ['Exercises', /^Squat/];

let context;

beforeEach(async () => {
  context = await createOnboardedContext({ localTime: '2027-01-04T09:00' });
  context.clock.setLocalTime('2027-01-14T12:30');
  await seedEntry(context, OATS, { date: '2027-01-14', meal: 'breakfast' });
  await addWorkout(context, { date: '2027-01-11', name: 'Lower', sets: [['Squat', 100, 5]] });
  await launchApp(context);
});

async function followPath(tabName, controlNames) {
  await openTab(tabName);
  for (const name of controlNames) {
    await press(name);
  }
}

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

test.each([
  ['the food picker', 'Food', ['Add to lunch']],
  ['a workout', 'Training', [WORKOUT_ROW]],
  ['a blank draft', 'Training', ['New workout']],
  ['the exercise picker', 'Training', [...WORKOUT_EDITOR_PATH, 'Add exercise']],
  ['the exercises', 'Training', ['Exercises']],
  ['an exercise', 'Training', EXERCISE_PATH],
  ['the measurements', 'Progress', ['All measurements']],
  ['the profile editor', 'More', [/^Profile and goal/]],
  ['the target editor', 'More', [/^Daily targets/]],
  ['the Flex planner', 'More', ['Flex planner']],
  ['the Flex editor', 'More', ['Flex planner', 'Plan an occasion']],
  ['the reviews', 'More', ['Weekly reviews']],
  ['a review', 'More', ['Weekly reviews', /^4 – 10 Jan/]],
  ['the saved foods', 'More', ['Saved foods']],
  ['the food editor', 'More', ['Saved foods', 'New food']],
  ['the backup export', 'More', ['Export backup']],
  ['the backup import', 'More', ['Import backup']],
  ['the history import', 'More', ['Import from another app']],
  ['the spreadsheet export', 'More', ['Export as spreadsheets']],
  ['the data deletion', 'More', ['Delete all data']],
  ['the privacy text', 'More', ['Privacy']],
  ['the disclaimer', 'More', ['Health disclaimer']],
  ['the licences', 'More', ['Licences']],
])('Back returns from %s to the previous screen', async (_, tabName, controlNames) => {
  await followPath(tabName, controlNames.slice(0, -1));
  const previousHeadings = listHeadings();
  await press(controlNames.at(-1));
  expect(listHeadings()).not.toEqual(previousHeadings);

  await pressSystemBack();

  expect(listHeadings()).toEqual(previousHeadings);
});

test.each([
  ['weight', 'Today', ['Log weight']],
  ['start workout', 'Today', ['Start workout']],
  ['entry', 'Food', [/^Oats,/]],
  ['copy', 'Food', ['Copy breakfast']],
  ['servings', 'Food', ['Add to lunch', /^Oats,/]],
  ['quick add', 'Food', ['Add to lunch', 'Quick add']],
  ['workout menu', 'Training', [WORKOUT_ROW, 'Workout options']],
  ['exercise card menu', 'Training', [...WORKOUT_EDITOR_PATH, 'Squat options']],
  ['set menu', 'Training', [...WORKOUT_EDITOR_PATH, 'Squat set 1 options']],
  ['exercise menu', 'Training', [...EXERCISE_PATH, 'Edit exercise']],
  ['rename', 'Training', [...EXERCISE_PATH, 'Edit exercise', 'Rename']],
  ['merge', 'Training', [...EXERCISE_PATH, 'Edit exercise', 'Merge into another']],
  ['licence', 'More', ['Licences', /^Inter/]],
])('Back closes the %s sheet and writes nothing', async (_, tabName, controlNames) => {
  await followPath(tabName, controlNames);
  expect(getControl('Close')).toBeOnTheScreen();
  const previousTables = await readAllTables(context);

  await pressSystemBack();

  expect(screen.queryByTestId('modal')).toBeNull();
  expect(await readAllTables(context)).toEqual(previousTables);
});

test.each([
  ['a new food', 'Food', ['Add to lunch', 'New'], 'Name'],
  ['the food editor', 'More', ['Saved foods', 'New food'], 'Name'],
  ['the Flex editor', 'More', ['Flex planner', 'Plan an occasion'], 'Name'],
  ['the target editor', 'More', [/^Daily targets/], 'Calories'],
  ['a completed workout', 'Training', WORKOUT_EDITOR_PATH, 'Workout name'],
  ['a draft', 'Training', ['New workout'], 'Workout name'],
])('Back asks before it leaves changes to %s', async (_, tabName, controlNames, label) => {
  await followPath(tabName, controlNames);
  await enterText(label, '1900');

  await pressSystemBack();
  await answerDialog('Keep editing');

  expect(getDialog()).toBeUndefined();
  expect(screen.getByLabelText(label)).toHaveDisplayValue('1900');
});

test('Back on another tab opens Today', async () => {
  await openTab('Progress');

  await pressSystemBack();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('Back in onboarding returns to the previous step with its answer', async () => {
  await launchApp(await createEmptyContext());
  await answerOnboarding();

  await pressSystemBack();

  expect(getControl(/^Lose fat,/)).toBeChecked();
});
