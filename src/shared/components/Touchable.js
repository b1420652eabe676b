import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * The base of every control. While a promise returned by `onPress` is pending, further presses
 * are ignored, so a double tap runs a write once. A control that stays on the screen after its
 * write also needs `ignoresDoubleTap`, because the write can end between the two taps.
 */
export function Touchable({
  onPress,
  ignoresDoubleTap = false,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}) {
  const isPendingRef = useRef(false);
  const lastPressTimeRef = useRef(-Infinity);

  async function handlePress() {
    const pressTime = performance.now();
    const isDoubleTap = pressTime - lastPressTimeRef.current < DOUBLE_TAP_INTERVAL_MS;
    if (isPendingRef.current || (ignoresDoubleTap && isDoubleTap)) {
      return;
    }
    lastPressTimeRef.current = pressTime;
    isPendingRef.current = true;
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
    }
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
