import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** Replaces a footer's buttons while a long task runs. `progress` is from useLongTask. */
export function TaskProgress({ label, progress }) {
  return (
    <View style={styles.container}>
      <View style={styles.labelRow}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <Text variant="figure" color={colors.secondaryText}>
          {`${Math.round(progress * 100)}%`}
        </Text>
      </View>
      <ProgressBar fraction={progress} color={colors.text} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, justifyContent: 'center', minHeight: sizes.control },
  labelRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
