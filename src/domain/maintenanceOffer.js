// The limits on replacing the maintenance that the targets use with the measured one.
import ceil from 'lodash/ceil';
import clamp from 'lodash/clamp';
import floor from 'lodash/floor';
import round from 'lodash/round';
import { addDays, countDaysBetween, DAYS_PER_WEEK } from './dates';
import { MIN_TARGET_KCAL } from './targets';

export const MAX_MAINTENANCE_STEP_KCAL = 200;

/**
 * Returns the maintenance that accepting `estimate` would put in use, to the nearest 10 kcal, or
 * null when `activeKcal` is within the estimate's margin.
 */
export function calculateOfferedKcal(estimate, activeKcal) {
  if (Math.abs(estimate.maintenanceKcal - activeKcal) <= estimate.marginOfErrorKcal) {
    return null;
  }
  // A step down stops at the minimum target, below which it could change nothing.
  const lowestKcal = Math.max(
    ceil(activeKcal - MAX_MAINTENANCE_STEP_KCAL, -1),
    Math.min(MIN_TARGET_KCAL, round(activeKcal, -1)),
  );
  const highestKcal = floor(activeKcal + MAX_MAINTENANCE_STEP_KCAL, -1);
  const offeredKcal = clamp(round(estimate.maintenanceKcal, -1), lowestKcal, highestKcal);
  return offeredKcal === round(activeKcal, -1) ? null : offeredKcal;
}

/** Returns the date of the next allowed acceptance, or null when one is allowed on `currentDate`. */
export function getNextAcceptanceDate(lastChangeDate, currentDate) {
  // The distance is absolute, so that a date stored by a clock set far ahead blocks nothing.
  const isTooSoon =
    lastChangeDate !== null &&
    Math.abs(countDaysBetween(lastChangeDate, currentDate)) < DAYS_PER_WEEK;
  return isTooSoon ? addDays(lastChangeDate, DAYS_PER_WEEK) : null;
}
