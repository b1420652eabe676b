import { fireEvent, screen } from '@testing-library/react-native';
import { saveCustomTargets } from '@/services/profile';
import { answerDialog, getControl, launchApp, openTab, press, resumeApp } from '@test/support/app';
import { addWeights, createStableWeightContext } from '@test/support/progressFixtures';
import { createOnboardedContext, failStatements } from '@test/support/serviceContext';
import { addWorkout } from '@test/support/trainingFixtures';

const ACCEPT_LABEL = 'Use measured maintenance';
const WEEKLY_WEIGHTS = {
  '2026-12-10': [83, 90],
  '2026-12-18': [82, 89],
  '2026-12-25': [81.5, 88],
  '2026-12-31': [81, 87],
  '2027-01-07': [80.5, 86],
};

async function openProgress(context) {
  await launchApp(context);
  await openTab('Progress');
}

async function createWeeklyContext(answers) {
  const context = await createOnboardedContext({ answers });
  await addWeights(context, WEEKLY_WEIGHTS);
  return context;
}

describe('charts', () => {
  test('weekly weigh-ins get a line of weekly averages and their changes', async () => {
    await openProgress(await createWeeklyContext());

    expect(screen.getAllByText(/Weekly average$/)).toHaveLength(2);
    expect(screen.getByText('4 – 10 Jan')).toBeOnTheScreen();
    expect(screen.getAllByText('−0.5 kg')).toHaveLength(4);
  });

  test('a week’s change is the difference between the averages as they are shown', async () => {
    const context = await createOnboardedContext();
    await addWeights(context, { '2026-12-31': [80.44, 87], '2027-01-07': [80.16, 86] });

    await openProgress(context);

    // 80.4 kg, 80.2 kg and the onboarding weight of 80.0 kg.
    expect(screen.getAllByText('−0.2 kg')).toHaveLength(2);
  });

  test('a longer range includes older readings', async () => {
    await openProgress(await createWeeklyContext());

    await press('12 weeks');

    expect(screen.getByLabelText(/^Weight chart, 6 readings: from 83.0 kg/)).toBeOnTheScreen();
  });

  test('an established user starts at 12 weeks', async () => {
    const context = await createOnboardedContext();
    context.clock.setLocalTime('2027-04-01T08:00');

    await openProgress(context);

    expect(getControl('12 weeks')).toBeChecked();
  });

  test('earlier weekly averages are shown on request', async () => {
    await openProgress(await createWeeklyContext());

    await press('Show earlier weeks');

    expect(screen.getByText('14 – 20 Dec 2026')).toBeOnTheScreen();
  });

  test('edge case, Units: charts and their inspection use pounds and inches', async () => {
    await openProgress(await createWeeklyContext({ units: 'imperial' }));

    fireEvent(screen.getByLabelText(/^Weight chart/), 'responderGrant', {
      nativeEvent: { locationX: 0 },
    });

    expect(screen.getByText('Logged 180.8 lb')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Waist chart.* to 33.9 in on 7 Jan/)).toBeOnTheScreen();
  });

  test('edge case, Daylight saving: the trend on 30 March at 00:30 in Berlin is 81.0 kg', async () => {
    const context = await createOnboardedContext({
      localTime: '2026-03-30T00:30',
      zone: 'Europe/Berlin',
      answers: { weightKg: 82 },
    });
    await addWeights(context, { '2026-03-23': 90, '2026-03-24': 80, '2026-03-29': 81 });

    await launchApp(context);

    expect(screen.getByText('Weight trend')).toBeOnTheScreen();
    expect(screen.getByText('81.0 kg')).toBeOnTheScreen();
  });

  test('without measurements, the empty state logs the first', async () => {
    await openProgress();
    await press('Today, 80.0 kg');
    await press('Delete measurement');

    await press('Log your weight');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('');
  });

  test('a failed read recovers through Retry', async () => {
    const { context } = await launchApp();
    const restoreStatements = failStatements(context, /FROM measurements WHERE date BETWEEN/);
    await openTab('Progress');
    restoreStatements();

    await press('Retry');

    expect(screen.getByLabelText(/^Weight chart/)).toBeOnTheScreen();
  });
});

describe('recomposition summary', () => {
  test('shows the three changes and their classification', async () => {
    const context = await createWeeklyContext();
    await addWorkout(context, { date: '2026-12-19', sets: [['Squat', 100, 5]] });
    await addWorkout(context, { date: '2027-01-12', sets: [['Squat', 109, 5]] });

    await openProgress(context);

    expect(screen.getByText('Leaner and stronger')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight: −2.0 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waist: −3.0 cm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Strength: +9%')).toBeOnTheScreen();
  });

  test('names a steady change and the missing data', async () => {
    const context = await createOnboardedContext();
    await addWeights(context, { '2026-12-20': 80.4 });

    await openProgress(context);

    expect(screen.getByLabelText('Weight steady: −0.4 kg')).toBeOnTheScreen();
    expect(screen.getByText(/^Waist needs a recent reading.* Strength needs/)).toBeOnTheScreen();
  });
});

describe('measured maintenance', () => {
  test('a new user sees what is still needed', async () => {
    await openProgress();

    expect(screen.getByText('14 more full days of food within 28 days')).toBeOnTheScreen();
    expect(screen.getByText('3 more weigh-ins within 28 days')).toBeOnTheScreen();
  });

  test('shows the estimate, its margin and its basis', async () => {
    await openProgress(await createStableWeightContext({ intakeKcal: 2600 }));

    expect(screen.getByText('2,600')).toBeOnTheScreen();
    expect(screen.getByText(/^± \d+ kcal$/)).toBeOnTheScreen();
    expect(
      screen.getByText(/^From 56 logged days and 57 weigh-ins. The formula says 2,760./),
    ).toBeOnTheScreen();
  });

  test('a custom target is said to take priority', async () => {
    const context = await createStableWeightContext({ intakeKcal: 2600 });
    await saveCustomTargets(context, { customKcal: 2300, customProteinG: null });

    await openProgress(context);

    expect(screen.getByText(/Your own target of 2,300 kcal still applies/)).toBeOnTheScreen();
  });

  test('the newest review offers it, and accepting changes the target on Today', async () => {
    await launchApp(await createStableWeightContext({ intakeKcal: 2600 }));
    await resumeApp('2027-01-18T08:00');
    await press(/review/i);

    await press(ACCEPT_LABEL);
    expect(screen.queryByText('Measured maintenance')).not.toBeOnTheScreen();

    await press('Back');
    expect(screen.getByLabelText(/^Calories: 0 of 2,080/)).toBeOnTheScreen();
  });

  test('switching back restores the formula and names the next allowed date', async () => {
    await openProgress(await createStableWeightContext({ intakeKcal: 2600 }));
    await press(ACCEPT_LABEL);

    await press('Switch back to the formula');
    await answerDialog('Switch back');

    expect(screen.getByText(/^Back to the formula. Your target becomes 2,210/)).toBeOnTheScreen();
    expect(screen.getByText(/You can update it on Thu 21 Jan/)).toBeOnTheScreen();
    expect(screen.queryByText(ACCEPT_LABEL)).not.toBeOnTheScreen();
  });
});
