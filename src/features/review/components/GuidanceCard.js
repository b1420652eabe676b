import { StyleSheet, View } from 'react-native';
import { Card } from '@/shared/components/Card';
import { IconCircle } from '@/shared/components/IconCircle';
import { Text } from '@/shared/components/Text';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { spacing } from '@/shared/theme';
import { GUIDANCE_TOPICS } from '../guidanceTopics';

/** The guidance `lines` of a review, tinted by the first and most important one. */
export function GuidanceCard({ lines }) {
  const { isLargeText } = useLayoutMode();
  return (
    <Card accent={GUIDANCE_TOPICS[lines[0].topic].accent} style={styles.card}>
      {lines.map(({ topic, title, message }) => (
        <View key={topic} style={styles.line}>
          {!isLargeText && <IconCircle {...GUIDANCE_TOPICS[topic]} />}
          <View style={styles.text}>
            <Text variant="subheading" role="heading">
              {title}
            </Text>
            <Text variant="caption">{message}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
