import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { Text } from './Text';

/** The top of a figure's card: its `label`, the headline `value` with a `suffix`, and a `badge`. */
export function ChartHeadline({ label, value, suffix, badge }) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.figure}>
        <Text variant="section">{label}</Text>
        {value !== undefined && (
          <View style={styles.valueLine}>
            <Text variant="title">{value}</Text>
            {Boolean(suffix) && <Text color={colors.secondaryText}>{suffix}</Text>}
          </View>
        )}
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    justifyContent: 'space-between',
  },
  figure: { flexShrink: 1 },
  valueLine: { alignItems: 'baseline', columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
});
