import { screen } from '@testing-library/react-native';
import { addDays, listDates } from '@/domain/dates';
import { generateReviews } from '@/services/reviews';
import {
  advanceTime,
  getControl,
  launchApp,
  openFromMore,
  openTab,
  pickDate,
  press,
  resumeApp,
  waitForIdle,
} from '@test/support/app';
import { chooseFile } from '@test/support/backupActions';
import { readFixtureText } from '@test/support/backups';
import { fillNewFood, openPicker } from '@test/support/foodActions';
import { insertLogRows, insertMeals, insertWorkouts } from '@test/support/logRows';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
} from '@test/support/serviceContext';
import { addExercise, enterSet } from '@test/support/trainingActions';

const BANNER = /^Your weekly review is ready/;
const MONDAY_MORNING = '2027-01-11T07:00';

/** Returns a context onboarded on Monday 4 January 2027, with its clock at `localTime`. */
async function createContext(localTime = MONDAY_MORNING) {
  const context = await createOnboardedContext({ localTime: '2027-01-04T09:00' });
  context.clock.setLocalTime(localTime);
  return context;
}

async function readStoredReviews(context) {
  return (await readAllTables(context)).weeklyReviews;
}

async function passTimeInForeground(context, localTime) {
  context.clock.setLocalTime(localTime);
  await advanceTime(60_000);
  await waitForIdle();
}

async function logSundayDinner() {
  await pickDate(/^Change date/, '2027-01-10');
  await openPicker('dinner');
  await fillNewFood({ Name: 'Roast', Calories: '900' });
  await press('Continue');
  await press('Add to dinner');
  await press(/^Done/);
  await openTab('Today');
}

describe('generation', () => {
  test.each([
    ['on resume', (context, localTime) => resumeApp(localTime)],
    ['in the foreground', passTimeInForeground],
  ])('edge case, Midnight: exactly one review is generated %s', async (_, passTime) => {
    const { context } = await launchApp(await createContext('2027-01-10T23:58'));
    expect(screen.queryByLabelText(BANNER)).toBeNull();

    await passTime(context, MONDAY_MORNING);
    await resumeApp();

    expect(getControl(BANNER)).toBeOnTheScreen();
    expect(await readStoredReviews(context)).toMatchObject([{ weekStart: '2027-01-04' }]);
  });

  test('a launch and a resume with nothing due start no transaction', async () => {
    const context = await createContext();
    await generateReviews(context, { currentDate: '2027-01-11' });
    const { statementLog } = context.connection;
    statementLog.length = 0;

    await launchApp(context);
    await resumeApp();

    expect(statementLog.filter(({ sql }) => sql.startsWith('BEGIN'))).toEqual([]);
  });

  test('a failed generation is retried on resume', async () => {
    const context = await createContext();
    const restoreStatements = failStatements(context, /INSERT INTO weeklyReviews/);
    await launchApp(context);
    expect(screen.queryByLabelText(BANNER)).toBeNull();
    restoreStatements();

    await resumeApp();

    expect(getControl(BANNER)).toBeOnTheScreen();
  });

  test('a backup import generates the review that its data is missing', async () => {
    const context = await createContext('2027-01-14T09:00');
    await launchApp(context);
    await openFromMore('Import backup');
    await chooseFile(context, { name: 'backup.json', content: readFixtureText() });

    await press('Replace my data');

    const weekStarts = (await readStoredReviews(context)).map((review) => review.weekStart);
    expect(weekStarts.sort()).toEqual(['2026-12-28', '2027-01-04']);
  });

  test('logging Sunday’s dinner on the Monday of onboarding creates the review', async () => {
    await launchApp(await createOnboardedContext({ localTime: MONDAY_MORNING }));
    expect(screen.queryByLabelText(BANNER)).toBeNull();

    await logSundayDinner();

    expect(getControl('Your weekly review is ready, 4 – 10 Jan')).toBeOnTheScreen();
  });
});

