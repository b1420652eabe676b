import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { colors, createTint, radii, spacing } from '../theme';
import { Text } from './Text';

/** One or two tinted lines that explain a figure or a rule. */
export function Notice({ icon: Icon = Info, accent = colors.secondaryText, children }) {
  return (
    <View style={[styles.notice, { backgroundColor: createTint(accent) }]}>
      <Icon color={accent} size={18} />
      <Text variant="caption" color={colors.text} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1, minWidth: 0 },
});
