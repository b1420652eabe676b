import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/domain/numbers';
import { BarChart } from '@/shared/components/BarChart';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { formatDate } from '@/shared/format/dates';
import { colors, spacing } from '@/shared/theme';

export const WEEK_CARD_HEIGHT = 142;
const BAR_HEIGHT = 56;

/** `days` is the result of getTrainingWeek. */
export function TrainingWeekCard({ days }) {
  const workoutCountText = formatCount(sumBy(days, 'workoutCount'), 'workout');
  const setCount = sumBy(days, 'setCount');
  const dayDescriptions = days
    .filter((day) => day.setCount > 0)
    .map((day) => `${formatDate(day.date, 'cccc')} ${formatCount(day.setCount, 'set')}`);
  const bars = days.map((day) => ({
    key: day.date,
    label: formatDate(day.date, 'ccccc'),
    value: day.setCount,
    color: colors.training,
  }));

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="section">This week</Text>
        <Text variant="caption">
          {setCount > 0
            ? `${workoutCountText} · ${formatCount(setCount, 'set')}`
            : 'No workouts yet'}
        </Text>
      </View>
      <BarChart
        bars={bars}
        height={BAR_HEIGHT}
        summary={[`${workoutCountText} this week`, ...dayDescriptions].join(', ')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
