import { StyleSheet, View } from 'react-native';
import { Text } from '@/shared/components/Text';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { colors, spacing } from '@/shared/theme';

export function StepTitle({ title, subtitle }) {
  const { isNarrow } = useLayoutMode();
  return (
    <View style={styles.titles}>
      <Text variant={isNarrow ? 'title' : 'largeTitle'} role="heading">
        {title}
      </Text>
      <Text color={colors.secondaryText}>{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.sm, marginBottom: spacing.sm, marginTop: spacing.md },
});
