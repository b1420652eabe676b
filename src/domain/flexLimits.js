// Checks a draft `{ date, extraKcal, spreadDays }` against a budget of the other events.
import sumBy from 'lodash/sumBy';
import {
  calculateLimitUnits,
  calculateShareKcal,
  getBaseKcal,
  groupSharesByDate,
  sumShareUnits,
  UNITS_PER_KCAL,
} from './flexAdjustments';
import { hasEventStarted, listReductionDates, MAX_SPREAD_DAYS } from './flexEvent';
import { MIN_TARGET_KCAL } from './targets';

export const SPREAD_DAY_COUNTS = Array.from({ length: MAX_SPREAD_DAYS }, (_, index) => index + 1);

export function excludeEvent(budget, eventId) {
  return { ...budget, events: budget.events.filter((event) => event.id !== eventId) };
}

/** Returns each reduction day of `draft` with its limit and what the other events take from it. */
function listReductionDays(draft, budget) {
  const sharesByDate = groupSharesByDate(budget.events);
  return listReductionDates(draft).map((date, dayIndex) => {
    const baseKcal = getBaseKcal(budget, date);
    const otherShares = sharesByDate[date] ?? [];
    return { date, dayIndex, baseKcal, limitUnits: calculateLimitUnits(baseKcal), otherShares };
  });
}

/** Returns the rule that `draft` breaks on one day of listReductionDays, or null. */
function findBrokenRule(draft, { dayIndex, baseKcal, limitUnits, otherShares }) {
  const shares = [...otherShares, { event: draft, dayIndex }];
  const minimumTargetLimitKcal = baseKcal - MIN_TARGET_KCAL;
  if (sumShareUnits(shares) > limitUnits) {
    return limitUnits < minimumTargetLimitKcal * UNITS_PER_KCAL ? 'percentLimit' : 'minimumTarget';
  }
  const wholeKcal = sumBy(shares, (share) => calculateShareKcal(share));
  return wholeKcal > minimumTargetLimitKcal ? 'minimumTarget' : null;
}

/**
 * Returns `{ date, rule, baseKcal, otherEventNames }` for each reduction day that prevents saving
 * `draft`, earliest first. `rule` is 'pastDay', 'percentLimit' or 'minimumTarget'.
 */
export function listViolations(draft, budget, currentDate) {
  return listReductionDays(draft, budget)
    .map((day) => ({
      date: day.date,
      rule: day.date < currentDate ? 'pastDay' : findBrokenRule(draft, day),
      baseKcal: day.baseKcal,
      otherEventNames: day.otherShares.map((share) => share.event.name),
    }))
    .filter((violation) => violation.rule !== null);
}

/** Returns the largest extra that fits the date and spread of `draft`; 0 when there is no room. */
export function calculateMaxExtraKcal(draft, budget) {
  const days = listReductionDays(draft, budget);
  const roomUnits = Math.min(...days.map((day) => day.limitUnits - sumShareUnits(day.otherShares)));
  const isAllowed = (extraKcal) =>
    days.every((day) => findBrokenRule({ ...draft, extraKcal }, day) === null);

  let maxExtraKcal = Math.max(0, Math.floor((roomUnits * draft.spreadDays) / UNITS_PER_KCAL));
  // Rounding overlapping shares to whole kcal can cost a few kcal next to the minimum target.
  while (maxExtraKcal > 0 && !isAllowed(maxExtraKcal)) {
    maxExtraKcal -= 1;
  }
  return maxExtraKcal;
}

/**
 * Returns up to two changes that each make a refused `draft` valid: the nearest spread that fits its
 * amount, as `{ spreadDays }`, and the largest amount that fits its spread, as `{ extraKcal }`. When
 * no spread fits the amount, the spread with the most room is offered with that amount instead.
 */
export function listFixes(draft, budget, currentDate) {
  const options = SPREAD_DAY_COUNTS.map((spreadDays) => ({ ...draft, spreadDays }))
    .filter((option) => !hasEventStarted(option, currentDate))
    .map((option) => ({
      spreadDays: option.spreadDays,
      extraKcal: calculateMaxExtraKcal(option, budget),
    }))
    .filter((option) => option.extraKcal > 0);
  const countDayChange = (option) => Math.abs(option.spreadDays - draft.spreadDays);

  const currentOption = options.find((option) => option.spreadDays === draft.spreadDays);
  const [nearestOption] = options
    .filter((option) => option.extraKcal >= draft.extraKcal)
    .sort((first, second) => countDayChange(first) - countDayChange(second));
  const [largestOption] = options
    .filter((option) => option.extraKcal > (currentOption?.extraKcal ?? 0))
    .sort((first, second) => second.extraKcal - first.extraKcal);

  return [
    nearestOption ? { spreadDays: nearestOption.spreadDays } : largestOption,
    currentOption && { extraKcal: currentOption.extraKcal },
  ].filter(Boolean);
}
