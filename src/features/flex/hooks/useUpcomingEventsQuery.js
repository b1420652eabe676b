import { useMemo } from 'react';
import { useGetFlexBudgetQuery } from '@/api/flexEvents';
import { listUpcomingEvents } from '@/domain/flexAdjustments';
import { useCurrentDate } from '@/shared/hooks/useCalendar';

/** Returns the budget query, with `data` narrowed to the upcoming events, soonest first. */
export function useUpcomingEventsQuery() {
  const currentDate = useCurrentDate();
  const query = useGetFlexBudgetQuery({ currentDate });
  const events = useMemo(
    () => query.data && listUpcomingEvents(query.data, currentDate),
    [query.data, currentDate],
  );
  return { ...query, data: events };
}
