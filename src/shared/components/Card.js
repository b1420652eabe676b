import { StyleSheet, View } from 'react-native';
import { createTint, spacing, surfaces } from '../theme';

/** An outlined card. `accent` tints it, for the one card on a screen that carries a message. */
export function Card({ accent, style, ...viewProps }) {
  const accentStyle = accent && {
    backgroundColor: createTint(accent, 0.07),
    borderColor: createTint(accent, 0.3),
  };
  return <View style={[styles.card, accentStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.md, padding: spacing.lg },
});
