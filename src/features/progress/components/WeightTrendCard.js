import { StyleSheet, View } from 'react-native';
import { useGetWeightTrendQuery } from '@/api/measurements';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ReadError } from '@/shared/components/QueryContent';
import { Text } from '@/shared/components/Text';
import { formatMeasure } from '@/shared/format/measures';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors, spacing } from '@/shared/theme';
import { useMeasurementSheet } from '../hooks/useMeasurementSheet';
import { describeMissingReadings, describeTrend, NO_TREND_MESSAGE } from '../trendText';

// Non-breaking spaces keep the height of the lines while the trend loads.
const LOADING_LINES = { headline: '\u00a0', caption: '\u00a0' };

function createLines(summary, textOptions) {
  if (!summary.trend) {
    return { caption: describeMissingReadings(summary.missingReadingCount) };
  }
  return {
    headline: formatMeasure(summary.trend.value, 'weight', textOptions.units),
    caption: describeTrend(summary, { ...textOptions, dimension: 'weight' }),
  };
}

/** Today's half-width card. A future `date` shows the trend of today, and logs for today. */
export function WeightTrendCard({ date: selectedDate }) {
  const currentDate = useCurrentDate();
  const units = useUnits();
  const date = selectedDate < currentDate ? selectedDate : currentDate;
  const query = useGetWeightTrendQuery({ date });
  const { sheet, openSheet } = useMeasurementSheet();
  const summary = query.currentData;

  if (query.isError) {
    return <ReadError query={query} />;
  }
  const { headline, caption } = summary
    ? createLines(summary, { date, currentDate, units })
    : LOADING_LINES;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <Text variant="section" style={styles.label}>
          Weight trend
        </Text>
        <Text variant={headline ? 'subheading' : 'bodyStrong'}>{headline ?? NO_TREND_MESSAGE}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
      <Button
        variant="tinted"
        accent={colors.body}
        label="Log weight"
        onPress={() => openSheet({ date, previousReading: summary?.latestReading })}
      />
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  text: { flexGrow: 1 },
  label: { marginBottom: spacing.xs },
});
