// Random sequences of events and target changes, run through the real services and SQLite.
import * as fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { addDays } from '@/domain/dates';
import { UserFacingError } from '@/domain/errors';
import { listReductionDates } from '@/domain/flexEvent';
import { readDayTargets } from '@/services/dayTargets';
import { createFlexEvent } from '@/services/flexEvents';
import { saveCustomTargets } from '@/services/profile';
import { createOnboardedContext, readAllTables } from '@test/support/serviceContext';

const START_DATE = '2026-12-26';
const END_DATE = '2027-01-31';
const TOLERANCE_KCAL = 1e-9;

// Half of the targets are low enough for the 1,200 kcal minimum to decide the limit.
const targetsKcal = fc.oneof(
  fc.integer({ min: 1200, max: 1420 }),
  fc.integer({ min: 1420, max: 3200 }),
);
const eventActions = fc.record({
  elapsedDayCount: fc.nat(1),
  leadDayCount: fc.integer({ min: 1, max: 8 }),
  spreadDays: fc.integer({ min: 1, max: 6 }),
  extraKcal: fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 300, max: 1500 })),
});
const targetActions = fc.record({ elapsedDayCount: fc.nat(2), targetKcal: targetsKcal });
const eventSequences = fc.array(eventActions, { minLength: 4, maxLength: 10 });
const mixedSequences = fc.array(fc.oneof(eventActions, eventActions, targetActions), {
  minLength: 4,
  maxLength: 10,
});

function readDays({ database }, startDate = START_DATE, endDate = END_DATE) {
  return database.runRead((connection) => readDayTargets(connection, startDate, endDate));
}

function setTarget(context, customKcal) {
  return saveCustomTargets(context, { customKcal, customProteinG: null });
}

async function runAction(context, { elapsedDayCount, targetKcal, leadDayCount, ...schedule }) {
  const currentDate = addDays(context.clock.getCurrentDate(), elapsedDayCount);
  context.clock.setLocalTime(`${currentDate}T09:00`);
  if (targetKcal) {
    await setTarget(context, targetKcal);
    return;
  }
  const input = { name: 'Occasion', date: addDays(currentDate, leadDayCount), ...schedule };
  await createFlexEvent(context, { input }).catch((error) => {
    expect(error).toBeInstanceOf(UserFacingError);
  });
}

/** Runs `check({ context, days, events })` after each random sequence of actions. */
function assertAfterActions(sequences, check) {
  const property = fc.asyncProperty(targetsKcal, sequences, async (firstTargetKcal, actions) => {
    const context = await createOnboardedContext({ localTime: `${START_DATE}T08:00` });
    await setTarget(context, firstTargetKcal);
    for (const action of actions) {
      await runAction(context, action);
    }
    const { flexEvents: events } = await readAllTables(context);
    await check({ context, days: await readDays(context), events });
    await context.connection.closeAsync();
  });
  return fc.assert(property, { numRuns: 30 });
}

function groupAdjustmentsByEvent(days) {
  return groupBy(
    days.flatMap((day) => day.flexAdjustments),
    'eventId',
  );
}

test('with an unchanged target, each event’s reductions sum to the extra that was entered', () =>
  assertAfterActions(eventSequences, ({ days, events }) => {
    const adjustmentsByEventId = groupAdjustmentsByEvent(days);
    for (const { id, extraKcal } of events) {
      const reductions = adjustmentsByEventId[id].filter(({ kcal }) => kcal < 0);
      expect(sumBy(reductions, 'kcal')).toBe(-extraKcal);
    }
  }));

test('with an unchanged target, no day’s exact share exceeds 15%', () =>
  assertAfterActions(eventSequences, ({ days, events }) => {
    for (const { date, baseKcal } of days) {
      const reducingEvents = events.filter((event) => listReductionDates(event).includes(date));
      const exactKcal = sumBy(reducingEvents, (event) => event.extraKcal / event.spreadDays);
      expect(exactKcal).toBeLessThanOrEqual(0.15 * baseKcal + TOLERANCE_KCAL);
    }
  }));

test('after target changes, each event’s reductions equal its extra', () =>
  assertAfterActions(mixedSequences, ({ days }) => {
    for (const adjustments of Object.values(groupAdjustmentsByEvent(days))) {
      expect(sumBy(adjustments, 'kcal')).toBe(0);
    }
  }));

test('after target changes, a day exceeds 15% only by rounding each share to a whole kcal', () =>
  assertAfterActions(mixedSequences, ({ days }) => {
    for (const { baseKcal, flexAdjustments } of days) {
      const reductions = flexAdjustments.filter(({ kcal }) => kcal < 0);
      expect(-sumBy(reductions, 'kcal')).toBeLessThan(0.15 * baseKcal + reductions.length);
    }
  }));

test('no day goes below 1,200 kcal', () =>
  assertAfterActions(mixedSequences, ({ days }) => {
    expect(Math.min(...days.map((day) => day.targetKcal))).toBeGreaterThanOrEqual(1200);
  }));

test.each([1250, 4000])('a change to %i kcal alters no earlier day', (targetKcal) =>
  assertAfterActions(mixedSequences, async ({ context, days }) => {
    await runAction(context, { elapsedDayCount: 2, targetKcal });

    const yesterday = addDays(context.clock.getCurrentDate(), -1);
    const earlierDays = days.filter((day) => day.date <= yesterday);
    expect(await readDays(context, START_DATE, yesterday)).toEqual(earlierDays);
  }),
);

test('a day read alone has the target that it has in a longer range', () =>
  assertAfterActions(mixedSequences, async ({ context, days }) => {
    for (const day of days.filter(({ flexAdjustments }) => flexAdjustments.length > 0)) {
      expect(await readDays(context, day.date, day.date)).toEqual([day]);
    }
  }));
