import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durationsMs, spacing } from '../theme';

/** Slides its content up by `distance` when it mounts, unless the user has reduced motion. */
export function EnterTransition({ distance = spacing.md, style, ...viewProps }) {
  const animationStyle = !useReducedMotion() && {
    animationName: { from: { transform: [{ translateY: distance }] } },
    animationDuration: durationsMs.medium,
    animationTimingFunction: 'ease-out',
  };
  return <Animated.View style={[style, animationStyle]} {...viewProps} />;
}
