import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { colors, getMaxFontScale, textStyles } from '../theme';

/** An unframed input in the app's type. Forms use TextField and NumberField instead. */
export function TextInput({ variant = 'input', style, ...inputProps }) {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.label}
      cursorColor={colors.text}
      // An iOS number pad has a Done key only when returnKeyType is set.
      returnKeyType="done"
      style={[textStyles[variant], styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { color: colors.text, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0, padding: 0 },
});
