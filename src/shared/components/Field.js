import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, surfaces } from '../theme';
import { ErrorMessage } from './ErrorMessage';
import { Text } from './Text';

/** A labelled control with its error, or else its `hint`, below it. */
export function Field({ label, hint, errorMessage, children }) {
  return (
    <View style={styles.field}>
      {Boolean(label) && <Text variant="caption">{label}</Text>}
      {children}
      <ErrorMessage message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <Text variant="caption" color={colors.label}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Returns the style of the box around an input. */
export function getInputBoxStyle({ isFocused, hasError }) {
  return [styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    ...surfaces.input,
    alignItems: 'center',
    borderColor: 'transparent',
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md + 2,
  },
  focusedBox: { borderColor: colors.label },
  invalidBox: { borderColor: colors.error },
});
