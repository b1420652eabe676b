import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutMode } from '../hooks/useLayoutMode';
import { colors, radii, spacing, textStyles } from '../theme';
import { Text } from './Text';

const EMPTY_BAR_HEIGHT = 4;
const TARGET_DASH_COUNT = 5;

function TargetMark({ bottom }) {
  return (
    <View style={[styles.target, { bottom }]}>
      {Array.from({ length: TARGET_DASH_COUNT }, (_, index) => (
        <View key={index} style={styles.dash} />
      ))}
    </View>
  );
}

/**
 * A row of `bars`, each `{ key, label, value, color, valueLabel?, target?, description? }`, drawn
 * from zero. A null or zero `value` is a flat stub; `target` is a dashed mark; `valueLabel` stands
 * above the bar. With a `caption`, touching a bar shows its `description` in the caption's place.
 * `summary` is what a screen reader says.
 */
export function BarChart({ bars, summary, caption, height = 120 }) {
  const { isNarrow } = useLayoutMode();
  const [inspectedKey, setInspectedKey] = useState(null);
  const inspectedBar = bars.find((bar) => bar.key === inspectedKey);
  const maxValue = Math.max(1, ...bars.flatMap((bar) => [bar.value ?? 0, bar.target ?? 0]));
  const labelHeight = bars.some((bar) => bar.valueLabel)
    ? textStyles.figureSmall.lineHeight + 2
    : 0;
  const scaleValue = (value) => (value / maxValue) * (height - labelHeight);

  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={summary} style={styles.bars}>
        {bars.map(({ key, label, value, color, valueLabel, target }) => (
          <View
            key={key}
            testID={`bar-${key}`}
            onStartShouldSetResponder={() => Boolean(caption)}
            onResponderRelease={() => setInspectedKey(key === inspectedKey ? null : key)}
            style={[styles.column, inspectedBar && key !== inspectedKey && styles.dimmed]}
          >
            <View style={[styles.plot, { height }]}>
              {Boolean(valueLabel) && (
                <Text
                  variant="figureSmall"
                  color={color}
                  align="center"
                  maxFontSizeMultiplier={1}
                  style={[styles.valueLabel, isNarrow && styles.narrowValueLabel]}
                >
                  {valueLabel}
                </Text>
              )}
              <View
                style={[
                  styles.bar,
                  {
                    backgroundColor: value ? color : colors.outline,
                    height: Math.max(EMPTY_BAR_HEIGHT, scaleValue(value ?? 0)),
                  },
                ]}
              />
              {target > 0 && <TargetMark bottom={scaleValue(target)} />}
            </View>
            <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {Boolean(caption) && <Text variant="caption">{inspectedBar?.description ?? caption}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  bars: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  dimmed: { opacity: 0.55 },
  plot: { justifyContent: 'flex-end' },
  bar: { borderRadius: radii.input / 2, marginHorizontal: spacing.xs },
  valueLabel: { marginBottom: 2, marginHorizontal: -spacing.sm },
  narrowValueLabel: { letterSpacing: -1 },
  target: { flexDirection: 'row', left: 0, position: 'absolute', right: 0 },
  dash: { backgroundColor: colors.text, flex: 1, height: 1.5, marginHorizontal: 1.5 },
});
