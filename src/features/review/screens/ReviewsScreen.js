import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useGetReviewsInfiniteQuery } from '@/api/reviews';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekEnd } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { MIN_LOGGED_DAY_COUNT } from '@/domain/weeklyReview';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { listPagedItems, ListScreen } from '@/shared/components/ListScreen';
import { Divider, RowGroupItem } from '@/shared/components/RowGroup';
import { StackHeader } from '@/shared/components/StackHeader';
import { formatDateRange, formatShortDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { ReviewRow } from '../components/ReviewRow';

/** One row for all the weeks between two listed reviews, or nothing when they are adjacent. */
function EmptyWeeksRow({ olderWeekStart, newerWeekStart }) {
  const currentDate = useCurrentDate();
  const startDate = addDays(olderWeekStart, DAYS_PER_WEEK);
  const weekCount = countDaysBetween(startDate, newerWeekStart) / DAYS_PER_WEEK;
  return (
    weekCount > 0 && (
      <>
        <Divider />
        <ListRow
          accessible
          title={`${formatCount(weekCount, 'week')} without entries`}
          titleColor={colors.secondaryText}
          subtitle={formatDateRange(startDate, addDays(newerWeekStart, -1), currentDate)}
        />
      </>
    )
  );
}

export function ReviewsScreen({ navigation }) {
  const currentDate = useCurrentDate();
  const query = useGetReviewsInfiniteQuery({ currentDate });
  const reviews = listPagedItems(query);
  const nextMonday = formatShortDate(addDays(getWeekEnd(currentDate), 1), currentDate);

  function renderReview({ item: review, index }) {
    const olderReview = reviews[index + 1];
    return (
      <RowGroupItem isFirst={index === 0} isLast={!olderReview}>
        <ReviewRow review={review} />
        {olderReview && (
          <EmptyWeeksRow olderWeekStart={olderReview.weekStart} newerWeekStart={review.weekStart} />
        )}
      </RowGroupItem>
    );
  }

  return (
    <ListScreen
      header={<StackHeader title="Weekly reviews" />}
      query={query}
      items={reviews}
      keyExtractor={(review) => review.weekStart}
      renderItem={renderReview}
      emptyState={
        <EmptyState
          icon={CalendarCheck}
          accent={colors.protein}
          title="No reviews yet"
          message={`Your first arrives on Monday ${nextMonday}. Log food on ${MIN_LOGGED_DAY_COUNT} days of a week, and its review will tell you what to focus on.`}
        >
          <Button
            label="Log food"
            accent={colors.calories}
            onPress={() => navigation.popTo(ROUTES.tabs, { screen: ROUTES.food })}
          />
        </EmptyState>
      }
    />
  );
}
