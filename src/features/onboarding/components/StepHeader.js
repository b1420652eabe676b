import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { colors, radii, spacing } from '@/shared/theme';

export function StepHeader({ stepIndex, stepCount, onBack }) {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { backgroundColor: colors.outline, borderRadius: radii.full, flex: 1, height: 4 },
  reachedSegment: { backgroundColor: colors.text },
});
