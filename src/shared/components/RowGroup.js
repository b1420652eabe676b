import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, surfaces } from '../theme';

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's share of a RowGroup's card, for rows that a virtualised list renders separately. */
export function RowGroupItem({ isFirst, isLast, children }) {
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...surfaces.card, overflow: 'hidden' },
  divider: { backgroundColor: colors.input, height: 1, marginHorizontal: spacing.lg },
  item: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstItem: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
  },
  lastItem: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
  },
});
