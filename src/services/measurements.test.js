import { addDays, listDates } from '@/domain/dates';
import { addWeights } from '@test/support/progressFixtures';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
} from '@test/support/serviceContext';
import { getWeekDays } from './days';
import {
  deleteMeasurement,
  getWeightTrend,
  listMeasurements,
  restoreMeasurement,
  saveMeasurement,
} from './measurements';
import { getProfile } from './profile';

const TODAY = '2027-01-14';
const ONBOARDING_DATE = '2027-01-11';

async function createContext(answers) {
  const context = await createOnboardedContext({ answers, localTime: `${ONBOARDING_DATE}T08:00` });
  context.clock.setLocalTime(`${TODAY}T08:00`);
  return context;
}

async function listStored(context) {
  return (await listMeasurements(context, { cursor: null })).items;
}

function saveWeight(context, weightKg, date = TODAY) {
  return saveMeasurement(context, { input: { date, weightKg } });
}

describe('saving', () => {
  test.each([
    [{ date: '2027-01-15', weightKg: 80 }, 'Choose today or an earlier day.'],
    [{ date: TODAY, weightKg: 29.9 }, '30 to 300 kg'],
    [{ date: TODAY, weightKg: 80, waistCm: 200.1 }, '40 to 200 cm'],
  ])('rejects %j', async (input, expectedMessage) => {
    const context = await createContext();

    await expect(saveMeasurement(context, { input })).rejects.toThrow(expectedMessage);
  });

  test('a second measurement on a date is a conflict that writes nothing', async () => {
    const context = await createContext();

    const result = await saveWeight(context, 70, ONBOARDING_DATE);

    expect(result).toMatchObject({ status: 'conflict', existing: { weightKg: 80 } });
    expect(await listStored(context)).toMatchObject([{ weightKg: 80 }]);
  });

  test('replacing with a blank waist keeps the stored waist', async () => {
    const context = await createContext();
    await addWeights(context, { [TODAY]: [80, 86] });

    await saveMeasurement(context, { input: { date: TODAY, weightKg: 79 }, replaceExisting: true });

    expect((await listStored(context))[0]).toMatchObject({ weightKg: 79, waistCm: 86 });
  });

  test('an edit can clear the waist', async () => {
    const context = await createContext();
    await addWeights(context, { [TODAY]: [80, 86] });
    const [measurement] = await listStored(context);

    await saveMeasurement(context, {
      id: measurement.id,
      input: { ...measurement, waistCm: null },
    });

    expect((await listStored(context))[0]).toEqual({ ...measurement, waistCm: null });
  });

  test('moving onto an occupied date needs the same replacement', async () => {
    const context = await createContext();
    await addWeights(context, { [TODAY]: [79, 86] });
    const [, { id }] = await listStored(context);
    const argument = { id, input: { date: TODAY, weightKg: 80 } };

    const { status } = await saveMeasurement(context, argument);
    await saveMeasurement(context, { ...argument, replaceExisting: true });

    expect(status).toBe('conflict');
    expect(await listStored(context)).toEqual([{ id, date: TODAY, weightKg: 80, waistCm: 86 }]);
  });

  test('a measurement that a time zone change put in the future can be edited', async () => {
    const context = await createOnboardedContext({ localTime: `${TODAY}T07:00` });
    context.clock.setZone('America/Los_Angeles');
    const [{ id }] = await listStored(context);

    await saveMeasurement(context, { id, input: { date: TODAY, weightKg: 81 } });

    expect(await listStored(context)).toMatchObject([{ date: TODAY, weightKg: 81 }]);
  });

  test('a failed target write also rolls back the measurement', async () => {
    const context = await createContext();
    const expectedTables = await readAllTables(context);
    failStatements(context, /INSERT INTO targetHistory/);

    await expect(saveWeight(context, 75)).rejects.toThrow('Injected failure');

    expect(await readAllTables(context)).toEqual(expectedTables);
  });
});

