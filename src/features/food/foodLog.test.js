import { act, fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/shared/components/Touchable';
import {
  advanceTime,
  delayWrites,
  enterText,
  getControl,
  launchApp,
  openTab,
  pickDate,
  press,
  resumeApp,
  waitForIdle,
} from '@test/support/app';
import { listRowLabels, openPicker, swipeEntry } from '@test/support/foodActions';
import { APPLE, OATS, seedEntry } from '@test/support/foodData';
import { createSampleContext } from '@test/support/sampleContext';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
  WRITE_STATEMENT_PATTERN,
} from '@test/support/serviceContext';

const TODAY = '2027-01-14';
const YESTERDAY = '2027-01-13';

let context;
beforeEach(async () => {
  context = await createOnboardedContext();
});

async function launchFoodTab() {
  await launchApp(context);
  await openTab('Food');
}

async function readEntries(date = TODAY) {
  const { foodEntries } = await readAllTables(context);
  return foodEntries.filter((entry) => entry.date === date);
}

async function seedUsualLunch() {
  await seedEntry(context, OATS, { date: '2027-01-12', meal: 'lunch', servings: 2 });
  await seedEntry(context, OATS, { date: YESTERDAY, meal: 'lunch', servings: 2 });
}

describe('taps from launch', () => {
  test('a usual food takes 1', async () => {
    await seedUsualLunch();
    await launchApp(context);

    await press('Add Oats to lunch, 2 × 40 g');

    expect(await readEntries()).toMatchObject([{ name: 'Oats', meal: 'lunch', servings: 2 }]);
    expect(screen.getByLabelText(/^Calories: 300 of/)).toBeOnTheScreen();
  });

  test('yesterday’s meal takes 2', async () => {
    await seedEntry(context, OATS, { date: YESTERDAY, servings: 2 });
    await seedEntry(context, APPLE, { date: YESTERDAY });
    await launchApp(context);

    await press('Log food');
    await press('Same as yesterday for breakfast, 2 foods · 395 kcal');

    expect(listRowLabels()).toEqual([
      'Oats, 2 × 40 g · 300 kcal · 10 g protein',
      'Apple, 1 medium · 95 kcal',
    ]);
    expect(screen.queryByText('Same as yesterday')).toBeNull();
  });

  test('any recent food takes 3', async () => {
    await seedEntry(context, APPLE, { date: '2026-11-02' });
    await launchApp(context);

    await press('Log food');
    await press('Add to dinner');
    await press('Add Apple');

    expect(await readEntries()).toMatchObject([{ name: 'Apple', meal: 'dinner' }]);
  });
});

describe('usual foods', () => {
  test('Undo removes the entry', async () => {
    await seedUsualLunch();
    await launchApp(context);
    await press(/^Add Oats to lunch/);

    await press('Undo');

    expect(await readEntries()).toEqual([]);
  });

  test('the rings count the food before its write finishes', async () => {
    await seedUsualLunch();
    await launchApp(context);
    delayWrites(500);

    await press(/^Add Oats to lunch/);

    expect(screen.getByLabelText(/^Calories: 300 of/)).toBeOnTheScreen();
  });

  test('a failed write takes the food out of the rings again', async () => {
    await seedUsualLunch();
    await launchApp(context);
    failStatements(context, WRITE_STATEMENT_PATTERN);

    await press(/^Add Oats to lunch/);

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Calories: 0 of/)).toBeOnTheScreen();
  });

  test('a double tap logs one entry, and a later tap a second', async () => {
    await seedUsualLunch();
    await launchApp(context);

    await press(/^Add Oats to lunch/);
    await press(/^Add Oats to lunch/);
    expect(await readEntries()).toHaveLength(1);

    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await press(/^Add Oats to lunch/);
    expect(await readEntries()).toHaveLength(2);
  });

  test('a tap logs to the selected date', async () => {
    await seedUsualLunch();
    await launchApp(context);
    await press(/^Friday 15 January/);

    await press(/^Add Oats to lunch/);

    expect(await readEntries('2027-01-15')).toHaveLength(1);
  });

  test('the row follows the hour', async () => {
    await seedUsualLunch();
    await launchApp(context);

    await resumeApp(`${TODAY}T19:00`);

    expect(screen.getByText(/^Your usual foods/)).toBeOnTheScreen();
  });

  test('a failed read can be repeated', async () => {
    await seedUsualLunch();
    const restoreStatements = failStatements(context, /scoredEntries/);
    await launchApp(context);
    restoreStatements();

    await press('Reload your usual foods');

    expect(getControl(/^Add Oats to lunch/)).toBeOnTheScreen();
  });
});

