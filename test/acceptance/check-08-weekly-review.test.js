import { screen } from '@testing-library/react-native';
import { listDates } from '@/domain/dates';
import { launchApp, press } from '@test/support/app';
import { insertMeals } from '@test/support/logRows';
import { createOnboardedContext } from '@test/support/serviceContext';

test('check 8: on Monday, a week at 70% of its protein target is reviewed with protein first', async () => {
  const context = await createOnboardedContext({ localTime: '2027-01-04T09:00' });
  await insertMeals(context, listDates('2027-01-04', '2027-01-08'), { proteinG: 0.7 * 176 });
  context.clock.setLocalTime('2027-01-11T07:00');

  await launchApp(context);
  await press('Your weekly review is ready, 4 – 10 Jan');

  const [, , firstLine, secondLine] = screen.getAllByRole('heading');
  expect(firstLine).toHaveTextContent('Put protein first');
  expect(secondLine).toHaveTextContent('Make time to train');
  expect(screen.getByText(/^You averaged 123 g of your 176 g/)).toBeOnTheScreen();
});
