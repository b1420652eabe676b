import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** Says what will appear here. `children` are the buttons that start it. */
export function EmptyState({ icon, accent, title, message, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.description}>
        <IconCircle icon={icon} accent={accent} size={64} />
        <Text variant="heading" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color={colors.secondaryText} align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingVertical: spacing.xxl },
  description: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
});
