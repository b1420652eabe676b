import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { createTint, radii } from '../theme';

/** A thin bar filled to `fraction` (0–1). Without a spoken `label` it is decorative. */
export function ProgressBar({ fraction, color, label }) {
  const percentage = Math.round(clamp(fraction, 0, 1) * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percentage,
  };
  return (
    <View
      style={[styles.bar, { backgroundColor: createTint(color, 0.16) }]}
      {...accessibilityProps}
    >
      <View style={[styles.bar, { backgroundColor: color, width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.full, height: 6 },
});
