import clamp from 'lodash/clamp';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { createTint, durationsMs } from '../theme';

const STROKE_WIDTH = 12;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// A new fraction arrives through the shared value, so it does not render the SVG again.
const RingDrawing = memo(function RingDrawing({ animatedFraction, color, size }) {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
    // An empty arc would still draw its round cap.
    strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
  }));
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View style={styles.drawing}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={createTint(color, 0.16)} />
        <AnimatedCircle
          {...circleProps}
          stroke={color}
          strokeDasharray={[circumference, circumference]}
          strokeLinecap="round"
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
});

/** A ring filled to `fraction` (0–1) around `children`. It moves from its previous value. */
export function Ring({ fraction, color, size, children }) {
  const targetFraction = clamp(fraction, 0, 1);
  const animatedFraction = useSharedValue(targetFraction);

  useEffect(() => {
    animatedFraction.set(withTiming(targetFraction, { duration: durationsMs.long }));
  }, [animatedFraction, targetFraction]);

  return (
    <View style={[styles.ring, { height: size, width: size }]}>
      <RingDrawing animatedFraction={animatedFraction} color={color} size={size} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
