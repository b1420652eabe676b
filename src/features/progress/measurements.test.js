import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, TextInput } from 'react-native';
import { addDays, listDates } from '@/domain/dates';
import {
  advanceTime,
  answerDialog,
  delayWrites,
  enterText,
  getActiveView,
  getControl,
  getDialog,
  launchApp,
  openTab,
  pickDate,
  press,
  waitForIdle,
} from '@test/support/app';
import { addWeights } from '@test/support/progressFixtures';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
  WRITE_STATEMENT_PATTERN,
} from '@test/support/serviceContext';

/** Launches on 2027-01-14, the day after onboarding, with the weights of addWeights. */
async function launchNextDay({ answers, weights = {} } = {}) {
  const context = await createOnboardedContext({ answers, localTime: '2027-01-13T08:00' });
  context.clock.setLocalTime('2027-01-14T08:00');
  await addWeights(context, weights);
  await launchApp(context);
  return context;
}

async function submitWeight(text) {
  await press('Log weight');
  await enterText('Weight', text);
  await press('Save');
}

async function listStored(context) {
  const { measurements } = await readAllTables(context);
  return measurements.sort((first, second) => first.date.localeCompare(second.date));
}

describe('Measurement Sheet', () => {
  test('a weight takes two taps and its digits from launch', async () => {
    const context = await launchNextDay();
    TextInput.prototype.focus.mockClear();

    await press('Log weight');
    const [focusedInput] = TextInput.prototype.focus.mock.contexts;
    await enterText(focusedInput.props['aria-label'], '79.4');
    await press('Save');

    expect((await listStored(context))[1]).toMatchObject({ date: '2027-01-14', weightKg: 79.4 });
    expect(screen.queryByLabelText('Weight')).not.toBeOnTheScreen();
  });

  test('shows the last weight', async () => {
    await launchNextDay();

    await press('Log weight');

    expect(screen.getByText('Last: 80.0 kg on 13 Jan')).toBeOnTheScreen();
  });

  test.each([
    ['Monday 11 January 2027', 'Date: Mon 11 Jan'],
    ['Sunday 17 January 2027', 'Date: Today'],
  ])('with %s selected it opens with "%s"', async (dayName, expectedLabel) => {
    await launchNextDay();
    await press(dayName);

    await press('Log weight');

    expect(getControl(expectedLabel)).toBeOnTheScreen();
  });

  test('edge case, Decimal comma: "93,5" is 93.5 kg', async () => {
    const context = await launchNextDay();

    await submitWeight('93,5');

    expect((await listStored(context))[1].weightKg).toBe(93.5);
  });

  test('edge case, Date picker: a date is stored and shown as picked in New York', async () => {
    const { context } = await launchApp(await createOnboardedContext({ zone: 'America/New_York' }));
    await press('Log weight');
    await enterText('Weight', '81');

    await pickDate(/^Date:/, '2026-10-06');
    await press('Save');

    expect((await listStored(context))[0]).toMatchObject({ date: '2026-10-06', weightKg: 81 });
    await openTab('Progress');
    expect(getControl(/6 Oct.* 2026, 81.0 kg$/)).toBeOnTheScreen();
  });

  test('an invalid weight shows the limits in pounds and writes nothing', async () => {
    const context = await launchNextDay({ answers: { units: 'imperial' } });

    await submitWeight('1750');

    expect(screen.getByText('Enter a number from 66.2 to 661.3 lb.')).toBeOnTheScreen();
    expect(await listStored(context)).toHaveLength(1);
  });

  test('a second weight on a date replaces the first after confirmation', async () => {
    const { context } = await launchApp();
    await submitWeight('79.4');
    expect(getDialog().title).toBe('Replace 80.0 kg?');

    await answerDialog('Replace');

    expect(await listStored(context)).toMatchObject([{ weightKg: 79.4 }]);
  });

  test('a cancelled replacement keeps the stored weight and the input', async () => {
    const { context } = await launchApp();
    await submitWeight('79.4');

    await answerDialog('Cancel');

    expect(await listStored(context)).toMatchObject([{ weightKg: 80 }]);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('79.4');
  });

  test('a change of more than 2 kg updates the targets and says why', async () => {
    await launchNextDay();

    await submitWeight('77.9');

    expect(
      screen.getByText(/moved more than 2.0 kg, so your targets are now 2,180 kcal and 171 g/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Calories: 0 of 2,180/)).toBeOnTheScreen();
  });

  test('a failed write shows the error and keeps the input', async () => {
    failStatements(await launchNextDay(), WRITE_STATEMENT_PATTERN);

    await submitWeight('79.4');

    expect(getActiveView().getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('79.4');
  });

  test('edge case, Double tap: Save writes one measurement and offers no replacement', async () => {
    const context = await launchNextDay();
    delayWrites(500);
    await submitWeight('79.4');

    await press('Save');
    await advanceTime(1500);

    expect(await listStored(context)).toHaveLength(2);
    expect(getDialog()).toBeUndefined();
  });

  test('edge case, Double tap: a later Save for another date writes a second measurement', async () => {
    const context = await launchNextDay();
    delayWrites(500);
    await submitWeight('79.4');
    await press('Save');
    await advanceTime(1500);

    await press('Log weight');
    await enterText('Weight', '79.4');
    await pickDate(/^Date:/, '2027-01-12');
    await press('Save');
    await advanceTime(1500);

    expect((await listStored(context)).map(({ weightKg }) => weightKg)).toEqual([79.4, 80, 79.4]);
  });

  test('edge case, Units: 233 lb survives ten unit switches and unchanged saves', async () => {
    const context = await launchNextDay({ answers: { units: 'imperial' } });
    await submitWeight('233');
    const expectedMeasurements = await listStored(context);

    for (let switchIndex = 0; switchIndex < 10; switchIndex += 1) {
      await openTab('More');
      await press(switchIndex % 2 === 0 ? /^Metric/ : /^Imperial/);
      await openTab('Progress');
      await press(/^Today, /);
      await press('Save');
    }

    expect(getControl('Today, 233.0 lb')).toBeOnTheScreen();
    expect(await listStored(context)).toEqual(expectedMeasurements);
  });
});

describe('weight card on Today', () => {
  test('shows the trend with its 7-day change', async () => {
    const previousWeek = { '2027-01-05': 81, '2027-01-06': 81, '2027-01-07': 81 };
    await launchNextDay({ weights: { ...previousWeek, '2027-01-11': 81, '2027-01-12': 80.8 } });

    expect(screen.getByText('80.6 kg')).toBeOnTheScreen();
    expect(screen.getByText('−0.4 kg in 7 days')).toBeOnTheScreen();
  });

  test('shows the date of an old trend', async () => {
    const context = await launchNextDay({ weights: { '2027-01-11': 80, '2027-01-12': 80 } });
    context.clock.setLocalTime('2027-02-01T08:00');

    await launchApp(context);

    expect(screen.getByText('As of 17 Jan')).toBeOnTheScreen();
  });

  test('without a trend, shows the last weight and the readings still needed', async () => {
    await launchNextDay();

    expect(screen.getByText('Weight, 13 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Log more to see a trend (2 more)')).toBeOnTheScreen();
  });
});

describe('list of measurements', () => {
  async function openList(weights) {
    const context = await launchNextDay({ weights });
    await openTab('Progress');
    await press('All measurements');
    return context;
  }

  test('shows an edit', async () => {
    await openList();
    await press('Yesterday, 80.0 kg');
    await enterText('Waist (optional)', '86');
    await pickDate(/^Date:/, '2027-01-10');

    await press('Save');

    expect(getControl('Sun 10 Jan, 80.0 kg, Waist 86.0 cm')).toBeOnTheScreen();
  });

  test('Undo restores a deleted measurement', async () => {
    await openList();
    await press('Yesterday, 80.0 kg');
    await press('Delete measurement');
    expect(screen.getByText('No measurements')).toBeOnTheScreen();

    await press('Undo');

    expect(getControl('Yesterday, 80.0 kg')).toBeOnTheScreen();
  });

  test('deletion and Undo each announce the targets that they change', async () => {
    await openList();
    await submitWeight('77.9');
    await press('Today, 77.9 kg');

    await press('Delete measurement');
    expect(screen.getByText(/^Deleted 77.9 kg.*now 2,210 kcal/)).toBeOnTheScreen();

    await press('Undo');
    expect(screen.getByText(/now 2,180 kcal/)).toBeOnTheScreen();
  });

  test('loads the next page at the end of the first', async () => {
    const dates = listDates(addDays('2027-01-12', -39), '2027-01-12');
    await openList(Object.fromEntries(dates.map((date) => [date, 80])));
    const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
    expect(getList().props.data).toHaveLength(30);

    fireEvent(getList(), 'endReached');
    await waitForIdle();

    expect(getList().props.data).toHaveLength(41);
  });
});
