import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

const MAX_WIDTH = 156;
const MAX_FONT_SCALE = 1.2;

/** Labels the chart's point at `x`, `y` from the top or bottom edge, whichever is further from it. */
export function ChartTooltip({ text, x, y, chartWidth, chartHeight }) {
  const left = clamp(x - MAX_WIDTH / 2, 0, chartWidth - MAX_WIDTH);
  return (
    <View style={[styles.frame, { left }, y > chartHeight / 2 ? styles.top : styles.bottom]}>
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', position: 'absolute', width: MAX_WIDTH },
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
