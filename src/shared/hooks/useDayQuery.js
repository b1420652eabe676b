import { selectQueryContent } from '@/api/baseApi';
import { useGetWeekDaysQuery } from '@/api/days';
import { getWeekStart } from '@/domain/dates';

/**
 * Returns the query for the week of `date`, with `data` narrowed to that day:
 * `{ date, goal, baseKcal, targetKcal, targetProteinG, flexAdjustments, intake }`.
 */
export function useDayQuery(date) {
  const query = useGetWeekDaysQuery(
    { weekStart: getWeekStart(date) },
    { selectFromResult: selectQueryContent },
  );
  return { ...query, data: query.currentData?.find((day) => day.date === date) };
}
