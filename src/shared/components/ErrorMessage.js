import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../theme';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function ErrorMessage({ message }) {
  useEffect(() => {
    // iOS has no live regions and ignores the alert role.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <View style={styles.icon}>
        <CircleAlert color={colors.error} size={sizes.iconSmall} />
      </View>
      <Text variant="caption" color={colors.error} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  message: { flex: 1 },
});
