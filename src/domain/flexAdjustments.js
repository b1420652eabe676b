// A budget is `{ targetHistory, events }`: base targets, oldest first, and the events that are not
// cancelled, ordered by date and id. Adjustments are derived from it and never stored.
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { listDates } from './dates';
import { isUpcomingEvent, listReductionDates } from './flexEvent';
import { findTargetOnDate, MIN_TARGET_KCAL } from './targets';

export const MAX_REDUCTION_PERCENT = 15;

// Exact amounts are counted in sixtieths of a kcal, in which a share over 1–6 days and 15% of a
// whole target are both integers. No limit is then decided by floating-point error.
export const UNITS_PER_KCAL = 60;

export function getBaseKcal({ targetHistory }, date) {
  return findTargetOnDate(targetHistory, date).targetKcal;
}

/** Returns the most that all events together may take from a day. */
export function calculateLimitUnits(baseKcal) {
  return Math.min(
    (baseKcal * UNITS_PER_KCAL * MAX_REDUCTION_PERCENT) / 100,
    (baseKcal - MIN_TARGET_KCAL) * UNITS_PER_KCAL,
  );
}

/** Returns `{ event, date, dayIndex }` for each reduction day of each event, keyed by date. */
export function groupSharesByDate(events) {
  const shares = events.flatMap((event) =>
    listReductionDates(event).map((date, dayIndex) => ({ event, date, dayIndex })),
  );
  return groupBy(shares, 'date');
}

export function sumShareUnits(shares) {
  return sumBy(shares, ({ event }) => (event.extraKcal * UNITS_PER_KCAL) / event.spreadDays);
}

/** Returns the whole kcal of a share of `totalKcal`. The remainder goes to the earliest days. */
export function calculateShareKcal({ event, dayIndex }, totalKcal = event.extraKcal) {
  const hasRemainder = dayIndex < totalKcal % event.spreadDays;
  return Math.floor(totalKcal / event.spreadDays) + (hasRemainder ? 1 : 0);
}

// Reads only this day's base target, so a later target change cannot alter the result.
function calculateDayReductions(shares, baseKcal) {
  const requestedUnits = sumShareUnits(shares);
  const allowedUnits = Math.min(requestedUnits, calculateLimitUnits(baseKcal));
  // Several shares that are rounded up could otherwise take the day below the minimum.
  let remainingKcal = baseKcal - MIN_TARGET_KCAL;

  return shares.map((share) => {
    const totalKcal = Math.floor((share.event.extraKcal * allowedUnits) / requestedUnits);
    const kcal = Math.min(calculateShareKcal(share, totalKcal), remainingKcal);
    remainingKcal -= kcal;
    return { event: share.event, date: share.date, kcal };
  });
}

/**
 * Returns each event of `budget` with its `reductions`, a list of `{ date, kcal }`, and their sum,
 * `availableKcal`. That is less than `extraKcal` when the target dropped after the event was saved.
 */
export function allocateEvents(budget) {
  const reductions = Object.entries(groupSharesByDate(budget.events)).flatMap(([date, shares]) =>
    calculateDayReductions(shares, getBaseKcal(budget, date)),
  );
  const reductionsByEventId = groupBy(reductions, 'event.id');
  return budget.events.map((event) => ({
    ...event,
    reductions: reductionsByEventId[event.id].map(({ date, kcal }) => ({ date, kcal })),
    availableKcal: sumBy(reductionsByEventId[event.id], 'kcal'),
  }));
}

export function listUpcomingEvents(budget, currentDate) {
  return allocateEvents(budget).filter((event) => isUpcomingEvent(event, currentDate));
}

function groupAdjustmentsByDate(budget) {
  const adjustmentsByDate = {};
  for (const { id, name, date: eventDate, reductions, availableKcal } of allocateEvents(budget)) {
    const changes = [
      { date: eventDate, kcal: availableKcal },
      ...reductions.map(({ date, kcal }) => ({ date, kcal: -kcal })),
    ];
    for (const { date, kcal } of changes.filter((change) => change.kcal !== 0)) {
      adjustmentsByDate[date] ??= [];
      adjustmentsByDate[date].push({ eventId: id, name, eventDate, kcal });
    }
  }
  return adjustmentsByDate;
}

/**
 * Returns `{ date, goal, baseKcal, targetKcal, targetProteinG, flexAdjustments }` for each day
 * from `startDate` through `endDate`. `targetKcal` is `baseKcal` plus the signed `kcal` of each
 * adjustment `{ eventId, name, eventDate, kcal }`.
 */
export function calculateDayTargets(budget, startDate, endDate) {
  const adjustmentsByDate = groupAdjustmentsByDate(budget);
  return listDates(startDate, endDate).map((date) => {
    const { goal, targetKcal, targetProteinG } = findTargetOnDate(budget.targetHistory, date);
    const flexAdjustments = adjustmentsByDate[date] ?? [];
    return {
      date,
      goal,
      baseKcal: targetKcal,
      targetKcal: targetKcal + sumBy(flexAdjustments, 'kcal'),
      targetProteinG,
      flexAdjustments,
    };
  });
}
