import { StyleSheet, View } from 'react-native';
import { useGetWeightTrendQuery } from '@/api/measurements';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ReadError } from '@/shared/components/QueryContent';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/format/dates';
import { formatMeasure } from '@/shared/format/measures';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors, spacing } from '@/shared/theme';
import { useMeasurementSheet } from '../hooks/useMeasurementSheet';
import { describeTrend, NO_TREND_MESSAGE } from '../trendText';

// Non-breaking spaces keep the height of the lines while the trend loads.
const LOADING_LINES = { label: 'Weight', headline: '\u00a0', caption: '\u00a0' };

function createLines(summary, { date, currentDate, units, isNarrow }) {
  const { trend, latestReading, missingReadingCount } = summary;
  if (trend) {
    return {
      label: isNarrow ? 'Trend' : 'Weight trend',
      headline: formatMeasure(trend.value, 'weight', units),
      caption: describeTrend(summary, { date, currentDate, units, dimension: 'weight' }),
    };
  }
  const isOld = latestReading && latestReading.date !== date;
  return {
    label: isOld ? `Weight, ${formatShortDate(latestReading.date, currentDate)}` : 'Weight',
    headline: latestReading ? formatMeasure(latestReading.value, 'weight', units) : 'Not logged',
    caption: `${NO_TREND_MESSAGE} (${missingReadingCount}\u00a0more)`,
  };
}

/** Today's half-width card. A future `date` shows the trend of today, and logs for today. */
export function WeightTrendCard({ date: selectedDate }) {
  const currentDate = useCurrentDate();
  const units = useUnits();
  const { isNarrow } = useLayoutMode();
  const date = selectedDate < currentDate ? selectedDate : currentDate;
  const query = useGetWeightTrendQuery({ date });
  const { sheet, logWeight } = useMeasurementSheet(date);
  const { label, headline, caption } = query.currentData
    ? createLines(query.currentData, { date, currentDate, units, isNarrow })
    : LOADING_LINES;

  return (
    <>
      {query.isError ? (
        <ReadError query={query} />
      ) : (
        <Card style={styles.card}>
          <View accessible>
            <Text variant="section" style={styles.label}>
              {label}
            </Text>
            <Text variant="subheading">{headline}</Text>
            <Text variant="caption">{caption}</Text>
          </View>
          <Button
            variant="tinted"
            accent={colors.body}
            label="Log weight"
            onPress={logWeight}
            style={styles.button}
          />
        </Card>
      )}
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  label: { marginBottom: spacing.xs },
  // The default padding would wrap the label on a small phone.
  button: { paddingHorizontal: spacing.xs },
});
