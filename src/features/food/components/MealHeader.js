import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { sumNutrients } from '@/domain/food';
import { MEAL_LABELS } from '@/domain/meals';
import { formatNumber } from '@/domain/numbers';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { colors, spacing } from '@/shared/theme';
import { formatGrams, formatKcal, formatMeal, MACROS } from '../format';

function MealTotals({ meal, totals }) {
  const spokenMacros = MACROS.map(
    ({ name, label }) => `${formatGrams(totals[name])} ${label.toLowerCase()}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[`${MEAL_LABELS[meal]} total: ${formatKcal(totals.kcal)}`, ...spokenMacros].join(
        ', ',
      )}
      style={styles.totals}
    >
      <Text variant="figureSmall" color={colors.secondaryText}>
        {formatKcal(totals.kcal)}
      </Text>
      <View style={styles.totals}>
        {MACROS.map(({ name, label, color }) => (
          <Text key={name} variant="figureSmall" color={color}>
            {`${formatNumber(totals[name])}${label[0]}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function MealHeader({ meal, entries, onPressAdd, onPressCopy }) {
  const { isNarrow, isLargeText } = useLayoutMode();
  const hasTotalsLine = isNarrow || isLargeText;
  const hasEntries = entries.length > 0;
  const totals = hasEntries && <MealTotals meal={meal} totals={sumNutrients(entries)} />;
  return (
    <View style={styles.header}>
      <View style={[styles.titles, isLargeText && styles.unshrinkableTitles]}>
        <Text variant="subheading" role="heading">
          {MEAL_LABELS[meal]}
        </Text>
        {!hasTotalsLine && totals}
      </View>
      {hasEntries && (
        <IconButton
          variant="plain"
          icon={Copy}
          accent={colors.label}
          label={`Copy ${formatMeal(meal)}`}
          onPress={onPressCopy}
        />
      )}
      <Button
        variant="plain"
        icon={Plus}
        accent={colors.calories}
        label="Add"
        aria-label={`Add to ${formatMeal(meal)}`}
        onPress={onPressAdd}
        style={styles.addButton}
      />
      {hasTotalsLine && <View style={styles.totalsLine}>{totals}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flexBasis: 0, flexGrow: 1, gap: 2, paddingVertical: 2 },
  unshrinkableTitles: { flexBasis: 'auto' },
  totalsLine: { paddingRight: spacing.lg, width: '100%' },
  totals: { columnGap: spacing.sm, flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap' },
  addButton: { paddingLeft: spacing.xs, paddingRight: spacing.lg },
});
