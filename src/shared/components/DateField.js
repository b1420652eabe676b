import Calendar from 'lucide-react-native/icons/calendar';
import { useContext, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { formatRelativeDate } from '../format/dates';
import { useCurrentDate } from '../hooks/useCalendar';
import { usePlatform } from '../hooks/usePlatform';
import { colors, sizes, spacing } from '../theme';
import { BoundedDatePicker, DatePrompt } from './DatePrompt';
import { Field, getInputBoxStyle } from './Field';
import { IsInSheetContext } from './SheetPanel';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * The date field `name` of a useSchemaForm `form`. While its value is null it shows `placeholder`,
 * and the picker opens at `initialDate`. See DatePrompt for the picker's options.
 */
export function DateField({
  form,
  name,
  label,
  placeholder,
  initialDate,
  formatValue = formatRelativeDate,
  ...pickerProps
}) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const { DatePicker } = usePlatform();
  const currentDate = useCurrentDate();
  // iOS cannot present a second modal over a sheet, so there the picker expands in place.
  const expandsInPlace = useContext(IsInSheetContext) && DatePicker.isInline;
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatValue(value, currentDate) : placeholder;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} errorMessage={error?.message}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={togglePicker}
        style={getInputBoxStyle({ isFocused: isOpen, hasError: Boolean(error) })}
      >
        <Text variant="input" color={value ? colors.text : colors.label} style={styles.text}>
          {text}
        </Text>
        <Calendar color={colors.secondaryText} size={sizes.icon} />
      </Touchable>
      {isOpen && expandsInPlace && (
        <BoundedDatePicker value={value ?? initialDate} onChange={onChange} {...pickerProps} />
      )}
      {isOpen && !expandsInPlace && (
        <DatePrompt
          title={label}
          value={value ?? initialDate}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
