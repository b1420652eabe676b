import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An on/off choice whose whole row is the target. */
export function SwitchRow({ label, description, value, onChange, accent = colors.text }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && { backgroundColor: accent, borderColor: accent }]}>
        {value && <Check color={colors.page} size={sizes.iconSmall} strokeWidth={3} />}
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        {Boolean(description) && <Text variant="caption">{description}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  box: {
    alignItems: 'center',
    borderColor: colors.label,
    borderRadius: 7,
    borderWidth: 1.5,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  text: { flex: 1 },
});
