import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { addDays, countDaysBetween, DAYS_PER_WEEK } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { ListRow } from '@/shared/components/ListRow';
import { Divider } from '@/shared/components/RowGroup';
import { formatDateRange } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { colors } from '@/shared/theme';

/** One row for all the weeks between two listed reviews, or nothing when they are adjacent. */
export function EmptyWeeksRow({ olderWeekStart, newerWeekStart }) {
  const currentDate = useCurrentDate();
  const { isNarrow } = useLayoutMode();
  const startDate = addDays(olderWeekStart, DAYS_PER_WEEK);
  const weekCount = countDaysBetween(startDate, newerWeekStart) / DAYS_PER_WEEK;
  if (weekCount === 0) {
    return null;
  }

  return (
    <>
      <Divider />
      <ListRow
        accessible
        icon={isNarrow ? undefined : Ellipsis}
        accent={colors.secondaryText}
        title={`${formatCount(weekCount, 'week')} without entries`}
        titleColor={colors.secondaryText}
        subtitle={formatDateRange(startDate, addDays(newerWeekStart, -1), currentDate)}
      />
    </>
  );
}
