import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { getButtonColors } from './Button';
import { Touchable } from './Touchable';

/** A round button whose `label` is only spoken. See Button for `variant` and `accent`. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'neutral',
  accent = colors.text,
  style,
  ...touchableProps
}) {
  const buttonColors = getButtonColors(variant, accent);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: buttonColors.background }, style]}
      {...touchableProps}
    >
      <Icon color={buttonColors.icon} size={sizes.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.full,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});
