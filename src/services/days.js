import keyBy from 'lodash/keyBy';
import { getWeekEnd } from '@/domain/dates';
import { listDailyIntake } from '@/storage/repositories/dailyIntake';
import { readDayTargets } from './dayTargets';

/**
 * Returns each day of readDayTargets with its `intake`: `{ kcal, proteinG }`, or null on a day
 * with no entries.
 */
export async function readDays(connection, startDate, endDate) {
  const dayTargets = await readDayTargets(connection, startDate, endDate);
  const intakeByDate = keyBy(await listDailyIntake(connection, startDate, endDate), 'date');
  return dayTargets.map((dayTarget) => {
    const intake = intakeByDate[dayTarget.date];
    return {
      ...dayTarget,
      intake: intake ? { kcal: intake.kcal, proteinG: intake.proteinG } : null,
    };
  });
}

export function getWeekDays({ database }, { weekStart }) {
  return database.runRead((connection) => readDays(connection, weekStart, getWeekEnd(weekStart)));
}
