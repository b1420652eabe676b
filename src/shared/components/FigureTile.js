import { StyleSheet } from 'react-native';
import { useLayoutMode } from '../hooks/useLayoutMode';
import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

/** One headline figure with its label. Put two or three in Columns. */
export function FigureTile({ value, label, accent }) {
  const { isNarrow } = useLayoutMode();
  return (
    <Card accessible style={styles.tile}>
      <Text variant={isNarrow ? 'subheading' : 'heading'} color={accent}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: spacing.md, paddingRight: spacing.xs },
});
