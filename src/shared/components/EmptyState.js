import { StyleSheet, View } from 'react-native';
import { useLayoutMode } from '../hooks/useLayoutMode';
import { colors, spacing } from '../theme';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** Says what will appear here. `children` are the buttons that start it. */
export function EmptyState({ icon, accent, title, message, children }) {
  const { isNarrow } = useLayoutMode();
  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <View style={styles.description}>
        <IconCircle icon={icon} accent={accent} size={isNarrow ? 44 : 64} />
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
  narrowCard: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  description: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
});
