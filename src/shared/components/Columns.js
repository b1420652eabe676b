import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutMode } from '../hooks/useLayoutMode';
import { spacing } from '../theme';

/** Lays its children out in equal columns, or stacks them at large text sizes. */
export function Columns({ gap = spacing.md, children }) {
  const { isLargeText } = useLayoutMode();
  return (
    <View style={[!isLargeText && styles.row, { gap }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isLargeText && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
