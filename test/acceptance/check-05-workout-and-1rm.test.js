import { screen } from '@testing-library/react-native';
import { launchApp, openTab, press } from '@test/support/app';
import { addExercise, enterSet } from '@test/support/trainingActions';

test('a finished squat of 100 kg × 5 shows an estimated 1RM of 116.7 kg', async () => {
  await launchApp();
  await openTab('Training');
  await press('New workout');
  await addExercise('Squat');
  await enterSet('Squat set 1', '100', '5');
  await press('Finish');

  await press(/^Squat/);

  expect(screen.getByText('116.7 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Est. 1RM: 116.7 kg on Thursday 14 January 2027')).toBeOnTheScreen();
});
