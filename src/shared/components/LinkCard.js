import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { ListRow } from './ListRow';

/**
 * A card that opens another screen. It takes ListRow's props; an `action`, such as a dismiss
 * button, replaces the chevron. `isHighlighted` tints the card with its `accent`.
 */
export function LinkCard({ isHighlighted = false, ...rowProps }) {
  return (
    <Card accent={isHighlighted ? rowProps.accent : undefined} style={styles.card}>
      <ListRow hasChevron={!rowProps.action} {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: spacing.xs },
});
