import { addDays } from '@/domain/dates';
import { insertLogRows } from '@test/support/logRows';
import { createOnboardedContext, readAllTables } from '@test/support/serviceContext';
import { getWeekDays } from './days';
import { cancelFlexEvent, createFlexEvent, editFlexEvent, getPastFlexEvents } from './flexEvents';
import { saveCustomTargets } from './profile';

// Reduces Friday 15 through Monday 18 January.
const DINNER = { name: 'Dinner', date: '2027-01-19', extraKcal: 1200, spreadDays: 4 };

async function readEvents(context) {
  return (await readAllTables(context)).flexEvents;
}

async function createContextWithDinner(localTime) {
  const context = await createOnboardedContext();
  await createFlexEvent(context, { input: DINNER });
  const [{ id }] = await readEvents(context);
  if (localTime) {
    context.clock.setLocalTime(localTime);
  }
  return { context, id };
}

async function readAdjustmentsKcal(context, weekStart) {
  const days = await getWeekDays(context, { weekStart });
  return days.map((day) => day.targetKcal - day.baseKcal);
}

test('calories balance over a window that crosses a Monday', async () => {
  const { context } = await createContextWithDinner();

  expect(await readAdjustmentsKcal(context, '2027-01-11')).toEqual([0, 0, 0, 0, -300, -300, -300]);
  expect(await readAdjustmentsKcal(context, '2027-01-18')).toEqual([-300, 1200, 0, 0, 0, 0, 0]);
});

test('a blank name becomes "Occasion"', async () => {
  const context = await createOnboardedContext();

  await createFlexEvent(context, { input: { ...DINNER, name: '  ' } });

  expect(await readEvents(context)).toMatchObject([{ name: 'Occasion', status: 'planned' }]);
});

test.each([
  [{ extraKcal: 0 }, 'Enter a number from 1'],
  [{ extraKcal: 100.5 }, 'Enter a number from 1'],
  [{ spreadDays: 7 }, 'Enter a number from 1 to 6.'],
  [{ date: '2027-02-30' }, 'Choose a real date.'],
  [{ date: '2027-01-17' }, 'Sun 17 Jan is 3 days away'],
  [{ date: '2027-01-22', extraKcal: 400 }, 'Mon 18 Jan can give up 331.5 kcal at most'],
])('refuses a second event with %j and writes nothing', async (changes, expectedMessage) => {
  const { context } = await createContextWithDinner();

  const result = createFlexEvent(context, { input: { ...DINNER, ...changes } });

  await expect(result).rejects.toThrow(expectedMessage);
  expect(await readEvents(context)).toHaveLength(1);
});

describe('editing', () => {
  test('is allowed on the first reduction day, and is not checked against the event itself', async () => {
    const { context, id } = await createContextWithDinner('2027-01-15T23:59');

    await editFlexEvent(context, { id, input: { ...DINNER, extraKcal: 1326 } });

    expect(await readEvents(context)).toMatchObject([{ extraKcal: 1326 }]);
  });

  test('is checked against the limits', async () => {
    const { context, id } = await createContextWithDinner();

    const result = editFlexEvent(context, { id, input: { ...DINNER, extraKcal: 1327 } });

    await expect(result).rejects.toThrow('15% of its target');
  });

  test('cannot move an event once its first reduction day has passed', async () => {
    const { context, id } = await createContextWithDinner('2027-01-16T00:00');

    const result = editFlexEvent(context, { id, input: { ...DINNER, date: '2027-02-20' } });

    await expect(result).rejects.toThrow('only its name can change');
  });

  test('can rename an event that has started and no longer fits', async () => {
    const { context, id } = await createContextWithDinner('2027-01-16T00:00');
    await saveCustomTargets(context, { customKcal: 1600, customProteinG: null });

    await editFlexEvent(context, { id, input: { ...DINNER, name: 'Wedding' } });

    expect(await readEvents(context)).toMatchObject([{ name: 'Wedding', extraKcal: 1200 }]);
  });
});

describe('cancelling', () => {
  test('removes the adjustments of days that have passed too', async () => {
    const { context, id } = await createContextWithDinner('2027-01-19T09:00');

    await cancelFlexEvent(context, { id });

    expect(await readAdjustmentsKcal(context, '2027-01-11')).toEqual(Array(7).fill(0));
    expect(await readAdjustmentsKcal(context, '2027-01-18')).toEqual(Array(7).fill(0));
  });

  test('frees the days for another event', async () => {
    const { context, id } = await createContextWithDinner();
    await cancelFlexEvent(context, { id });

    await createFlexEvent(context, { input: DINNER });

    expect(await readEvents(context)).toHaveLength(2);
  });

  test('is refused after the date of the event', async () => {
    const { context, id } = await createContextWithDinner('2027-01-20T00:00');

    await expect(cancelFlexEvent(context, { id })).rejects.toThrow('This occasion is over');
  });
});

describe('past events', () => {
  test('show the extra that was left after a target drop', async () => {
    const { context } = await createContextWithDinner();
    await saveCustomTargets(context, { customKcal: 1600, customProteinG: null });

    const { items } = await getPastFlexEvents(context, { currentDate: '2027-01-20', cursor: null });

    expect(items).toMatchObject([{ name: 'Dinner', availableKcal: 960 }]);
  });

  test('are paged without repeating or skipping events on the same date', async () => {
    const context = await createOnboardedContext();
    const events = Array.from({ length: 30 }, (_, index) => ({
      ...DINNER,
      name: `Event ${index}`,
      date: addDays('2026-01-01', Math.floor(index / 3)),
      status: 'done',
    }));
    await insertLogRows(context, 'flexEvents', events);
    const currentDate = '2027-01-14';

    const firstPage = await getPastFlexEvents(context, { currentDate, cursor: null });
    const lastPage = await getPastFlexEvents(context, {
      currentDate,
      cursor: firstPage.nextCursor,
    });

    const names = [...firstPage.items, ...lastPage.items].map((event) => event.name);
    expect(names).toEqual(events.map((event) => event.name).reverse());
    expect(lastPage.nextCursor).toBeNull();
  });
});
