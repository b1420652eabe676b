import { screen } from '@testing-library/react-native';
import { launchApp, press } from '@test/support/app';
import { answerOnboarding } from '@test/support/onboarding';
import { createEmptyContext } from '@test/support/serviceContext';

test('a man of 30, 180 cm and 80 kg at activity 3 who wants to lose fat gets 2,210 kcal and 176 g', async () => {
  await launchApp(await createEmptyContext());

  await answerOnboarding();
  await press('Start');

  expect(screen.getByLabelText(/^Calories: 0 of 2,210 kcal/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Protein: 0 of 176 g/)).toBeOnTheScreen();
});
