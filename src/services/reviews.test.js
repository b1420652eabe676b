import sumBy from 'lodash/sumBy';
import { addDays, listDates } from '@/domain/dates';
import { insertLogRows, insertMeals, insertWorkouts } from '@test/support/logRows';
import { createSampleContext } from '@test/support/sampleContext';
import {
  createEmptyContext,
  createOnboardedContext,
  DEFAULT_ANSWERS,
  readAllTables,
} from '@test/support/serviceContext';
import { cancelFlexEvent, createFlexEvent } from './flexEvents';
import { saveProfileDetails } from './profile';
import {
  generateReviews,
  getReview,
  getReviews,
  getReviewStatus,
  markReviewViewed,
  refreshAllReviews,
} from './reviews';

const WEEK = { weekStart: '2027-01-04' };
const WEEK_DATES = listDates('2027-01-04', '2027-01-10');
const MONDAY = { currentDate: '2027-01-11' };
const DINNER = { name: 'Dinner', date: '2027-01-09', extraKcal: 900, spreadDays: 3 };

function createContext(localTime = '2027-01-04T09:00') {
  return createOnboardedContext({ localTime });
}

async function readStoredReviews(context) {
  return (await readAllTables(context)).weeklyReviews;
}

async function readStoredWeekStarts(context) {
  return (await readStoredReviews(context)).map((review) => review.weekStart).sort();
}

function runRefresh(context) {
  return context.database.runTransaction((transaction) => refreshAllReviews(transaction, context));
}

describe('generation', () => {
  test('nothing is due in the week of onboarding', async () => {
    const context = await createContext();

    const status = await getReviewStatus(context, { currentDate: '2027-01-10' });

    expect(status).toEqual({ newestReview: null, isGenerationDue: false });
  });

  test('nothing is due without a profile', async () => {
    const status = await getReviewStatus(await createEmptyContext(), MONDAY);

    expect(status.isGenerationDue).toBe(false);
  });

  test('a second run on the same Monday keeps the one review', async () => {
    const context = await createContext();
    await generateReviews(context, MONDAY);
    const reviews = await readStoredReviews(context);

    await generateReviews(context, MONDAY);

    expect(reviews).toMatchObject([WEEK]);
    expect(await readStoredReviews(context)).toEqual(reviews);
  });

  test('missed weeks with data are filled in, and the previous week even without any', async () => {
    const context = await createContext();
    await insertMeals(context, ['2027-01-24']);
    await insertWorkouts(context, ['2027-02-01']);
    await insertWorkouts(context, ['2027-01-12'], 'draft');

    await generateReviews(context, { currentDate: '2027-02-24' });

    expect(await readStoredWeekStarts(context)).toEqual([
      '2027-01-04',
      '2027-01-18',
      '2027-02-01',
      '2027-02-15',
    ]);
  });

  test('of the weeks before onboarding, only the previous one gets a review', async () => {
    const context = await createContext('2027-01-11T09:00');
    await insertMeals(context, ['2026-12-01', '2027-01-10']);

    await generateReviews(context, MONDAY);

    expect(await readStoredWeekStarts(context)).toEqual(['2027-01-04']);
  });

  test('a review from a later date does not stop generation after the clock moves back', async () => {
    const context = await createContext();
    await generateReviews(context, { currentDate: '2028-01-10' });

    await generateReviews(context, { currentDate: '2027-01-18' });

    expect(await readStoredWeekStarts(context)).toContain('2027-01-11');
  });

  test.each([
    ['2027-01-09', 'planned'],
    ['2027-01-10', 'done'],
  ])('on %s, an event on 9 January is %s', async (currentDate, expectedStatus) => {
    const context = await createContext();
    await createFlexEvent(context, { input: DINNER });

    const { isGenerationDue } = await getReviewStatus(context, { currentDate });
    await generateReviews(context, { currentDate });

    expect(isGenerationDue).toBe(expectedStatus === 'done');
    expect((await readAllTables(context)).flexEvents).toMatchObject([{ status: expectedStatus }]);
  });
});

