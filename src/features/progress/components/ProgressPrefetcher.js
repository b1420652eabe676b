import { useEffect, useState } from 'react';
import { progressApi } from '@/api/progress';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useInitialWeekCount } from '../hooks/useInitialWeekCount';

// Long enough for the reads behind Today to be queued first.
const START_DELAY_MS = 100;

/** Keeps the data of Progress in the cache, so that the tab opens with its chart already drawn. */
export function ProgressPrefetcher() {
  const [isStarted, setIsStarted] = useState(false);
  progressApi.endpoints.getProgress.useQuerySubscription(
    { weekCount: useInitialWeekCount(), currentDate: useCurrentDate() },
    { skip: !isStarted },
  );

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsStarted(true), START_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return null;
}
