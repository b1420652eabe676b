// `points` come from getExerciseProgress, and all have a value of the chart's metric.
import { formatCompactNumber, formatCount } from '@/domain/numbers';
import { convertFromMetric, getUnitSymbol } from '@/domain/units';
import { Card } from '@/shared/components/Card';
import { TimeSeriesChart } from '@/shared/components/TimeSeriesChart';
import { formatSpokenDate } from '@/shared/format/dates';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme';

const CHART_HEIGHT = 170;
const MIN_WEIGHT_SPAN = 10;
const MIN_REPS_SPAN = 4;

/** Returns one `{ date, value }` for each date: the higher value, if it has two workouts. */
function listDailyMaxima(points, getValue) {
  const valuesByDate = new Map();
  for (const point of points) {
    valuesByDate.set(point.date, Math.max(getValue(point), valuesByDate.get(point.date) ?? 0));
  }
  return [...valuesByDate].map(([date, value]) => ({ date, value }));
}

function ChartCard({ label, points, extraSeries = [], formatValue, minSpan }) {
  const describePoint = ({ date, value }) => `${formatValue(value)} on ${formatSpokenDate(date)}`;
  const [first, last] = [points[0], points.at(-1)];
  const summary =
    first === last
      ? `${label}: ${describePoint(last)}`
      : `${label}: from ${describePoint(first)} to ${describePoint(last)}`;
  const mainSeries = { label, color: colors.training, kind: 'line', hasMarkers: true, points };

  return (
    <Card>
      <TimeSeriesChart
        series={[mainSeries, ...extraSeries]}
        startDate={first.date}
        endDate={last.date}
        formatValue={formatValue}
        summary={summary}
        minSpan={minSpan}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}

export function OneRepMaxChart({ points }) {
  const units = useUnits();
  const listWeights = (metricName) =>
    listDailyMaxima(points, (point) => convertFromMetric(point[metricName], 'weight', units));
  const topSetSeries = {
    label: 'Top set',
    color: colors.secondaryText,
    kind: 'dashed',
    points: listWeights('heaviestWeightKg'),
  };
  return (
    <ChartCard
      label="Est. 1RM"
      points={listWeights('oneRepMaxKg')}
      extraSeries={[topSetSeries]}
      formatValue={(value) => `${formatCompactNumber(value)} ${getUnitSymbol('weight', units)}`}
      minSpan={MIN_WEIGHT_SPAN}
    />
  );
}

export function BodyweightChart({ points }) {
  return (
    <ChartCard
      label="Best bodyweight set"
      points={listDailyMaxima(points, (point) => point.bodyweightReps)}
      formatValue={(value) => formatCount(value, 'rep')}
      minSpan={MIN_REPS_SPAN}
    />
  );
}