describe('deleting', () => {
  test('a restored measurement is the same row', async () => {
    const context = await createContext();
    const [stored] = await listStored(context);
    const { measurement } = await deleteMeasurement(context, stored);

    await restoreMeasurement(context, measurement);

    expect(await listStored(context)).toEqual([stored]);
  });

  test('restoring does not overwrite a newer measurement on that date', async () => {
    const context = await createContext();
    const { measurement } = await deleteMeasurement(context, (await listStored(context))[0]);
    await saveWeight(context, 79, ONBOARDING_DATE);

    await expect(restoreMeasurement(context, measurement)).rejects.toThrow('newer measurement');
  });

  test('deleting the only measurement keeps the targets', async () => {
    const context = await createContext();

    await deleteMeasurement(context, (await listStored(context))[0]);

    expect(await getProfile(context)).toMatchObject({ targetKcal: 2210, targetProteinG: 176 });
  });
});

describe('target recalculation', () => {
  test.each([
    [80, 78, null],
    [80, 77.9, { reason: 'weightChanged', targetKcal: 2180, targetProteinG: 171 }],
    [62.4, 64.4, null],
    [60, 59.9, { reason: 'enteredUnderweight', targetKcal: 2450, targetProteinG: 132 }],
    [59.9, 60, { reason: 'leftUnderweight', targetKcal: 1960, targetProteinG: 132 }],
  ])('from %d kg, saving %d kg gives %j', async (referenceKg, weightKg, expectedChange) => {
    const context = await createContext({ weightKg: referenceKg });

    expect((await saveWeight(context, weightKg)).targetChange).toEqual(expectedChange);
  });

  test('new targets apply from today', async () => {
    const context = await createContext();

    await saveWeight(context, 77.9, '2027-01-12');

    const days = await getWeekDays(context, { weekStart: ONBOARDING_DATE });
    expect(days.map((day) => day.targetKcal)).toEqual([2210, 2210, 2210, 2180, 2180, 2180, 2180]);
  });

  test('a weight dated before the latest one changes nothing', async () => {
    const context = await createContext();

    expect((await saveWeight(context, 90, '2027-01-01')).targetChange).toBeNull();
  });

  test('an edit recalculates', async () => {
    const context = await createContext();
    const [{ id, date }] = await listStored(context);

    const { targetChange } = await saveMeasurement(context, {
      id,
      input: { date, weightKg: 77.9 },
    });

    expect(targetChange).toMatchObject({ targetKcal: 2180 });
  });

  test('deleting a mistyped weight restores the targets', async () => {
    const context = await createContext();
    await saveWeight(context, 180);

    const { targetChange } = await deleteMeasurement(context, (await listStored(context))[0]);

    expect(targetChange).toMatchObject({ targetKcal: 2210, targetProteinG: 176 });
  });
});

describe('reading', () => {
  test('edge case, Daylight saving: the window is seven calendar days', async () => {
    const context = await createOnboardedContext({
      localTime: '2026-03-30T00:30',
      zone: 'Europe/Berlin',
      answers: { weightKg: 82 },
    });
    await addWeights(context, { '2026-03-23': 90, '2026-03-24': 80, '2026-03-29': 81 });

    const { trend } = await getWeightTrend(context, { date: context.clock.getCurrentDate() });

    expect(trend).toMatchObject({ date: '2026-03-30', value: 81 });
  });

  test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'the trend crosses a year boundary in %s',
    async (zone) => {
      const context = await createOnboardedContext({ localTime: '2027-01-01T00:30', zone });
      await addWeights(context, { '2026-12-25': 90, '2026-12-26': 82, '2026-12-31': 81 });

      const { trend } = await getWeightTrend(context, { date: context.clock.getCurrentDate() });

      expect(trend).toMatchObject({ date: '2027-01-01', value: 81 });
    },
  );

  test('pages cover every measurement once, newest first', async () => {
    const context = await createOnboardedContext();
    const dates = listDates(addDays(TODAY, -59), addDays(TODAY, -1));
    await addWeights(context, Object.fromEntries(dates.map((date) => [date, 80])));

    const firstPage = await listMeasurements(context, { cursor: null });
    const lastPage = await listMeasurements(context, { cursor: firstPage.nextCursor });

    const listedDates = [...firstPage.items, ...lastPage.items].map(({ date }) => date);
    expect(listedDates).toEqual([...dates, TODAY].reverse());
    expect(lastPage.nextCursor).toBeNull();
  });
});
