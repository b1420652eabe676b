import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/domain/numbers';
import { Ring } from '@/shared/components/Ring';
import { Text } from '@/shared/components/Text';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { colors, spacing } from '@/shared/theme';

const NUTRIENTS = {
  calories: {
    label: 'Calories',
    unit: 'kcal',
    suffix: '',
    underText: 'kcal left',
    overText: 'kcal over',
  },
  protein: { label: 'Protein', unit: 'g', suffix: ' g', underText: 'to go', overText: 'over' },
};
const RING_SIZES = { narrow: 116, regular: 132, largeText: 190 };
const MAX_TITLE_LENGTH = 5;

/** Shows what is left of `target`. While `target` is undefined, the empty ring holds its place. */
export const IntakeRing = memo(function IntakeRing({ nutrient, eaten = 0, target }) {
  const { label, unit, suffix, underText, overText } = NUTRIENTS[nutrient];
  const { isNarrow, isLargeText } = useLayoutMode();
  const compactSize = isNarrow ? RING_SIZES.narrow : RING_SIZES.regular;
  const isLoaded = target !== undefined;
  const remaining = isLoaded ? target - Math.round(eaten) : 0;
  const remainingText = formatNumber(Math.abs(remaining));
  const headline = `${remainingText}${suffix}`;
  const spokenSummary = isLoaded
    ? `${label}: ${formatNumber(eaten)} of ${formatNumber(target)} ${unit}, ${remainingText} ${remaining < 0 ? 'over' : 'left'}`
    : `${label} loading`;

  return (
    <View accessible role="img" aria-label={spokenSummary} style={styles.container}>
      <Ring
        color={colors[nutrient]}
        fraction={isLoaded ? eaten / target : 0}
        size={isLargeText ? RING_SIZES.largeText : compactSize}
      >
        {isLoaded && (
          <>
            <Text variant={isNarrow || headline.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
              {headline}
            </Text>
            <Text variant="caption">{remaining < 0 ? overText : underText}</Text>
          </>
        )}
      </Ring>
      <Text variant="bodyStrong" color={colors[nutrient]} style={styles.label}>
        {label}
      </Text>
      <Text variant="figureSmall" color={colors.secondaryText} align="center">
        {isLoaded ? `${formatNumber(eaten)} / ${formatNumber(target)}${suffix}` : '–'}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  label: { marginTop: spacing.sm },
});