describe('figures', () => {
  test('averages are compared with the Flex-adjusted targets of the logged days', async () => {
    const context = await createContext();
    await createFlexEvent(context, { input: DINNER });
    await insertMeals(context, ['2027-01-06', '2027-01-07'], { kcal: 1910 });
    await insertMeals(context, ['2027-01-09'], { kcal: 3110 });

    expect(await getReview(context, WEEK)).toMatchObject({
      avgKcal: 2310,
      avgTargetKcal: 2310,
      kcalAdherentDayCount: 3,
      flexKcalUsed: 900,
    });
  });

  test('a cancelled event uses no Flex', async () => {
    const context = await createContext();
    await createFlexEvent(context, { input: DINNER });
    const [{ id }] = (await readAllTables(context)).flexEvents;

    await cancelFlexEvent(context, { id });

    expect((await getReview(context, WEEK)).flexKcalUsed).toBe(0);
  });

  test('only completed workouts count', async () => {
    const context = await createContext();
    await insertWorkouts(context, ['2027-01-04', '2027-01-10', '2027-01-11']);
    await insertWorkouts(context, ['2027-01-05'], 'draft');

    expect((await getReview(context, WEEK)).workouts).toBe(2);
  });

  test('the trend and waist changes use the measurements of the week before', async () => {
    const context = await createContext('2026-12-01T09:00');
    const dates = ['2026-12-28', '2026-12-30', '2027-01-03'];
    await insertLogRows(context, 'measurements', [
      ...dates.map((date) => ({ date, weightKg: 80, waistCm: 86 })),
      ...dates.map((date) => ({ date: addDays(date, 7), weightKg: 79.6, waistCm: 85.5 })),
    ]);

    expect(await getReview(context, WEEK)).toMatchObject({
      weightTrendChangeKg: -0.4,
      waistChangeCm: -0.5,
    });
  });

  test('edge case, History: a goal change on Monday leaves last week at 2,210', async () => {
    const context = await createContext();
    await insertMeals(context, WEEK_DATES);
    context.clock.setLocalTime('2027-01-11T09:00');

    await saveProfileDetails(context, { ...DEFAULT_ANSWERS, goal: 'maintain' });

    const review = await getReview(context, WEEK);
    expect(review).toMatchObject({ goal: 'lose', avgTargetKcal: 2210, kcalAdherentDayCount: 7 });
    expect(review.days.map((day) => day.targetKcal)).toEqual(Array(7).fill(2210));
  });
});

describe('agreement with the log', () => {
  test('opening a review refreshes its stored figures and keeps its id', async () => {
    const context = await createContext();
    await generateReviews(context, MONDAY);
    const [{ id, createdAt }] = await readStoredReviews(context);
    await insertMeals(context, ['2027-01-10'], { kcal: 700 });

    await markReviewViewed(context, WEEK);

    expect(await readStoredReviews(context)).toMatchObject([
      { id, createdAt, avgKcal: 700, daysLogged: 1, viewedAt: expect.any(String) },
    ]);
  });

  test('refreshAllReviews updates stored reviews and creates missing ones', async () => {
    const context = await createContext();
    context.clock.setLocalTime('2027-01-25T09:00');
    await generateReviews(context, { currentDate: '2027-01-25' });
    await insertMeals(context, ['2027-01-10', '2027-01-11', '2027-01-12']);

    await runRefresh(context);

    const reviews = await readStoredReviews(context);
    expect(Object.fromEntries(reviews.map((row) => [row.weekStart, row.daysLogged]))).toEqual({
      '2027-01-04': 1,
      '2027-01-11': 2,
      '2027-01-18': 0,
    });
  });

  test('a second refresh changes nothing', async () => {
    const context = await createSampleContext('12-weeks');
    await runRefresh(context);
    const reviews = await readStoredReviews(context);

    await runRefresh(context);

    expect(await readStoredReviews(context)).toEqual(reviews);
  });

  test('the list includes an old week that gained data after it was skipped', async () => {
    const context = await createContext();
    await generateReviews(context, { currentDate: '2027-02-01' });
    await insertMeals(context, ['2027-01-13']);

    const { items } = await getReviews(context, { currentDate: '2027-02-01', cursor: null });

    expect(items.map((item) => item.weekStart)).toEqual(['2027-01-25', '2027-01-11', '2027-01-04']);
  });
});

test('the pages of the list hold every week once', async () => {
  const context = await createContext();
  const weekStarts = Array.from({ length: 30 }, (_, index) => addDays('2027-01-04', 7 * index));
  await insertMeals(context, weekStarts);
  const currentDate = addDays(weekStarts.at(-1), 7);

  const listedWeekStarts = [];
  let cursor = null;
  do {
    const page = await getReviews(context, { currentDate, cursor });
    listedWeekStarts.push(...page.items.map((item) => item.weekStart));
    cursor = page.nextCursor;
  } while (cursor);

  expect(listedWeekStarts).toEqual(weekStarts.reverse());
});

describe('cost', () => {
  async function measureCost(sampleDataName, run) {
    const context = await createSampleContext(sampleDataName);
    await run(context);
    const { statementLog } = context.connection;
    return { statementCount: statementLog.length, rowCount: sumBy(statementLog, 'rowCount') };
  }

  test.each(['1-week', '5-years'])('the launch check reads one row of %s', async (name) => {
    const cost = await measureCost(name, (context) =>
      getReviewStatus(context, { currentDate: '2027-01-14' }),
    );

    expect(cost).toEqual({ statementCount: 2, rowCount: 1 });
  });

  test('refreshing five years takes as many statements as refreshing one week', async () => {
    const { statementCount } = await measureCost('1-week', runRefresh);

    expect(await measureCost('5-years', runRefresh)).toMatchObject({ statementCount });
  });
});
