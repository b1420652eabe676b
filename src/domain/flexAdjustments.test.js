import { allocateEvents, calculateDayTargets } from './flexAdjustments';

const DINNER = { id: 'dinner', name: 'Dinner', date: '2027-01-16', extraKcal: 1200, spreadDays: 4 };

function createBudget(events, targetKcalByDate = { '2027-01-01': 2000 }) {
  const targetHistory = Object.entries(targetKcalByDate).map(([effectiveDate, targetKcal]) => ({
    effectiveDate,
    targetKcal,
  }));
  return { targetHistory, events };
}

/** Returns the targets from Sunday 10 through Sunday 17 January 2027. */
function listTargetKcal(budget) {
  return calculateDayTargets(budget, '2027-01-10', '2027-01-17').map((day) => day.targetKcal);
}

function listReductionKcal(budget) {
  return allocateEvents(budget).map((event) => event.reductions.map(({ kcal }) => kcal));
}

test('1,000 over 4 days takes 250 a day and raises the event day to 3,000', () => {
  const budget = createBudget([{ ...DINNER, extraKcal: 1000 }]);

  expect(listTargetKcal(budget)).toEqual([2000, 2000, 1750, 1750, 1750, 1750, 3000, 2000]);
});

test('1,000 over 6 days is 167 on the first four and 166 on the last two', () => {
  const budget = createBudget([{ ...DINNER, extraKcal: 1000, spreadDays: 6 }]);

  expect(listReductionKcal(budget)).toEqual([[167, 167, 167, 167, 166, 166]]);
});

test('597 over 2 days at 1,990 keeps its whole amount', () => {
  const budget = createBudget([{ ...DINNER, extraKcal: 597, spreadDays: 2 }], {
    '2027-01-01': 1990,
  });

  expect(listReductionKcal(budget)).toEqual([[299, 298]]);
});

test('a later event reduces an event day: 2,000 + 800 − 100', () => {
  const brunch = {
    id: 'brunch',
    name: 'Brunch',
    date: '2027-01-17',
    extraKcal: 100,
    spreadDays: 1,
  };
  const budget = createBudget([{ ...DINNER, extraKcal: 800 }, brunch]);

  const [day] = calculateDayTargets(budget, '2027-01-16', '2027-01-16');

  expect(day).toMatchObject({ baseKcal: 2000, targetKcal: 2700 });
  expect(day.flexAdjustments).toEqual([
    { eventId: 'dinner', name: 'Dinner', eventDate: '2027-01-16', kcal: 800 },
    { eventId: 'brunch', name: 'Brunch', eventDate: '2027-01-17', kcal: -100 },
  ]);
});

describe('after the target drops', () => {
  test('to 1,600 before the first day, 1,200 over 4 days becomes 240 a day and 960 extra', () => {
    const budget = createBudget([DINNER], { '2027-01-01': 2000, '2027-01-11': 1600 });

    expect(listTargetKcal(budget)).toEqual([2000, 1600, 1360, 1360, 1360, 1360, 2560, 1600]);
  });

  test('midway, only the remaining days are clamped', () => {
    const budget = createBudget([DINNER], { '2027-01-01': 2000, '2027-01-14': 1600 });

    expect(listTargetKcal(budget)).toEqual([2000, 2000, 1700, 1700, 1360, 1360, 2680, 1600]);
  });

  test('remainders go to the earliest days', () => {
    const budget = createBudget([DINNER], { '2027-01-01': 1610 });

    expect(listReductionKcal(budget)).toEqual([[242, 242, 241, 241]]);
  });

  test('overlapping shares shrink in proportion', () => {
    const events = [
      { ...DINNER, extraKcal: 400, spreadDays: 2 },
      { ...DINNER, id: 'drinks', extraKcal: 200, spreadDays: 2 },
    ];

    expect(listReductionKcal(createBudget(events, { '2027-01-01': 1600 }))).toEqual([
      [160, 160],
      [80, 80],
    ]);
  });

  test('shares that are rounded up never take a day below 1,200', () => {
    const events = [
      { ...DINNER, extraKcal: 331, spreadDays: 6 },
      { ...DINNER, id: 'drinks', extraKcal: 329, spreadDays: 6 },
    ];

    expect(listTargetKcal(createBudget(events, { '2027-01-01': 1310 }))[0]).toBe(1200);
  });

  test('to 1,200, no day has an adjustment', () => {
    const budget = createBudget([DINNER], { '2027-01-01': 1200 });

    const days = calculateDayTargets(budget, '2027-01-10', '2027-01-17');

    expect(days.flatMap((day) => day.flexAdjustments)).toEqual([]);
  });
});
