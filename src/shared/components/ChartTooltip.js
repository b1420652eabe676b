import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.2;

/** Labels the chart's point at `x`, `y` from the top or bottom edge, whichever is further from it. */
export function ChartTooltip({ text, x, y, chartWidth, chartHeight }) {
  return (
    <View style={[styles.row, y > chartHeight / 2 ? styles.top : styles.bottom]}>
      {/* Proportional spacers keep the label over `x` and inside the chart. */}
      <View style={{ flexGrow: x }} />
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {text}
      </Text>
      <View style={{ flexGrow: chartWidth - x }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', left: 0, position: 'absolute', right: 0 },
  top: { top: 0 },
  bottom: { bottom: 0 },
  label: {
    backgroundColor: colors.outline,
    borderRadius: radii.input,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});
