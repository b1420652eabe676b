import { StyleSheet, View } from 'react-native';
import { useLayoutMode } from '../hooks/useLayoutMode';
import { colors, radii, sizes, spacing, surfaces } from '../theme';
import { RadioButton } from './RadioButton';
import { Text } from './Text';

/**
 * `options` are `{ value, label, spokenLabel? }`. `label` names the group for screen readers.
 * Segments have equal widths, unless `fitsLabels` sizes them by label, two to a line at
 * large text sizes.
 */
export function SegmentedControl({ label, options, value, onChange, fitsLabels = false }) {
  const { isLargeText } = useLayoutMode();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, fitsLabels && styles.wrappingTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioButton
            key={option.value}
            isSelected={isSelected}
            aria-label={option.spokenLabel ?? option.label}
            onSelect={() => onChange(option.value)}
            style={[
              styles.segment,
              fitsLabels ? styles.fittedSegment : styles.equalSegment,
              fitsLabels && isLargeText && styles.halfWidthSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? colors.text : colors.secondaryText}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </RadioButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...surfaces.card, borderRadius: radii.button, flexDirection: 'row', padding: 2 },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: {
    borderRadius: radii.input + 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  equalSegment: { flex: 1 },
  fittedSegment: { flexGrow: 1, minWidth: sizes.touchTarget },
  halfWidthSegment: { minWidth: '50%' },
  selectedSegment: { backgroundColor: colors.outline },
});
