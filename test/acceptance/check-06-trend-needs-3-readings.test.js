import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { enterText, launchApp, openTab, pickDate, press } from '@test/support/app';

async function logWeight(text, date) {
  await press('Log weight');
  await enterText('Weight', text);
  await pickDate(/^Date:/, date);
  await press('Save');
}

// Only a line's path has rounded joins.
function listDrawnLines() {
  const paths = screen.getByLabelText(/^Weight chart/).findAllByType(Path);
  return paths.filter((path) => path.props.strokeLinejoin === 'round');
}

test('the trend line appears with the third weight', async () => {
  // Onboarding stored the first weight, 80 kg.
  await launchApp();
  await logWeight('81', '2027-01-13');

  await openTab('Progress');

  expect(screen.getByText('Log more to see a trend')).toBeOnTheScreen();
  expect(screen.getByText(/1 more reading within 7 days/)).toBeOnTheScreen();
  expect(listDrawnLines()).toHaveLength(0);

  await logWeight('80.5', '2027-01-12');

  expect(screen.queryByText('Log more to see a trend')).not.toBeOnTheScreen();
  expect(screen.getByText('Weight trend')).toBeOnTheScreen();
  expect(screen.getAllByText('80.5')[0]).toBeOnTheScreen();
  expect(listDrawnLines()).toHaveLength(1);
});
