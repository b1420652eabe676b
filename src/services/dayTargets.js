import { addDays } from '@/domain/dates';
import { calculateDayTargets } from '@/domain/flexAdjustments';
import { MAX_SPREAD_DAYS } from '@/domain/flexEvent';
import { listActiveFlexEvents } from '@/storage/repositories/flexEvents';
import { listTargetsInEffect } from '@/storage/repositories/targetHistory';

/**
 * Returns the budget that decides every adjustment from `startDate` through `endDate`.
 * An event's extra depends on the days before it, and so on the other events that reduce them.
 */
export async function readFlexBudget(connection, startDate, endDate) {
  const firstDate = addDays(startDate, -MAX_SPREAD_DAYS);
  return {
    targetHistory: await listTargetsInEffect(connection, firstDate, endDate),
    events: await listActiveFlexEvents(connection, firstDate, addDays(endDate, MAX_SPREAD_DAYS)),
  };
}

/** Returns the Flex-adjusted targets of each day in the range. See calculateDayTargets. */
export async function readDayTargets(connection, startDate, endDate) {
  const budget = await readFlexBudget(connection, startDate, endDate);
  return calculateDayTargets(budget, startDate, endDate);
}
