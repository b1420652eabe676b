import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/**
 * The base of every control. While a promise returned by `onPress` is pending, further presses
 * are ignored, so a double tap runs a write once.
 */
export function Touchable({ onPress, role = 'button', disabled, style, ...pressableProps }) {
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) {
      return;
    }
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
