import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/domain/numbers';
import { Text } from '@/shared/components/Text';
import { formatTargets } from '@/shared/format/targetChange';
import { colors, spacing } from '@/shared/theme';

/** Previews `targets` above a footer's button. */
export function TargetsLine({ label, targets }) {
  const textProps = { maxFontSizeMultiplier: 1.3 };
  return (
    <View
      accessible
      role="status"
      aria-label={`${label}: ${formatTargets(targets)}`}
      style={styles.line}
    >
      <Text color={colors.secondaryText} style={styles.label} {...textProps}>
        {label}
      </Text>
      <Text variant="figure" color={colors.calories} {...textProps}>
        {formatNumber(targets.targetKcal)} kcal
      </Text>
      <Text variant="figure" color={colors.protein} {...textProps}>
        {formatNumber(targets.targetProteinG)} g
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
