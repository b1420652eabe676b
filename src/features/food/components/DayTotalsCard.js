import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumNutrients } from '@/domain/food';
import { formatNumber } from '@/domain/numbers';
import { FlexNotice } from '@/features/flex';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { colors, spacing } from '@/shared/theme';
import { formatGrams } from '../format';

/** A nutrient's total. With a `target` it has a bar in `color`; without one the figure is coloured. */
function NutrientTotal({ label, unit, color, value, target }) {
  const { isLargeText } = useLayoutMode();
  const hasTarget = target !== undefined;
  const spokenTarget = hasTarget ? ` of ${formatNumber(target)}` : '';
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} eaten: ${formatNumber(value)}${spokenTarget} ${unit}`}
      style={[
        hasTarget ? styles.totalWithTarget : styles.total,
        isLargeText && styles.largeTextTotal,
      ]}
    >
      <Text variant="caption">{label}</Text>
      <Text variant="figure" color={hasTarget ? colors.text : color}>
        {unit === 'g' ? formatGrams(value) : formatNumber(value)}
      </Text>
      {hasTarget && (
        <View style={styles.target}>
          <ProgressBar color={color} fraction={value / target} />
          <Text variant="figureSmall" color={colors.label}>
            of {formatNumber(target)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** `day` is a result of useDayQuery. */
export const DayTotalsCard = memo(function DayTotalsCard({ day, entries }) {
  const totals = sumNutrients(entries);
  const { isLargeText } = useLayoutMode();
  return (
    <Card>
      <View style={styles.totals}>
        <View style={[styles.totals, styles.targetPair, isLargeText && styles.fullWidthPair]}>
          <NutrientTotal
            label="Calories"
            unit="kcal"
            color={colors.calories}
            value={totals.kcal}
            target={day.targetKcal}
          />
          <NutrientTotal
            label="Protein"
            unit="g"
            color={colors.protein}
            value={totals.proteinG}
            target={day.targetProteinG}
          />
        </View>
        <View style={[styles.totals, isLargeText && styles.fullWidthPair]}>
          <NutrientTotal label="Carbs" unit="g" color={colors.carbs} value={totals.carbsG} />
          <NutrientTotal label="Fat" unit="g" color={colors.fat} value={totals.fatG} />
        </View>
      </View>
      <FlexNotice adjustments={day.flexAdjustments} />
    </Card>
  );
});

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  targetPair: { flexGrow: 1 },
  fullWidthPair: { width: '100%' },
  // Minimum widths keep the columns in place from one day to the next.
  total: { minWidth: 46 },
  totalWithTarget: { flexGrow: 1, minWidth: 58 },
  largeTextTotal: { flexGrow: 1, minWidth: '47%' },
  target: { gap: spacing.xs, marginTop: spacing.xs },
});
