import { screen } from '@testing-library/react-native';
import { createFlexEvent } from '@/services/flexEvents';
import { saveCustomTargets } from '@/services/profile';
import {
  advanceTime,
  answerDialog,
  delayWrites,
  enterText,
  getControl,
  getDialog,
  launchApp,
  openTab,
  pickDate,
  press,
  resumeApp,
} from '@test/support/app';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
} from '@test/support/serviceContext';

// Reduces today, Thursday 14 January, through Sunday.
const DINNER = { name: 'Dinner', date: '2027-01-18', extraKcal: 1200, spreadDays: 4 };

async function readEvents(context) {
  return (await readAllTables(context)).flexEvents;
}

async function createContextWithDinner() {
  const context = await createOnboardedContext();
  await createFlexEvent(context, { input: DINNER });
  return context;
}

function setCalorieTarget(context, customKcal) {
  return saveCustomTargets(context, { customKcal, customProteinG: null });
}

async function openNewEvent(context) {
  const app = await launchApp(context);
  await press(/^Flex occasions/);
  await press('Plan an occasion');
  return app;
}

async function openDinner(context) {
  await launchApp(context);
  await press(/^Flex occasions/);
  await press(/^Dinner, Mon 18 Jan/);
}

describe('planning', () => {
  test('the planner opens from More and explains Flex on first use', async () => {
    await launchApp();

    await openTab('More');
    await press('Flex planner');

    expect(screen.getByRole('heading', { name: 'Make room for it' })).toBeOnTheScreen();
  });

  test('the preview follows the amount as it is typed', async () => {
    await openNewEvent();

    await enterText('Extra calories', '1,000');

    expect(
      screen.getByLabelText(
        'Daily targets in kcal: Monday 2,210, Tuesday 1,960, Wednesday 1,960, Thursday 1,960, Friday 1,960, Saturday 3,210',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(
        '250 kcal less on 4 days makes room for 1,000 on Saturday. You could go up to 1,326.',
      ),
    ).toBeOnTheScreen();
  });

  test('one tap applies the largest amount that fits', async () => {
    await openNewEvent();
    await enterText('Extra calories', '1500');

    await press('Use 1,326 kcal');
    await press('Save occasion');

    expect(getControl(/^Occasion, Sat 23 Jan, \+1,326 kcal/)).toBeOnTheScreen();
  });

  test('a date that is too near offers fewer days', async () => {
    await openNewEvent();
    await enterText('Extra calories', '500');
    await pickDate(/^Date:/, '2027-01-16');

    await press('Spread over 2 days');

    expect(screen.getByText('Fits your plan')).toBeOnTheScreen();
  });

  test('at 1,200 kcal the form says why there is no room', async () => {
    const context = await createOnboardedContext();
    await setCalorieTarget(context, 1200);

    await openNewEvent(context);

    expect(screen.getByText(/has no room. Its target is already 1,200 kcal/)).toBeOnTheScreen();
  });

  test('an invalid amount shows an error and writes nothing', async () => {
    const { context } = await openNewEvent();
    await enterText('Extra calories', '1e3');

    await press('Save occasion');

    expect(screen.getByText(/^Enter a whole number from 1/)).toBeOnTheScreen();
    expect(await readEvents(context)).toEqual([]);
  });

  test('a failed write keeps the input', async () => {
    const { context } = await openNewEvent();
    await enterText('Extra calories', '800');
    failStatements(context, /INSERT INTO flexEvents/);

    await press('Save occasion');

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Extra calories')).toHaveDisplayValue('800');
  });

  test('leaving with unsaved input asks first', async () => {
    await openNewEvent();
    await press('2 days');

    await press('Back');

    expect(getDialog().title).toBe('Discard your changes?');
  });

  test('edge case, Double tap: pressing Save twice stores one event', async () => {
    const { context } = await openNewEvent();
    await enterText('Extra calories', '100');
    delayWrites(500);

    await press('Save occasion');
    await press('Save occasion');
    await advanceTime(1500);

    expect(await readEvents(context)).toHaveLength(1);
  });

  test('edge case, Double tap: a later repeat stores a second event', async () => {
    const { context } = await openNewEvent();
    await enterText('Extra calories', '100');
    delayWrites(500);
    await press('Save occasion');
    await press('Save occasion');
    await advanceTime(1500);

    await press('Plan an occasion');
    await enterText('Extra calories', '100');
    await press('Save occasion');
    await advanceTime(1500);

    expect(await readEvents(context)).toHaveLength(2);
  });
});

test('a failed read of the planner recovers through one Retry', async () => {
  const context = await createContextWithDinner();
  const restoreStatements = failStatements(context, /FROM flexEvents/);
  await launchApp(context);
  await press(/^Flex occasions/);
  restoreStatements();

  await press('Retry');

  expect(getControl(/^Dinner, Mon 18 Jan/)).toBeOnTheScreen();
});

describe('a planned event', () => {
  test('has a reason line that opens the planner', async () => {
    await launchApp(await createContextWithDinner());

    await press('−300 kcal for Dinner on Monday');

    expect(screen.getByText('300 kcal less on 4 days, 14 – 17 Jan')).toBeOnTheScreen();
  });

  test('can be edited, which changes the target on Today', async () => {
    await openDinner(await createContextWithDinner());

    await enterText('Extra calories', '400');
    await press('Save occasion');
    await press('Back');

    expect(screen.getByLabelText(/^Calories: 0 of 2,110 kcal/)).toBeOnTheScreen();
  });

  test('can only be renamed once its first reduction day has passed', async () => {
    const context = await createContextWithDinner();
    context.clock.setLocalTime('2027-01-15T09:00');
    await openDinner(context);
    expect(screen.queryByLabelText('Extra calories')).toBeNull();

    await enterText('Name', 'Wedding');
    await press('Save occasion');

    expect(getControl(/^Wedding, Mon 18 Jan, \+1,200 kcal/)).toBeOnTheScreen();
  });

  test('can be cancelled after a confirmation that says what is removed', async () => {
    await openDinner(await createContextWithDinner());

    await press('Cancel occasion');
    expect(getDialog().message).toMatch(/^This removes all its adjustments/);
    await answerDialog('Cancel occasion');

    expect(screen.getByText('Cancelled · 18 Jan')).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByLabelText(/^Calories: 0 of 2,210 kcal/)).toBeOnTheScreen();
  });

  test('is kept when the cancellation is declined', async () => {
    const context = await createContextWithDinner();
    await openDinner(context);

    await press('Cancel occasion');
    await answerDialog('Keep it');

    expect(await readEvents(context)).toMatchObject([{ status: 'planned' }]);
  });

  test('shrinks with a notice on Today when the target drops', async () => {
    const context = await createContextWithDinner();
    await setCalorieTarget(context, 1600);

    await launchApp(context);

    expect(getControl('−240 kcal for Dinner on Monday')).toBeOnTheScreen();
    expect(
      screen.getByText('Your target dropped, so Dinner now has 960 extra kcal instead of 1,200.'),
    ).toBeOnTheScreen();
  });

  test('moves to done after its date', async () => {
    const { context } = await launchApp(await createContextWithDinner());

    await resumeApp('2027-01-19T07:00');
    await press(/^Flex occasions/);

    expect(screen.getByText('Done · 18 Jan')).toBeOnTheScreen();
    expect(await readEvents(context)).toMatchObject([{ status: 'done' }]);
  });
});
