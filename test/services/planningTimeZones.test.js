import { addDays, listDates } from '@/domain/dates';
import { readDayTargets } from '@/services/dayTargets';
import { createFlexEvent } from '@/services/flexEvents';
import { generateReviews, getReview, getReviewStatus } from '@/services/reviews';
import { insertMeals } from '@test/support/logRows';
import { createOnboardedContext, readAllTables } from '@test/support/serviceContext';

// Each Sunday has a daylight saving change in its zone, or ends the week that holds New Year.
const SUNDAYS = [
  ['Europe/Berlin', '2026-03-29'],
  ['Europe/Berlin', '2026-10-25'],
  ['Europe/Berlin', '2027-01-03'],
  ['America/Los_Angeles', '2026-03-08'],
  ['America/Los_Angeles', '2026-11-01'],
  ['America/Los_Angeles', '2027-01-03'],
  ['Pacific/Auckland', '2026-04-05'],
  ['Pacific/Auckland', '2026-09-27'],
  ['Pacific/Auckland', '2027-01-03'],
];

function readStatus(context) {
  return getReviewStatus(context, { currentDate: context.clock.getCurrentDate() });
}

describe.each(SUNDAYS)('in %s around %s', (zone, sunday) => {
  const weekStart = addDays(sunday, -6);
  const monday = addDays(sunday, 1);

  test.each(['00:30', '23:30'])('an event planned at %s reduces six whole days', async (time) => {
    const firstDate = addDays(sunday, -4);
    const context = await createOnboardedContext({ zone, localTime: `${firstDate}T${time}` });
    const date = addDays(sunday, 2);

    await createFlexEvent(context, { input: { name: '', date, extraKcal: 600, spreadDays: 6 } });

    const days = await readDayTargets(context.connection, firstDate, date);
    expect(days.map((day) => day.targetKcal - day.baseKcal)).toEqual([...Array(6).fill(-100), 600]);
  });

  test('a review becomes due at local midnight', async () => {
    const context = await createOnboardedContext({ zone, localTime: `${sunday}T23:59` });
    const sundayStatus = await readStatus(context);

    context.clock.setLocalTime(`${monday}T00:00`);

    expect(sundayStatus.isGenerationDue).toBe(false);
    expect((await readStatus(context)).isGenerationDue).toBe(true);
  });

  test('a review covers exactly Monday to Sunday', async () => {
    const context = await createOnboardedContext({ zone, localTime: `${monday}T00:30` });
    await insertMeals(context, listDates(weekStart, sunday), { kcal: 2000 });
    await insertMeals(context, [addDays(weekStart, -1), monday], { kcal: 5000 });

    await generateReviews(context, { currentDate: context.clock.getCurrentDate() });

    expect((await readAllTables(context)).weeklyReviews).toMatchObject([
      { weekStart, daysLogged: 7, avgKcal: 2000 },
    ]);
  });
});

test('travelling back into Sunday and forward again keeps the one review', async () => {
  const context = await createOnboardedContext({
    zone: 'Pacific/Auckland',
    localTime: '2027-01-04T09:00',
  });
  await insertMeals(context, ['2027-01-10']);
  context.clock.setLocalTime('2027-01-11T07:00');

  for (const zone of ['Pacific/Auckland', 'America/Los_Angeles', 'Pacific/Auckland']) {
    context.clock.setZone(zone);
    await generateReviews(context, { currentDate: context.clock.getCurrentDate() });
  }

  expect((await readAllTables(context)).weeklyReviews).toHaveLength(1);
  expect((await getReview(context, { weekStart: '2027-01-04' })).daysLogged).toBe(1);
});
