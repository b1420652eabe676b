import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatQuantityInput } from '@/domain/quantities';
import { TextInput } from '@/shared/components/TextInput';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors, sizes, surfaces } from '@/shared/theme';
import { SET_FIELD_QUANTITIES, setTextChanged } from '../../state/workoutEditorSlice';

const MAX_TEXT_LENGTH = 7;

/** The 'weightKg' or 'reps' input of `set`. `isLast` marks the last input of the workout. */
export function SetInput({ set, fieldName, label, hasError, isLast, setInputs, style }) {
  const dispatch = useDispatch();
  const units = useUnits();
  const [isFocused, setIsFocused] = useState(false);
  const quantity = SET_FIELD_QUANTITIES[fieldName];

  return (
    <TextInput
      ref={setInputs.createRef(set.id, fieldName)}
      aria-label={label}
      variant="figureLarge"
      inputMode={quantity.decimalCount === 0 ? 'numeric' : 'decimal'}
      value={set.inputs?.[fieldName]?.text ?? formatQuantityInput(set[fieldName], quantity, units)}
      placeholder="–"
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      returnKeyType={isLast ? 'done' : 'next'}
      submitBehavior="submit"
      onChangeText={(text) => dispatch(setTextChanged({ setId: set.id, fieldName, text, units }))}
      onSubmitEditing={() => setInputs.focusNextField(set.id, fieldName)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        !set.completed && styles.pending,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...surfaces.input,
    alignSelf: 'stretch',
    borderColor: 'transparent',
    borderWidth: 1,
    minHeight: sizes.touchTarget,
    textAlign: 'center',
  },
  pending: { color: colors.secondaryText },
  focused: { borderColor: colors.training },
  invalid: { borderColor: colors.error },
});
