import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../hooks/usePlatform';
import { colors, radii, sizes, spacing, surfaces } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` are `{ value, label, spokenLabel? }`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { haptics } = usePlatform();

  function selectOption(option) {
    haptics.notifySelected();
    return onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.spokenLabel ?? option.label}
            onPress={() => selectOption(option)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? colors.text : colors.secondaryText}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...surfaces.card, borderRadius: radii.button, flexDirection: 'row', padding: 2 },
  segment: {
    borderRadius: radii.input + 1,
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.outline },
});
