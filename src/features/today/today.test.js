import { screen } from '@testing-library/react-native';
import { advanceTime, getControl, launchApp, pickDate, press, resumeApp } from '@test/support/app';
import { createOnboardedContext, failStatements } from '@test/support/serviceContext';

test('shows the full targets on a day with no entries', async () => {
  await launchApp();

  expect(screen.getByLabelText('Calories: 0 of 2,210 kcal, 2,210 left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Protein: 0 of 176 g, 176 left')).toBeOnTheScreen();
});

test('the date picker selects a day in another week', async () => {
  await launchApp();

  await pickDate(/^Change date/, '2026-10-06');

  expect(getControl('Tuesday 6 October 2026')).toBeChecked();
});

test('"Back to today" selects the current date', async () => {
  await launchApp();
  await press('Monday 11 January 2027');

  await press('Back to today');

  expect(getControl('Thursday 14 January 2027')).toBeChecked();
});

test('follows midnight in the foreground', async () => {
  const { context } = await launchApp();
  context.clock.setLocalTime('2027-01-15T00:00');

  await advanceTime(60_000);

  expect(getControl('Friday 15 January 2027')).toBeChecked();
});

test('a resume on a later day leaves a past selection', async () => {
  await launchApp();
  await press('Monday 11 January 2027');

  await resumeApp('2027-01-15T07:00');

  expect(getControl('Friday 15 January 2027')).toBeChecked();
});

test('a failed read recovers through Retry', async () => {
  const context = await createOnboardedContext();
  const restoreStatements = failStatements(context, /GROUP BY date ORDER BY date/);
  await launchApp(context);
  restoreStatements();

  await press('Retry');

  expect(screen.getByLabelText(/^Calories: 0 of 2,210/)).toBeOnTheScreen();
});
