import { screen } from '@testing-library/react-native';
import {
  answerDialog,
  enterText,
  getActiveView,
  getControl,
  getDialog,
  launchApp,
  openTab,
  press,
  pressSystemBack,
} from '@test/support/app';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
  WRITE_STATEMENT_PATTERN,
} from '@test/support/serviceContext';

async function openFromMore(name, answers) {
  const { context } = await launchApp(await createOnboardedContext({ answers }));
  await openTab('More');
  await press(name);
  return context;
}

describe('profile editor', () => {
  test('previews the targets of a new goal', async () => {
    await openFromMore('Profile and goal');

    await press(/^Maintain/);

    expect(screen.getByLabelText('New targets: 2,760 kcal and 144 g protein')).toBeOnTheScreen();
  });

  test('a saved goal changes the targets on Today', async () => {
    await openFromMore('Profile and goal');
    await press(/^Maintain/);

    await press('Save');
    await openTab('Today');

    expect(screen.getByLabelText(/^Calories: 0 of 2,760 kcal/)).toBeOnTheScreen();
  });

  test('an untouched imperial height keeps its stored centimetres', async () => {
    const context = await openFromMore('Profile and goal', { units: 'imperial', heightCm: 182.5 });
    await press(/^Very active/);

    await press('Save');

    expect((await readAllTables(context)).profile).toMatchObject([
      { activity: 4, heightCm: 182.5 },
    ]);
  });

  test('leaving with changes asks first', async () => {
    await openFromMore('Profile and goal');
    await press(/^Maintain/);

    await pressSystemBack();

    expect(getDialog().title).toBe('Discard your changes?');
  });

  test('discarded changes are not stored', async () => {
    await openFromMore('Profile and goal');
    await press(/^Maintain/);
    await press('Back');

    await answerDialog('Discard');

    expect(screen.getByText('2,210 kcal and 176 g protein')).toBeOnTheScreen();
  });

  test('a failed save keeps the input', async () => {
    const context = await openFromMore('Profile and goal');
    await enterText('Height', '175');
    failStatements(context, WRITE_STATEMENT_PATTERN);

    await press('Save');

    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('175');
  });
});

describe('target editor', () => {
  test('saves the user’s own calorie target', async () => {
    await openFromMore('Daily targets');
    await enterText('Calories', '1.900');

    await press('Save');

    expect(screen.getByText('1,900 kcal and 176 g protein')).toBeOnTheScreen();
  });

  test('rejects a target below 1,200 kcal beside its field', async () => {
    await openFromMore('Daily targets');
    await enterText('Calories', '1100');

    await press('Save');

    expect(screen.getByText('Enter a whole number from 1,200 to 6,000 kcal.')).toBeOnTheScreen();
  });

  test('returns to the calculated targets', async () => {
    await openFromMore('Daily targets');
    await enterText('Protein', '150');
    await press('Save');
    await press('Daily targets');

    await press('Use calculated targets');
    await press('Save');

    expect(screen.getByText('2,210 kcal and 176 g protein')).toBeOnTheScreen();
  });

  test('offers protein from the weight at BMI 30', async () => {
    await openFromMore('Daily targets', { heightCm: 165, weightKg: 150 });

    await press('Use 180 g protein');

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('180');
  });
});

test('switching to imperial shows the height in feet and inches', async () => {
  await openFromMore('Imperial', { heightCm: 182.5 });

  expect(getControl('Imperial')).toBeChecked();
  expect(screen.getByText('Lose fat · 6 ft 0 in')).toBeOnTheScreen();
});

test('the privacy statement covers the iPhone’s own backups', async () => {
  await openFromMore('Privacy');

  expect(screen.getByText(/part of your iCloud or computer backup/)).toBeOnTheScreen();
});

test('a font’s licence opens from the list', async () => {
  await openFromMore('Licences');

  await press('Inter');

  expect(getActiveView().getAllByText(/SIL Open Font License/)[0]).toBeOnTheScreen();
});
