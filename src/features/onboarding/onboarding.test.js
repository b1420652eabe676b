import { screen } from '@testing-library/react-native';
import { enterText, getControl, launchApp, openFromMore, pickDate, press } from '@test/support/app';
import { answerOnboarding, openBodyStep } from '@test/support/onboarding';
import {
  createEmptyContext,
  failStatements,
  readAllTables,
  WRITE_STATEMENT_PATTERN,
} from '@test/support/serviceContext';

async function launchFreshInstall(clockOptions) {
  const { context } = await launchApp(await createEmptyContext(clockOptions));
  return context;
}

test('the first screen is the disclaimer', async () => {
  await launchFreshInstall();

  expect(screen.getByText('Leeway is not medical advice')).toBeOnTheScreen();
});

test('the plan shows each step of its calculation', async () => {
  await launchFreshInstall();

  await answerOnboarding();

  for (const figure of ['1,780 kcal', '2,759 kcal', '2,210 kcal']) {
    expect(screen.getByText(figure)).toBeOnTheScreen();
  }
});

test('missing answers are each named beside their field', async () => {
  await launchFreshInstall();
  await openBodyStep();

  await press('Continue');

  expect(screen.getByText('Choose one to continue.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your date of birth.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number from 120 to 230 cm.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number from 30 to 300 kg.')).toBeOnTheScreen();
});

test('an error clears as soon as its field is corrected', async () => {
  await launchFreshInstall();
  await openBodyStep();
  await press('Continue');

  await enterText('Weight', '80');

  expect(screen.queryByText('Enter a number from 30 to 300 kg.')).toBeNull();
});

test('imperial answers are stored in metric, unrounded', async () => {
  const context = await launchFreshInstall();
  await openBodyStep(/^Imperial/);
  await press('Female');
  await pickDate(/^Date of birth/, '1996-06-01');
  await enterText('Height in feet', '5');
  await enterText('Height in inches', '6');
  await enterText('Weight', '233');
  await press('Continue');
  await press(/^Mostly sitting/);
  await press(/^Maintain/);
  await press('Continue');

  await press('Start');

  const { profile, measurements } = await readAllTables(context);
  expect(profile).toMatchObject([{ units: 'imperial', heightCm: 66 * 2.54 }]);
  expect(measurements).toMatchObject([{ weightKg: 233 * 0.45359237 }]);
});

test('edge case, Date picker: a birth date before 1970 is stored and shown as picked in New York', async () => {
  const context = await launchFreshInstall({ zone: 'America/New_York' });
  await answerOnboarding({ birthDate: '1960-01-01' });

  await press('Start');

  expect((await readAllTables(context)).profile).toMatchObject([{ birthDate: '1960-01-01' }]);
  await openFromMore('Profile and goal');
  expect(getControl('Date of birth: 1 January 1960')).toBeOnTheScreen();
});

test('an underweight user is told why there is no deficit', async () => {
  await launchFreshInstall();

  await answerOnboarding({ weightText: '58' });

  expect(screen.getByText(/Your BMI is under 18.5/)).toBeOnTheScreen();
});

test('a user under 18 is pointed to a doctor', async () => {
  await launchFreshInstall();

  await answerOnboarding({ birthDate: '2010-06-01' });

  expect(screen.getByText(/Talk to a doctor/)).toBeOnTheScreen();
});

test('a failed save shows an error and keeps the plan', async () => {
  const context = await launchFreshInstall();
  await answerOnboarding();
  failStatements(context, WRITE_STATEMENT_PATTERN);

  await press('Start');

  expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
  expect(getControl('Start')).toBeEnabled();
});
