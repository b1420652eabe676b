import { listDates } from '@/domain/dates';
import { findTargetOnDate } from '@/domain/targets';
import { listTargetsInEffect } from '@/storage/repositories/targetHistory';

/**
 * Returns `{ date, goal, baseKcal, targetKcal, targetProteinG, flexAdjustments }` for each day
 * from `startDate` through `endDate`. `targetKcal` is `baseKcal` plus the day's Flex adjustments.
 */
export async function readDayTargets(connection, startDate, endDate) {
  const targetHistory = await listTargetsInEffect(connection, startDate, endDate);
  return listDates(startDate, endDate).map((date) => {
    const { goal, targetKcal, targetProteinG } = findTargetOnDate(targetHistory, date);
    return { date, goal, baseKcal: targetKcal, targetKcal, targetProteinG, flexAdjustments: [] };
  });
}
