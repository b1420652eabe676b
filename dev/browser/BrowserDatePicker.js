import { colors, fontFamilies, radii, spacing } from '@/shared/theme';

const INPUT_STYLE = {
  background: colors.input,
  border: 'none',
  borderRadius: radii.input,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fontFamilies.regular,
  fontSize: 17,
  padding: spacing.lg,
};

export function BrowserDatePicker({ value, minimumDate, maximumDate, onChange }) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}
BrowserDatePicker.isInline = true;