describe('the Food tab', () => {
  beforeEach(() => seedEntry(context, OATS, { servings: 2 }));

  test('shows totals for the day and for each meal', async () => {
    await seedEntry(context, OATS, { meal: 'dinner' });

    await launchFoodTab();

    for (const label of [
      'Calories eaten: 450 of 2,210 kcal',
      'Protein eaten: 15 of 176 g',
      'Carbs eaten: 81 g',
      'Fat eaten: 9 g',
      'Breakfast total: 300 kcal, 10 g protein, 54 g carbs, 6 g fat',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('tapping an entry changes its servings and meal', async () => {
    await launchFoodTab();
    await press(/^Oats,/);

    await press('Half a serving more');
    await press('Snacks');
    await press('Save');

    expect(screen.getByLabelText(/^Snacks total: 375 kcal/)).toBeOnTheScreen();
  });

  test('the preview does not count the edited entry twice', async () => {
    await launchFoodTab();
    await press(/^Oats,/);

    await enterText('Number of servings', '3');

    expect(screen.getByText('Leaves 1,760 kcal and 161 g protein today')).toBeOnTheScreen();
  });

  test('saving an entry with untouched servings keeps them unrounded', async () => {
    await seedEntry(context, APPLE, { servings: 1 / 3 });
    await launchFoodTab();
    await press(/^Apple,/);

    await press('Save');

    expect((await readEntries())[1].servings).toBe(1 / 3);
  });

  test('the Delete button deletes with Undo, which keeps the position', async () => {
    await seedEntry(context, APPLE);
    await launchFoodTab();
    const expectedLabels = listRowLabels();
    await press(/^Oats,/);

    await press('Delete');
    expect(listRowLabels()).toEqual(expectedLabels.slice(1));

    await press('Undo');
    expect(listRowLabels()).toEqual(expectedLabels);
  });

  test('a screen reader deletes with an accessibility action', async () => {
    await launchFoodTab();

    await act(async () => {
      fireEvent(getControl(/^Oats,/), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      });
    });
    await waitForIdle();

    expect(await readEntries()).toEqual([]);
  });

  test.each([-40, 200])('a swipe of %d points deletes nothing', async (translationX) => {
    await launchFoodTab();

    await swipeEntry(/^Oats,/, translationX);

    expect(await readEntries()).toHaveLength(1);
  });

  test('a failed deletion keeps the entry and shows the error', async () => {
    await launchFoodTab();
    failStatements(context, WRITE_STATEMENT_PATTERN);

    await swipeEntry(/^Oats,/);

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(listRowLabels()).toHaveLength(1);
  });

  test('copies a meal to another date and meal', async () => {
    await launchFoodTab();
    await press('Copy breakfast');

    await pickDate(/^Copy to/, '2027-01-20');
    await press('Dinner');
    await press('Copy 1 food');

    expect(await readEntries('2027-01-20')).toMatchObject([
      { name: 'Oats', meal: 'dinner', servings: 2 },
    ]);
  });

  test('copies a day to tomorrow, with Undo', async () => {
    await seedEntry(context, APPLE, { meal: 'lunch' });
    await launchFoodTab();
    await press('Copy this day');

    await press('Copy 2 foods');
    expect(await readEntries('2027-01-15')).toHaveLength(2);

    await press('Undo');
    expect(await readEntries('2027-01-15')).toEqual([]);
  });

  test('refuses to copy a day onto itself', async () => {
    await launchFoodTab();
    await press('Copy this day');
    await pickDate(/^Copy to/, TODAY);

    await press('Copy 1 food');

    expect(screen.getByText('Choose another date.')).toBeOnTheScreen();
    expect(await readEntries()).toHaveLength(1);
  });

  test('a failed read recovers through Retry', async () => {
    const restoreStatements = failStatements(context, /FROM foodEntries/);
    await launchFoodTab();
    restoreStatements();

    await press('Retry');

    expect(listRowLabels()).toHaveLength(1);
  });
});

test('with five years of data, Today and Food read only the rows that they show', async () => {
  context = await createSampleContext('5-years');
  const { connection } = context;
  await launchApp(context);
  const usualFoodCount = screen.getAllByLabelText(/^Add .+ to lunch,/).length;
  await openTab('Food');

  const reads = connection.statementLog.filter(({ sql }) => /^\s*(SELECT|WITH)/.test(sql));
  const listRowCounts = (pattern) =>
    reads.filter(({ sql }) => pattern.test(sql)).map(({ rowCount }) => rowCount);
  expect(listRowCounts(/scoredEntries/)).toEqual([usualFoodCount]);
  expect(listRowCounts(/^SELECT \* FROM foodEntries/)).toEqual([listRowLabels().length]);
  expect(listRowCounts(/GROUP BY meal/)).toEqual([screen.getAllByText('Same as yesterday').length]);
  for (const { sql, parameters } of reads.filter((read) => /food/.test(read.sql))) {
    const plan = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    const tableSteps = plan
      .map((step) => step.detail)
      .filter((detail) => /^\w+ food(s|Entries)\b/.test(detail));
    expect(tableSteps.filter((detail) => !/^SEARCH .*\((date|id)[=<>]/.test(detail))).toEqual([]);
  }
});

test('edge case, Time zone: an entry keeps its date in Berlin, Los Angeles and Auckland', async () => {
  context = await createOnboardedContext({
    localTime: '2026-05-02T00:30',
    answers: { birthDate: '1996-01-01' },
  });
  await launchApp(context);
  await openPicker();
  await press('Quick add');
  await enterText('Calories', '300');
  await press('Add to lunch');

  for (const zone of ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland']) {
    context.clock.setZone(zone);
    await launchFoodTab();
    await press(/^Saturday 2 May 2026/);

    expect(screen.getByLabelText(/^Calories eaten: 300 of/)).toBeOnTheScreen();
  }
});

describe.each([
  ['after a resume', () => resumeApp('2027-01-18T07:00')],
  [
    'in the foreground',
    () => {
      context.clock.setLocalTime('2027-01-18T07:00');
      return advanceTime(60_000);
    },
  ],
])('%s', (description, passMidnight) => {
  test('edge case, Midnight: a picker opened on Sunday 23:58 logs to Monday', async () => {
    await seedEntry(context, OATS);
    context.clock.setLocalTime('2027-01-17T23:58');
    await launchApp(context);
    await openPicker();

    await passMidnight();
    await press('Add Oats');

    expect(await readEntries('2027-01-18')).toHaveLength(1);
    expect(await readEntries('2027-01-17')).toEqual([]);
  });
});

test('edge case, Stale read: after five date changes only the last date’s entries appear', async () => {
  const dayNumbers = [11, 12, 13, 15, 16];
  for (const dayNumber of dayNumbers) {
    await seedEntry(
      context,
      { name: `Meal ${dayNumber}`, kcal: 100 },
      { date: `2027-01-${dayNumber}` },
    );
  }
  await launchFoodTab();
  // The database runs reads in order, so an earlier date's result arrives after a later selection.
  const pendingReads = [];
  context.connection.beforeStatement = (sql) =>
    /^SELECT \* FROM foodEntries/.test(sql) && new Promise((resolve) => pendingReads.push(resolve));
  for (const dayNumber of dayNumbers) {
    await press(new RegExp(`day ${dayNumber} January`));
  }

  const labelsAfterEachRead = [];
  while (pendingReads.length > 0) {
    await act(async () => pendingReads.shift()());
    await waitForIdle();
    labelsAfterEachRead.push(listRowLabels());
  }

  expect(labelsAfterEachRead).toEqual([[], [], [], [], ['Meal 16, 1 serving · 100 kcal']]);
});
