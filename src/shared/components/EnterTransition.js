import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, spacing } from '../theme';

/** Slides its content up by `distance` when it mounts. Reanimated honours reduced motion. */
export function EnterTransition({ distance = spacing.md, style, ...viewProps }) {
  const offset = useSharedValue(distance);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: durationsMs.medium, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
