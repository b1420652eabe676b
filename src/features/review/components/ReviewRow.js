import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatCount, formatNumber } from '@/domain/numbers';
import { ListRow } from '@/shared/components/ListRow';
import { formatMeasureChange } from '@/shared/format/measures';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { useUnits } from '@/shared/hooks/useProfile';
import { ROUTES } from '@/shared/routes';
import { formatWeek } from '../formatWeek';
import { GUIDANCE_TOPICS } from '../guidanceTopics';

export const ReviewRow = memo(function ReviewRow({ review }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { isNarrow } = useLayoutMode();
  const { weekStart, guidance, weightTrendChangeKg } = review;
  const week = formatWeek(weekStart, useCurrentDate());
  const subtitle = review.hasEnoughData
    ? `${formatNumber(review.avgKcal)} kcal · ${formatCount(review.workouts, 'workout')}`
    : guidance[0].title;
  const trendChange =
    weightTrendChangeKg === null
      ? undefined
      : formatMeasureChange(weightTrendChangeKg, 'weight', units);

  return (
    <ListRow
      {...(!isNarrow && GUIDANCE_TOPICS[guidance[0].topic])}
      title={week}
      subtitle={subtitle}
      value={trendChange}
      aria-label={[week, subtitle, trendChange].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(ROUTES.reviewDetail, { weekStart })}
    />
  );
});
