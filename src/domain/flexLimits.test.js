import * as fc from 'fast-check';
import { addDays } from './dates';
import { calculateMaxExtraKcal, listFixes, listViolations } from './flexLimits';
import { describeViolation } from './flexViolationMessage';

const CURRENT_DATE = '2027-01-14';
const DRAFT = { date: '2027-01-23', extraKcal: 1000, spreadDays: 2 };
const PIZZA = { id: 'pizza', name: 'Pizza', date: '2027-01-21', extraKcal: 400, spreadDays: 2 };

function createBudget(targetKcal = 2000, events = []) {
  return { targetHistory: [{ effectiveDate: '2027-01-01', targetKcal }], events };
}

/** Returns the message that refuses DRAFT with `changes`, or null when it is allowed. */
function getRefusal(changes, budget = createBudget()) {
  const draft = { ...DRAFT, ...changes };
  const [violation] = listViolations(draft, budget, CURRENT_DATE);
  return violation ? describeViolation(violation, draft, CURRENT_DATE) : null;
}

describe('the largest amount', () => {
  test.each([
    [2000, 2, 600],
    [2210, 4, 1326],
    [1990, 2, 597],
    [1310, 6, 660],
    [1200, 6, 0],
  ])('at %i kcal over %i days is %i', (targetKcal, spreadDays, expectedKcal) => {
    expect(calculateMaxExtraKcal({ ...DRAFT, spreadDays }, createBudget(targetKcal))).toBe(
      expectedKcal,
    );
  });

  test('leaves room for overlapping shares that are rounded up next to 1,200 kcal', () => {
    const budget = createBudget(1310, [{ ...PIZZA, ...DRAFT, extraKcal: 331, spreadDays: 6 }]);

    expect(calculateMaxExtraKcal({ ...DRAFT, spreadDays: 6 }, budget)).toBe(324);
  });
});

describe('limits', () => {
  test('597 over 2 days at 1,990 is allowed', () => {
    expect(getRefusal({ extraKcal: 597 }, createBudget(1990))).toBeNull();
  });

  test('598 over 2 days at 1,990 names the day and its 15% limit', () => {
    expect(getRefusal({ extraKcal: 598 }, createBudget(1990))).toBe(
      'Thu 21 Jan can give up 298.5 kcal at most, 15% of its target.',
    );
  });

  test('661 over 6 days at 1,310 names the minimum target', () => {
    expect(getRefusal({ extraKcal: 661, spreadDays: 6 }, createBudget(1310))).toBe(
      'Sun 17 Jan can give up 110 kcal at most, because no day goes below 1,200 kcal.',
    );
  });

  test('a target of 1,200 has no room', () => {
    expect(getRefusal({ extraKcal: 1 }, createBudget(1200))).toBe(
      'Thu 21 Jan has no room. Its target is already 1,200 kcal, and no day goes below that.',
    );
  });

  test('overlapping reductions add up, and the message names the date and the other event', () => {
    expect(getRefusal({ extraKcal: 303, spreadDays: 3 }, createBudget(2000, [PIZZA]))).toBe(
      'Wed 20 Jan can give up 300 kcal at most, 15% of its target. It is already saving for Pizza.',
    );
  });

  test('the extra of an event day does not raise that day’s limit', () => {
    expect(getRefusal({ extraKcal: 601 }, createBudget(2000, [PIZZA]))).toMatch(/^Thu 21 Jan/);
  });

  test('the first reduction day may be today', () => {
    expect(getRefusal({ date: '2027-01-18', spreadDays: 4 })).toBeNull();
  });

  test('the first reduction day may not be in the past', () => {
    expect(getRefusal({ date: '2027-01-17', extraKcal: 100, spreadDays: 4 })).toBe(
      'Sun 17 Jan is 3 days away, so it can be spread over 3 days at most.',
    );
  });

  test('an event today has no day to be spread over', () => {
    expect(getRefusal({ date: CURRENT_DATE, spreadDays: 1 })).toMatch(/from tomorrow on/);
  });
});

describe('fixes', () => {
  test.each([
    ['more days, or the largest amount', {}, [{ spreadDays: 4 }, { extraKcal: 600 }]],
    [
      'the most room, when no spread fits the amount',
      { extraKcal: 5000 },
      [{ spreadDays: 6, extraKcal: 1800 }, { extraKcal: 600 }],
    ],
    [
      'fewer days, when the date is too near',
      { date: '2027-01-16', extraKcal: 200, spreadDays: 4 },
      [{ spreadDays: 2 }],
    ],
    ['no more days than there are', { date: '2027-01-16' }, [{ extraKcal: 600 }]],
  ])('offer %s', (_, changes, expectedFixes) => {
    expect(listFixes({ ...DRAFT, ...changes }, createBudget(), CURRENT_DATE)).toEqual(
      expectedFixes,
    );
  });

  test('are not offered without any room', () => {
    expect(listFixes(DRAFT, createBudget(1200), CURRENT_DATE)).toEqual([]);
  });
});

describe('for any draft', () => {
  const schedule = fc.record({
    date: fc.integer({ min: 1, max: 10 }).map((dayCount) => addDays(CURRENT_DATE, dayCount)),
    extraKcal: fc.integer({ min: 1, max: 1500 }),
    spreadDays: fc.integer({ min: 1, max: 6 }),
  });
  const budgets = fc
    .tuple(fc.integer({ min: 1200, max: 3000 }), fc.array(schedule, { maxLength: 2 }))
    .map(([targetKcal, events]) => createBudget(targetKcal, events));

  test('every fix of a refused draft is allowed', () => {
    fc.assert(
      fc.property(schedule, budgets, (draft, budget) => {
        fc.pre(getRefusal(draft, budget) !== null);
        for (const fix of listFixes(draft, budget, CURRENT_DATE)) {
          expect(getRefusal({ ...draft, ...fix }, budget)).toBeNull();
        }
      }),
    );
  });

  test('one kcal more than the largest amount is refused', () => {
    fc.assert(
      fc.property(schedule, budgets, (draft, budget) => {
        const extraKcal = calculateMaxExtraKcal(draft, budget) + 1;
        expect(getRefusal({ ...draft, extraKcal }, budget)).not.toBeNull();
      }),
    );
  });
});
