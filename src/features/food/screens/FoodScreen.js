import { selectQueryContent } from '@/api/baseApi';
import { useGetFoodLogQuery } from '@/api/foodEntries';
import { MEALS } from '@/domain/meals';
import { DayHeader } from '@/shared/components/DayHeader';
import { ReadError, Skeleton } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { WeekSelector } from '@/shared/components/WeekSelector';
import { useSelectedDate } from '@/shared/hooks/useCalendar';
import { useDayQuery } from '@/shared/hooks/useDayQuery';
import { useDeferredWhileHidden } from '@/shared/hooks/useDeferredWhileHidden';
import { DayLog } from '../components/DayLog';
import { DayTotalsCard } from '../components/DayTotalsCard';

const TOTALS_HEIGHT = 104;
const MEAL_HEIGHT = 115;

function DayContent({ date }) {
  const dayQuery = useDayQuery(date);
  const logQuery = useGetFoodLogQuery({ date }, { selectFromResult: selectQueryContent });
  // `currentData`, because `data` would still hold the previous date's entries.
  const log = useDeferredWhileHidden(logQuery.currentData);
  const day = useDeferredWhileHidden(dayQuery.data);

  const failedQueries = [logQuery, dayQuery].filter((query) => query.isError);
  if (failedQueries.length > 0) {
    const refetch = () => failedQueries.forEach((query) => query.refetch());
    return <ReadError query={{ error: failedQueries[0].error, refetch }} />;
  }
  if (!log || !day) {
    return (
      <>
        <Skeleton height={TOTALS_HEIGHT} />
        {MEALS.map((meal) => (
          <Skeleton key={meal} height={MEAL_HEIGHT} />
        ))}
      </>
    );
  }
  return (
    <>
      <DayTotalsCard day={day} entries={log.entries} />
      <DayLog date={date} entries={log.entries} previousMeals={log.previousMeals} />
    </>
  );
}

export function FoodScreen() {
  const date = useSelectedDate();
  return (
    <Screen header={<DayHeader title="Food" />}>
      <WeekSelector />
      <DayContent date={date} />
    </Screen>
  );
}
