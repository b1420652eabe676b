import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { useLayoutMode } from '../hooks/useLayoutMode';
import { colors, spacing } from '../theme';

/** A card with an icon, a title and a message. `children` are its buttons. */
export function MessageCard({ icon, accent, title, message, children }) {
  const { isLargeText } = useLayoutMode();
  return (
    <Card accent={accent}>
      <View style={[styles.summary, !isLargeText && styles.row]}>
        <IconCircle icon={icon} accent={accent} />
        <View style={[styles.text, !isLargeText && styles.rowText]}>
          <Text variant="subheading">{title}</Text>
          <Text color={colors.secondaryText}>{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row' },
  text: { gap: 2 },
  rowText: { flex: 1 },
});
