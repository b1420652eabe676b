import { memo } from 'react';
import { DAYS_PER_WEEK } from '@/domain/dates';
import { formatCount, formatNumber } from '@/domain/numbers';
import { TREND_WINDOW_DAYS } from '@/domain/trend';
import { convertFromMetric, getUnitSymbol } from '@/domain/units';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ChartHeadline } from '@/shared/components/ChartHeadline';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { TimeSeriesChart } from '@/shared/components/TimeSeriesChart';
import { formatShortDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme';
import { describeTrend, NO_TREND_MESSAGE } from '../trendText';

const MIN_WEEKLY_LINE_POINT_COUNT = 3;
// In kg or cm: a value axis with less range would magnify ordinary fluctuation.
const MIN_AXIS_SPAN = 2;
const EMPTY_HINTS = {
  weight: 'Log your weight, or choose a longer range.',
  length: 'Add it when you log a weight. The tape can show changes that the scale misses.',
};

/** Without a trend, as for someone who measures once a week, weekly averages draw the line. */
function createChartSeries({ readings, trendPoints, weeklyAverages, summary }, convertValue) {
  const weeklyPoints = weeklyAverages.filter(({ date }) => date >= readings[0].date);
  const hasWeeklyLine = !summary.trend && weeklyPoints.length >= MIN_WEEKLY_LINE_POINT_COUNT;
  return [
    { label: 'Logged', kind: 'dots', points: readings },
    {
      label: 'Weekly average',
      kind: 'dashed',
      points: hasWeeklyLine ? weeklyPoints : [],
      maxGapDays: 2 * DAYS_PER_WEEK,
    },
    { label: 'Trend', kind: 'line', points: trendPoints, maxGapDays: 1 },
  ].map((series) => ({
    ...series,
    color: colors.body,
    points: series.points.map(({ date, value }) => ({ date, value: convertValue(value) })),
  }));
}

/** The headline and chart of one `series` of getProgress. `dimension` is 'weight' or 'length'. */
export const TrendCard = memo(function TrendCard({ name, dimension, series, range }) {
  const currentDate = useCurrentDate();
  const units = useUnits();
  const { readings, summary } = series;

  if (readings.length === 0) {
    return (
      <Card>
        <ChartHeadline label={`${name} trend`} />
        <Text variant="caption">
          No {name.toLowerCase()} logged in these weeks. {EMPTY_HINTS[dimension]}
        </Text>
      </Card>
    );
  }

  const symbol = getUnitSymbol(dimension, units);
  const convertValue = (value) => convertFromMetric(value, dimension, units);
  const formatValue = (displayValue) => `${formatNumber(displayValue, 1)} ${symbol}`;
  const describeReading = ({ date, value }) =>
    `${formatValue(convertValue(value))} on ${formatShortDate(date, currentDate)}`;
  const badgeLabel = describeTrend(summary, { date: range.endDate, currentDate, dimension, units });
  const spokenSummary =
    `${name} chart, ${formatCount(readings.length, 'reading')}: ` +
    `from ${describeReading(readings[0])} to ${describeReading(readings.at(-1))}`;

  return (
    <Card>
      <ChartHeadline
        label={summary.trend ? `${name} trend` : `Latest ${name.toLowerCase()}`}
        value={formatNumber(convertValue((summary.trend ?? summary.latestReading).value), 1)}
        suffix={symbol}
        badge={
          <Badge
            label={badgeLabel}
            accent={summary.missingReadingCount === 0 ? colors.body : undefined}
          />
        }
      />
      <TimeSeriesChart
        series={createChartSeries(series, convertValue)}
        startDate={range.startDate}
        endDate={range.endDate}
        minSpan={convertValue(MIN_AXIS_SPAN)}
        formatValue={formatValue}
        summary={spokenSummary}
      />
      {summary.missingReadingCount > 0 && (
        <Notice>
          <Text variant="captionStrong">{NO_TREND_MESSAGE}</Text>
          {'\n'}
          {formatCount(summary.missingReadingCount, 'more reading')} within {TREND_WINDOW_DAYS} days
        </Notice>
      )}
    </Card>
  );
});
