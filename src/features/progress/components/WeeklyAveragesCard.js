import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getWeekEnd } from '@/domain/dates';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Text } from '@/shared/components/Text';
import { formatDateRange } from '@/shared/format/dates';
import { formatMeasure, formatMeasureDifference } from '@/shared/format/measures';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors, spacing } from '@/shared/theme';

const COLLAPSED_WEEK_COUNT = 4;

function WeekRow({ weightAverage, waistAverage }) {
  const currentDate = useCurrentDate();
  const units = useUnits();
  const { isLargeText } = useLayoutMode();
  const { weekStart, value, previousValue } = weightAverage;
  const align = isLargeText ? 'left' : 'right';

  return (
    <View accessible style={[styles.row, !isLargeText && styles.columns]}>
      <View style={styles.week}>
        <Text variant="bodyStrong">
          {formatDateRange(weekStart, getWeekEnd(weekStart), currentDate)}
        </Text>
        {waistAverage && (
          <Text variant="caption">Waist {formatMeasure(waistAverage.value, 'length', units)}</Text>
        )}
      </View>
      <View>
        <Text variant="figure" align={align}>
          {formatMeasure(value, 'weight', units)}
        </Text>
        {previousValue !== null && (
          <Text variant="figureSmall" color={colors.body} align={align}>
            {formatMeasureDifference(value, previousValue, 'weight', units)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Lists the weeks of getProgress's `weight` and `waist` series, newest first. */
export const WeeklyAveragesCard = memo(function WeeklyAveragesCard({ weight, waist }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const weeks = [...weight.weeklyAverages].reverse();
  if (weeks.length === 0) {
    return null;
  }

  return (
    <>
      <SectionLabel>Weekly averages</SectionLabel>
      <RowGroup>
        {weeks.slice(0, isExpanded ? undefined : COLLAPSED_WEEK_COUNT).map((week) => (
          <WeekRow
            key={week.weekStart}
            weightAverage={week}
            waistAverage={waist.weeklyAverages.find(
              ({ weekStart }) => weekStart === week.weekStart,
            )}
          />
        ))}
        {weeks.length > COLLAPSED_WEEK_COUNT && (
          <ListRow
            title={isExpanded ? 'Show fewer weeks' : 'Show earlier weeks'}
            titleColor={colors.body}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  columns: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  week: { flexGrow: 1, flexShrink: 1 },
});
