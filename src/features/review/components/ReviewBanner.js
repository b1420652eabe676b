import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useGetReviewStatusQuery } from '@/api/reviews';
import { LinkCard } from '@/shared/components/LinkCard';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { formatWeek } from '../formatWeek';

const TITLE = 'Your weekly review is ready';

/** Announces the previous week's review until it has been opened. */
export function ReviewBanner() {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const review = useGetReviewStatusQuery({ currentDate }).data?.newestReview;
  if (!review || review.viewedAt) {
    return null;
  }

  const week = formatWeek(review.weekStart, currentDate);
  return (
    <LinkCard
      isHighlighted
      icon={CalendarCheck}
      accent={colors.protein}
      title={TITLE}
      subtitle={week}
      aria-label={`${TITLE}, ${week}`}
      onPress={() => navigation.navigate(ROUTES.reviewDetail, { weekStart: review.weekStart })}
    />
  );
}
