import { useEffect } from 'react';
import { selectQueryContent } from '@/api/baseApi';
import { reviewsApi, useGetReviewQuery } from '@/api/reviews';
import { getPreviousWeekStart } from '@/domain/weeklyReview';
import { MaintenanceOffer } from '@/features/progress';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { Text } from '@/shared/components/Text';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useUntrackedWrite } from '@/shared/hooks/useUntrackedWrite';
import { CaloriesCard } from '../components/CaloriesCard';
import { GuidanceCard } from '../components/GuidanceCard';
import { ProteinCard } from '../components/ProteinCard';
import { WeekFigures } from '../components/WeekFigures';
import { formatWeek } from '../formatWeek';

const SKELETON_HEIGHT = 480;

export function ReviewDetailScreen({ route }) {
  const { weekStart } = route.params;
  const currentDate = useCurrentDate();
  const reviewQuery = useGetReviewQuery({ weekStart }, { selectFromResult: selectQueryContent });
  const markReviewViewed = useUntrackedWrite(reviewsApi.endpoints.markReviewViewed);
  const isShown = reviewQuery.data !== undefined;

  useEffect(() => {
    if (isShown) {
      markReviewViewed({ weekStart });
    }
  }, [isShown, weekStart, markReviewViewed]);

  return (
    <Screen header={<StackHeader title="Weekly review" />}>
      <Text variant="title" role="heading">
        {formatWeek(weekStart, currentDate)}
      </Text>
      <QueryContent query={reviewQuery} skeletonHeight={SKELETON_HEIGHT}>
        {(review) => (
          <>
            <GuidanceCard lines={review.guidance} />
            {review.hasEnoughData && <CaloriesCard review={review} />}
            {review.hasEnoughData && <ProteinCard review={review} />}
            <WeekFigures review={review} />
            {weekStart === getPreviousWeekStart(currentDate) && <MaintenanceOffer />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
