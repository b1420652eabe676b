import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatCount } from '@/domain/numbers';
import { calculateBests } from '@/domain/strength';
import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroupItem } from '@/shared/components/RowGroup';
import { formatWeekdayDate } from '@/shared/format/dates';
import { formatMeasure } from '@/shared/format/measures';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useUnits } from '@/shared/hooks/useProfile';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { formatSets } from '../../format';

/** One workout's sets of the exercise, with their best estimated 1RM or else their best reps. */
export const ExerciseHistoryRow = memo(function ExerciseHistoryRow({
  workout,
  isBest,
  isReadOnly,
  ...groupProps
}) {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const units = useUnits();
  const { oneRepMaxKg, bodyweightReps } = calculateBests(workout.sets);
  const openWorkout = () => navigation.navigate(ROUTES.workoutDetail, { workoutId: workout.id });

  return (
    <RowGroupItem {...groupProps}>
      <ListRow
        title={formatWeekdayDate(workout.date, currentDate)}
        subtitle={formatSets(workout.sets, units)}
        value={
          oneRepMaxKg === null
            ? formatCount(bodyweightReps ?? 0, 'rep')
            : formatMeasure(oneRepMaxKg, 'weight', units)
        }
        badge={isBest && <Badge label="Best" accent={colors.training} />}
        {...(!isReadOnly && { onPress: openWorkout })}
      />
    </RowGroupItem>
  );
});
