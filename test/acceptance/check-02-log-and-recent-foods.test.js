import { screen } from '@testing-library/react-native';
import { enterText, launchApp, openTab, press } from '@test/support/app';
import { fillNewFood, listRowLabels, openPicker } from '@test/support/foodActions';

test('two servings of a new food count on Today, and the food is first in Recent', async () => {
  await launchApp();
  await press('Log food');
  await press('Add to breakfast');

  await fillNewFood({ Name: 'Oats', Calories: '150', Protein: '5' });
  await press('Continue');
  await enterText('Number of servings', '2');
  await press('Add to breakfast');
  await press(/^Done/);

  await openTab('Today');
  expect(screen.getByLabelText(/^Calories: 300 of 2,210 kcal/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Protein: 10 of 176 g/)).toBeOnTheScreen();
  await openPicker();
  expect(listRowLabels()).toEqual(['Oats, 2 × 1 serving · 300 kcal · 10 g protein']);
});
