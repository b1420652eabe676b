import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { Field, getInputBoxStyle } from './Field';
import { Text } from './Text';
import { TextInput } from './TextInput';

/**
 * The text field `name` of a useSchemaForm `form`. With `nextName`, the return key is Next and
 * focuses that field. `suffix` is a unit shown inside the box. Other props go to the TextInput.
 */
export function TextField({ ref, form, name, nextName, label, hint, suffix, ...inputProps }) {
  const {
    field: { ref: registerInput, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current, []);
  // The form focuses the first invalid field, and setFocus finds the next one.
  useImperativeHandle(registerInput, () => ({ focus: () => inputRef.current?.focus() }), []);

  const nextFieldProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };

  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      <View style={getInputBoxStyle({ isFocused, hasError: Boolean(error) })}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...nextFieldProps}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="figureSmall" color={colors.secondaryText}>
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.control - 4, paddingVertical: spacing.sm },
});
