import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Text } from './Text';

/** The large title of a tab. `children` are its buttons. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <Text variant="largeTitle" role="heading">
        {title}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  actions: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm, minHeight: sizes.touchTarget },
});
