import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { getInputBoxStyle } from './Field';
import { Text } from './Text';
import { TextInput } from './TextInput';

/**
 * A framed TextInput with the spoken `label`. `suffix` is a unit shown inside the box. With
 * `onNext`, the return key is Next and keeps the keyboard open. Other props go to the TextInput.
 */
export function InputBox({ label, suffix, hasError, onNext, boxStyle, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const nextKeyProps = onNext && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };

  return (
    <View style={[getInputBoxStyle({ isFocused, hasError }), boxStyle]}>
      <TextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...nextKeyProps}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <Text variant="figureSmall" color={colors.secondaryText}>
          {suffix}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.control - 4, paddingVertical: spacing.sm },
});
