import { countDaysBetween } from '@/domain/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useProfile } from '@/shared/hooks/useProfile';

const NEW_PROFILE_DAY_COUNT = 56;

/** Returns the range that Progress opens on. A new user's readings would not fill a longer one. */
export function useInitialWeekCount() {
  const onboardingDate = useProfile().disclaimerAcceptedAt.slice(0, 10);
  return countDaysBetween(onboardingDate, useCurrentDate()) < NEW_PROFILE_DAY_COUNT ? 4 : 12;
}
