import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, spacing } from '../theme';

/** The title at the top of a screen's content. `children` is the sentence below it. */
export function ScreenIntro({ title, titleVariant = 'title', style, children }) {
  return (
    <View style={[styles.intro, style]}>
      <Text variant={titleVariant} role="heading">
        {title}
      </Text>
      <Text color={colors.secondaryText}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.xs },
});
