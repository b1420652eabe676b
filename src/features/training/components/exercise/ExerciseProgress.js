import { useState } from 'react';
import { addDays } from '@/domain/dates';
import { formatSignedNumber } from '@/domain/numbers';
import { getUnitSymbol } from '@/domain/units';
import { Columns } from '@/shared/components/Columns';
import { FigureTile } from '@/shared/components/FigureTile';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors, spacing } from '@/shared/theme';
import { formatSet, formatSetWeight, formatWeightFigure } from '../../format';
import { BodyweightChart, OneRepMaxChart } from './ExerciseCharts';

// A range ends at the exercise's last workout, so an exercise that is no longer done still has a chart.
const RANGES = [
  { value: 'weeks', label: '12 weeks', dayCount: 84 },
  { value: 'year', label: '1 year', dayCount: 365 },
  { value: 'all', label: 'All time', dayCount: null },
];
const MAX_TILE_TEXT_LENGTH = 7;

/** Returns the `points` that have a value of `metricName` and lie in `range`. */
function selectPoints(points, metricName, { dayCount }) {
  const metricPoints = points.filter((point) => point[metricName] !== null);
  if (dayCount === null || metricPoints.length === 0) {
    return metricPoints;
  }
  const startDate = addDays(metricPoints.at(-1).date, -dayCount);
  return metricPoints.filter((point) => point.date >= startDate);
}

function formatChange(points, metricName) {
  if (points.length < 2) {
    return '–';
  }
  const ratio = points.at(-1)[metricName] / points[0][metricName];
  return `${formatSignedNumber((ratio - 1) * 100)}%`;
}

/** A set that is too long for one line has its reps in the label. */
function TopSetTile({ topSet, units }) {
  const setText = formatSet(topSet, units);
  return setText.length <= MAX_TILE_TEXT_LENGTH ? (
    <FigureTile value={setText} label="Top set" />
  ) : (
    <FigureTile
      value={formatSetWeight(topSet.weightKg, units)}
      label={`Top set × ${topSet.reps}`}
    />
  );
}

/** The all-time bests and the charts of a getExerciseProgress result that has points. */
export function ExerciseProgress({ progress: { points, bests, topSet } }) {
  const units = useUnits();
  const { isNarrow } = useLayoutMode();
  const [rangeValue, setRangeValue] = useState(RANGES[0].value);
  const range = RANGES.find(({ value }) => value === rangeValue);
  const weightedPoints = selectPoints(points, 'oneRepMaxKg', range);
  const bodyweightPoints = selectPoints(points, 'bodyweightReps', range);
  const hasLongHistory = points[0].date < addDays(points.at(-1).date, -RANGES[0].dayCount);
  const oneRepMaxLabel = `${isNarrow ? '1RM' : 'Est. 1RM'}, ${getUnitSymbol('weight', units)}`;
  const change = topSet
    ? formatChange(weightedPoints, 'oneRepMaxKg')
    : formatChange(bodyweightPoints, 'bodyweightReps');

  return (
    <>
      <Columns gap={spacing.sm}>
        <FigureTile
          value={
            topSet ? formatWeightFigure(bests.oneRepMaxKg, units) : (bests.bodyweightReps ?? 0)
          }
          label={topSet ? oneRepMaxLabel : 'Best reps'}
          accent={colors.training}
        />
        {topSet && <TopSetTile topSet={topSet} units={units} />}
        <FigureTile value={change} label={range.label} />
      </Columns>
      {weightedPoints.length > 0 && <OneRepMaxChart points={weightedPoints} />}
      {bodyweightPoints.length > 0 && <BodyweightChart points={bodyweightPoints} />}
      {hasLongHistory && (
        <SegmentedControl
          label="Chart range"
          options={RANGES}
          value={rangeValue}
          onChange={setRangeValue}
        />
      )}
    </>
  );
}
