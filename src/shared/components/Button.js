import { StyleSheet } from 'react-native';
import { colors, createTint, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function getButtonColors(variant, accent) {
  return {
    filled: { background: accent, label: colors.page, icon: colors.page },
    tinted: { background: createTint(accent), label: accent, icon: accent },
    neutral: { background: colors.input, label: colors.text, icon: accent },
    plain: { background: 'transparent', label: accent, icon: accent },
  }[variant];
}

/**
 * `variant`: 'filled' (the screen's main action), 'tinted', 'neutral' or 'plain'.
 * `size`: 'large' (52 high) or 'pill' (44 high). `icon` is a Lucide component.
 */
export function Button({
  label,
  icon: Icon,
  accent = colors.text,
  variant = 'filled',
  size = variant === 'filled' ? 'large' : 'pill',
  style,
  ...touchableProps
}) {
  const buttonColors = getButtonColors(variant, accent);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[size], { backgroundColor: buttonColors.background }, style]}
      {...touchableProps}
    >
      {Icon && <Icon color={buttonColors.icon} size={size === 'large' ? sizes.icon : 18} />}
      <Text
        variant={size === 'large' ? 'subheading' : 'bodyStrong'}
        color={buttonColors.label}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: 6, justifyContent: 'center' },
  large: {
    borderRadius: radii.button,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pill: {
    borderRadius: sizes.touchTarget / 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
