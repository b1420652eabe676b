import { screen } from '@testing-library/react-native';
import { enterText, getControl, launchApp, pickDate, press } from '@test/support/app';
import { createOnboardedContext, readAllTables } from '@test/support/serviceContext';

const ANSWERS_FOR_2000_KCAL = { weightKg: 69, activity: 1, goal: 'maintain' };

async function planThousandOverTwoDays() {
  const app = await launchApp(await createOnboardedContext({ answers: ANSWERS_FOR_2000_KCAL }));
  await press(/^Flex occasions/);
  await press('Plan an occasion');
  await enterText('Name', 'Wedding');
  await pickDate(/^Date:/, '2027-01-18');
  await enterText('Extra calories', '1000');
  await press('2 days');
  return app;
}

test('check 7: 1,000 kcal over 2 days is blocked, with a cap of 600', async () => {
  const { context } = await planThousandOverTwoDays();

  await press('Save occasion');

  expect(screen.getByText(/^Sat 16 Jan can give up 300 kcal at most/)).toBeOnTheScreen();
  expect(getControl('Use 600 kcal')).toBeOnTheScreen();
  expect(getControl('Save occasion')).toBeDisabled();
  expect((await readAllTables(context)).flexEvents).toEqual([]);
});

test('check 7: over 4 days it saves, with −250 kcal a day and 3,000 on the event day', async () => {
  await planThousandOverTwoDays();

  await press('Spread over 4 days');
  await press('Save occasion');
  await press('Back');

  for (const day of ['Thursday 14', 'Friday 15', 'Saturday 16', 'Sunday 17']) {
    await press(`${day} January 2027, saving for Flex`);
    expect(screen.getByLabelText(/^Calories: 0 of 1,750 kcal/)).toBeOnTheScreen();
    expect(getControl('−250 kcal for Wedding on Monday')).toBeOnTheScreen();
  }
  await pickDate(/^Change date/, '2027-01-18');
  expect(screen.getByLabelText(/^Calories: 0 of 3,000 kcal/)).toBeOnTheScreen();
  expect(getControl('+1,000 kcal for Wedding')).toBeOnTheScreen();
});
