// Four weeks of ordinary use through the screens, with the app left running between days.
import { screen } from '@testing-library/react-native';
import { listDates } from '@/domain/dates';
import {
  answerDialog,
  enterText,
  getDialog,
  launchApp,
  openTab,
  press,
  resumeApp,
} from '@test/support/app';
import { fillNewFood, openPicker } from '@test/support/foodActions';
import { createSampleContext } from '@test/support/sampleContext';
import { createOnboardedContext, readAllTables } from '@test/support/serviceContext';
import { addExercise, enterSet } from '@test/support/trainingActions';

// From a Tuesday through the fourth Monday after it.
const DATES = listDates('2027-01-19', '2027-02-15');
const MONDAYS = ['2027-01-25', '2027-02-01', '2027-02-08', '2027-02-15'];

async function logWeight(text) {
  await press('Log weight');
  await enterText('Weight', text);
  await press('Save');
}

async function readWeeklyReview() {
  await press(/^Your weekly review is ready/);
  await press('Back');
}

async function finishWorkout() {
  await press('Finish');
  if (getDialog()) {
    await answerDialog('Log them');
  }
  await press('Done');
}

test('a beginner with imperial units and weekly weigh-ins sees a month of progress', async () => {
  const answers = { units: 'imperial', weightKg: 90.718474 };
  const { context } = await launchApp(
    await createOnboardedContext({ localTime: '2027-01-18T12:30', answers }),
  );
  await openPicker();
  await fillNewFood({ Name: 'Meal prep', Calories: '2,200', Protein: '150' });
  await press('Continue');
  await press('Add to lunch');
  await press(/^Done/);
  await openTab('Training');
  await press('New workout');
  await addExercise('Squat');
  await enterSet('Squat set 1', '95', '8');
  await finishWorkout();

  for (const date of DATES) {
    await resumeApp(`${date}T12:30`);
    await openTab('Food');
    await press(/^Same as yesterday for lunch/);
    const weekNumber = MONDAYS.indexOf(date) + 1;
    if (weekNumber > 0) {
      await openTab('Today');
      await readWeeklyReview();
      await logWeight(String(200 - 1.5 * weekNumber));
    }
  }
  await openTab('Progress');

  expect(
    screen.getByLabelText(/^Weight chart, 4 readings: from 198.5 lb .* to 194.0 lb/),
  ).toBeOnTheScreen();
  const { weeklyReviews, targetHistory } = await readAllTables(context);
  expect(weeklyReviews).toMatchObject(Array(4).fill({ daysLogged: 7, avgKcal: 2200 }));
  expect(targetHistory.map((row) => row.effectiveDate)).toEqual(['2027-01-18', '2027-02-08']);
});

test('a lifter with five years of history logs a month with decimal commas', async () => {
  const { context } = await launchApp(
    await createSampleContext('5-years', { localTime: '2027-01-18T12:30' }),
  );

  for (const date of DATES) {
    await resumeApp(`${date}T12:30`);
    await logWeight('78,4');
    if (MONDAYS.includes(date)) {
      await readWeeklyReview();
      await press('Start workout');
      await press(/^Repeat Upper A/);
      await enterSet('Bench press set 1', '83,5', '5');
      await finishWorkout();
    }
  }

  expect(screen.getByText('78.4 kg')).toBeOnTheScreen();
  const { workoutSets } = await readAllTables(context);
  expect(workoutSets.filter((set) => set.weightKg === 83.5)).toHaveLength(4);
});
