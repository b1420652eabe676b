import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { colors, getMaxFontScale, textStyles } from '../theme';

/** An unframed input in the app's type. Forms use TextField and NumberField instead. */
export function TextInput({ variant = 'input', style, ...inputProps }) {
  // iOS centres a Text's glyphs in its lineHeight, but leaves an input's at the bottom of it.
  const { fontFamily, fontSize, letterSpacing } = textStyles[variant];
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.label}
      cursorColor={colors.text}
      // An iOS number pad has a Done key only when returnKeyType is set.
      returnKeyType="done"
      style={[{ fontFamily, fontSize, letterSpacing }, styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { color: colors.text, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0, padding: 0 },
});
