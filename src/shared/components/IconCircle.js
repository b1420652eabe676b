import { StyleSheet, View } from 'react-native';
import { colors, createTint, radii } from '../theme';

/** A decorative icon on a circle, tinted with `accent` or neutral without one. */
export function IconCircle({ icon: Icon, accent, size = 40 }) {
  const backgroundColor = accent ? createTint(accent) : colors.outline;
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      <Icon color={accent ?? colors.text} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radii.full, justifyContent: 'center' },
});
