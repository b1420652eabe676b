import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { ListRow } from './ListRow';

/** A card that opens another screen, with ListRow's props. `isHighlighted` tints it with `accent`. */
export function LinkCard({ isHighlighted = false, ...rowProps }) {
  return (
    <Card accent={isHighlighted ? rowProps.accent : undefined} style={styles.card}>
      <ListRow hasChevron {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: spacing.xs },
});
