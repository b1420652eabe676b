import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatQuantityInput } from '@/domain/quantities';
import { TextInput } from '@/shared/components/TextInput';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors, sizes, surfaces } from '@/shared/theme';
import { SET_FIELD_QUANTITIES, setTextChanged } from '../../state/workoutEditorSlice';

const MAX_TEXT_LENGTH = 7;
const MAX_REGULAR_TEXT_LENGTH = 5;

/** The 'weightKg' or 'reps' input of `set`. `isLast` marks the last input of the workout. */
export function SetInput({ set, fieldName, label, hasError, isLast, setInputs, style }) {
  const dispatch = useDispatch();
  const units = useUnits();
  const [isFocused, setIsFocused] = useState(false);
  const quantity = SET_FIELD_QUANTITIES[fieldName];
  const text =
    set.inputs?.[fieldName]?.text ?? formatQuantityInput(set[fieldName], quantity, units);

  return (
    <TextInput
      ref={setInputs.createRef(set.id, fieldName)}
      aria-label={label}
      variant="figureLarge"
      inputMode={quantity.decimalCount === 0 ? 'numeric' : 'decimal'}
      value={text}
      placeholder="–"
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      returnKeyType={isLast ? 'done' : 'next'}
      submitBehavior="submit"
      onChangeText={(newText) =>
        dispatch(setTextChanged({ setId: set.id, fieldName, text: newText, units }))
      }
      onSubmitEditing={() => setInputs.focusNextField(set.id, fieldName)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        text.length > MAX_REGULAR_TEXT_LENGTH && styles.condensed,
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
  condensed: { letterSpacing: -1.2 },
  pending: { color: colors.secondaryText },
  focused: { borderColor: colors.training },
  invalid: { borderColor: colors.error },
});
