import { screen } from '@testing-library/react-native';
import { launchApp, openTab, press } from '@test/support/app';
import { insertMeals } from '@test/support/logRows';
import { createOnboardedContext } from '@test/support/serviceContext';

test('check 9: the review of a week with 2 logged days says "Not enough data"', async () => {
  const context = await createOnboardedContext({ localTime: '2027-01-04T09:00' });
  await insertMeals(context, ['2027-01-05', '2027-01-06'], { proteinG: 20 });
  context.clock.setLocalTime('2027-01-11T07:00');
  await launchApp(context);

  await openTab('More');
  await press('Weekly reviews');
  await press(/^4 – 10 Jan/);

  expect(screen.getByRole('heading', { name: 'Not enough data' })).toBeOnTheScreen();
  expect(screen.queryByText('Put protein first')).toBeNull();
});
