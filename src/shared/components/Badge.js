import { StyleSheet, View } from 'react-native';
import { colors, createTint, radii, spacing } from '../theme';
import { Text } from './Text';

export function Badge({ label, accent = colors.secondaryText }) {
  return (
    <View style={[styles.badge, { backgroundColor: createTint(accent) }]}>
      <Text variant="captionStrong" color={accent}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.input,
    flexShrink: 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 2,
  },
});
