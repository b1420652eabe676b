import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useGenerateReviewsMutation, useGetReviewStatusQuery } from '@/api/reviews';
import { useCurrentDate } from '@/shared/hooks/useCalendar';

/**
 * Runs generateReviews whenever the review status says that it is due. The status is read at launch,
 * on resume, when the date changes and after any write that could change it.
 */
export function ReviewGenerator() {
  const currentDate = useCurrentDate();
  const { currentData, isFetching, requestId, refetch } = useGetReviewStatusQuery({ currentDate });
  const [generateReviews] = useGenerateReviewsMutation();
  const dueRequestId = currentData?.isGenerationDue && !isFetching ? requestId : null;

  // Runs once per read, so a failed write is retried by the next read and not in a loop.
  useEffect(() => {
    if (dueRequestId) {
      generateReviews({ currentDate });
    }
  }, [dueRequestId, currentDate, generateReviews]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        refetch();
      }
    });
    return () => subscription.remove();
  }, [refetch]);

  return null;
}
