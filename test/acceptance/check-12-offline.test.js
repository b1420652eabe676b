import { screen } from '@testing-library/react-native';
import { enterText, launchApp, openTab, press } from '@test/support/app';
import { fillNewFood } from '@test/support/foodActions';
import { createSampleContext } from '@test/support/sampleContext';
import { addExercise, enterSet } from '@test/support/trainingActions';
import { readStoredWorkouts } from '@test/support/trainingFixtures';

const NETWORK_GLOBAL_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

test('every tab works without a network, and makes no request', async () => {
  const sendRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  for (const name of NETWORK_GLOBAL_NAMES) {
    Object.defineProperty(globalThis, name, { value: sendRequest });
  }
  const { context } = await launchApp(await createSampleContext('1-week'));

  await press('Log weight');
  await enterText('Weight', '83.1');
  await press('Save');
  expect(screen.queryByTestId('modal')).toBeNull();

  await openTab('Food');
  await press('Add to lunch');
  await fillNewFood({ Name: 'Lentil soup', Calories: '320' });
  await press('Continue');
  await press('Add to lunch');
  await press(/^Done/);
  expect(screen.getByLabelText(/^Lentil soup,/)).toBeOnTheScreen();

  await openTab('Training');
  await press('New workout');
  await addExercise('Zercher squat', /^Create/);
  await enterSet('Zercher squat set 1', '60', '5');
  await press('Finish');
  await press('Done');
  expect((await readStoredWorkouts(context)).at(-1).sets).toEqual([['Zercher squat', 60, 5, true]]);

  await openTab('Progress');
  expect(screen.getAllByText(/83\.1/)).not.toHaveLength(0);

  await openTab('More');
  await press('Export backup');
  await press('Save to folder');
  expect(context.files.savedFiles).toHaveLength(1);

  expect(screen.queryAllByText(/couldn’t|didn’t/, { includeHiddenElements: true })).toEqual([]);
  expect(sendRequest).not.toHaveBeenCalled();
});