describe('a review', () => {
  test('shows the averages, adherence and each day against its target', async () => {
    const context = await createContext();
    await insertMeals(context, listDates('2027-01-04', '2027-01-06'), { kcal: 2200 });
    await insertMeals(context, ['2027-01-08'], { kcal: 2600, proteinG: 150 });
    await insertWorkouts(context, ['2027-01-04', '2027-01-07']);
    await launchApp(context);

    await press(BANNER);

    expect(screen.getByRole('heading', { name: 'Stay consistent' })).toBeOnTheScreen();
    expect(screen.getByText('2,300')).toBeOnTheScreen();
    expect(screen.getAllByText('3 of 4 days on target')).toHaveLength(2);
    expect(
      screen.getByLabelText(/Thursday: not logged. Friday: 2,600 of 2,210 kcal/),
    ).toBeOnTheScreen();
  });

  test('is announced only until it is opened, also after a relaunch', async () => {
    const { context } = await launchApp(await createContext());

    await press(BANNER);
    await press('Back');

    expect(screen.queryByLabelText(BANNER)).toBeNull();
    await launchApp(context);
    expect(screen.queryByLabelText(BANNER)).toBeNull();
  });

  test('that was already opened follows Sunday’s dinner logged on Monday', async () => {
    const context = await createContext();
    await insertMeals(context, ['2027-01-08', '2027-01-09'], { kcal: 2100 });
    await launchApp(context);
    await press(BANNER);
    await press('Back');

    await logSundayDinner();
    await openFromMore('Weekly reviews');
    await press('4 – 10 Jan, 1,700 kcal · 0 workouts');

    expect(screen.getByText('1,700')).toBeOnTheScreen();
  });

  test('edge case, Midnight: a workout from Sunday 23:50 to Monday 00:10 counts in it', async () => {
    const { context } = await launchApp(await createContext('2027-01-10T23:50'));
    await openTab('Training');
    await press('New workout');
    await addExercise('Squat');
    await enterSet('Squat set 1', '100', '5');
    await passTimeInForeground(context, '2027-01-11T00:10');
    await press('Finish');

    await launchApp(context);
    await press(BANNER);

    expect(screen.getByText('Workout')).toBeOnTheScreen();
    expect(await readStoredReviews(context)).toMatchObject([{ workouts: 1 }]);
  });

  test('edge case, Units: an old review uses lb and in after a switch to imperial', async () => {
    const context = await createContext('2027-02-01T09:00');
    const dates = ['2027-01-11', '2027-01-13', '2027-01-15'];
    await insertLogRows(context, 'measurements', [
      ...dates.map((date) => ({ date, weightKg: 81, waistCm: 88.9 })),
      ...dates.map((date) => ({ date: addDays(date, 7), weightKg: 80, waistCm: 86.36 })),
    ]);
    await launchApp(context);
    await openTab('More');
    await press(/^Imperial/);

    await press('Weekly reviews');
    await press('18 – 24 Jan, Not enough data, −2.2 lb');

    expect(screen.getByText('−2.2 lb')).toBeOnTheScreen();
    expect(screen.getByText('176.4 lb')).toBeOnTheScreen();
    expect(screen.getByText('−1.0 in vs the week before')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('says when the first review arrives, and leads to Food', async () => {
    await launchApp();
    await openFromMore('Weekly reviews');
    expect(screen.getByText(/^Your first arrives on Monday 18 Jan/)).toBeOnTheScreen();

    await press('Log food');

    expect(getControl('Add to breakfast')).toBeOnTheScreen();
  });

  test('collapses a run of empty weeks into one row', async () => {
    await launchApp(await createContext('2027-02-10T09:00'));

    await openFromMore('Weekly reviews');

    expect(getControl(/^1 – 7 Feb/)).toBeOnTheScreen();
    expect(screen.getByText('3 weeks without entries')).toBeOnTheScreen();
    expect(screen.getByText('11 – 31 Jan')).toBeOnTheScreen();
    expect(getControl(/^4 – 10 Jan/)).toBeOnTheScreen();
  });
});

describe('edge case, History: after a switch from "lose" to "maintain" on Monday', () => {
  beforeEach(async () => {
    const context = await createContext();
    await insertMeals(context, listDates('2027-01-04', '2027-01-10'), { kcal: 2210 });
    await launchApp(context);
    await openFromMore('Profile and goal');
    await press(/^Maintain/);
    await press('Save');
    await openTab('Today');
  });

  test('Sunday keeps its target of 2,210 kcal', async () => {
    expect(screen.getByLabelText(/^Calories: 0 of 2,760 kcal/)).toBeOnTheScreen();

    await pickDate(/^Change date/, '2027-01-10');

    expect(screen.getByLabelText(/^Calories: 2,210 of 2,210 kcal/)).toBeOnTheScreen();
  });

  test('the review compares all seven days with 2,210 kcal', async () => {
    await press(BANNER);

    expect(
      screen.getByLabelText(/^Calories by day(\. \w+: 2,210 of 2,210 kcal){7}$/),
    ).toBeOnTheScreen();
  });
});
