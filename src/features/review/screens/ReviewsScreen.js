import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useGetReviewsInfiniteQuery } from '@/api/reviews';
import { addDays, getWeekEnd } from '@/domain/dates';
import { MIN_LOGGED_DAY_COUNT } from '@/domain/weeklyReview';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { listPagedItems, ListScreen } from '@/shared/components/ListScreen';
import { RowGroupItem } from '@/shared/components/RowGroup';
import { StackHeader } from '@/shared/components/StackHeader';
import { formatShortDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { EmptyWeeksRow } from '../components/EmptyWeeksRow';
import { ReviewRow } from '../components/ReviewRow';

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
