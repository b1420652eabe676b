import { StyleSheet, View } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { colors, spacing } from '@/shared/theme';

/** A card of `paragraphs`, each `{ title, text }`. */
export function StatementCard({ paragraphs }) {
  return (
    <Card style={styles.card}>
      {paragraphs.map(({ title, text }) => (
        <View key={title} style={styles.paragraph}>
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
          <Text color={colors.secondaryText}>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  paragraph: { gap: spacing.xs },
});
