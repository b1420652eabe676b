import { formatNumber } from '@/domain/numbers';
import { Columns } from '@/shared/components/Columns';
import { FigureTile } from '@/shared/components/FigureTile';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { formatMeasure, formatMeasureChange } from '@/shared/format/measures';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors, spacing } from '@/shared/theme';

const MISSING_FIGURE = '–';

/** The training, body and Flex figures of a review, which every week shows. */
export function WeekFigures({ review }) {
  const units = useUnits();
  const { workouts, setCount, avgWeightKg, weightTrendChangeKg, avgWaistCm, waistChangeCm } =
    review;
  const hasTrend = weightTrendChangeKg !== null;

  return (
    <>
      <Columns gap={spacing.sm}>
        <FigureTile
          value={formatNumber(workouts)}
          label={workouts === 1 ? 'Workout' : 'Workouts'}
          accent={colors.training}
        />
        <FigureTile
          value={
            hasTrend ? formatMeasureChange(weightTrendChangeKg, 'weight', units) : MISSING_FIGURE
          }
          label={hasTrend ? 'Trend' : 'No trend'}
          accent={colors.body}
        />
        <FigureTile
          value={formatNumber(review.flexKcalUsed)}
          label="Flex kcal"
          accent={colors.flex}
        />
      </Columns>
      <RowGroup>
        <ListRow accessible title="Days logged" value={`${review.daysLogged} of 7`} />
        {setCount > 0 && <ListRow accessible title="Sets" value={formatNumber(setCount)} />}
        {avgWeightKg !== null && (
          <ListRow
            accessible
            title="Average weight"
            value={formatMeasure(avgWeightKg, 'weight', units)}
          />
        )}
        {avgWaistCm !== null && (
          <ListRow
            accessible
            title="Average waist"
            subtitle={
              waistChangeCm !== null &&
              `${formatMeasureChange(waistChangeCm, 'length', units)} vs the week before`
            }
            value={formatMeasure(avgWaistCm, 'length', units)}
          />
        )}
      </RowGroup>
    </>
  );
}
