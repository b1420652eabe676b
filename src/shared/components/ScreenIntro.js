import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, spacing } from '../theme';

/** The large title of a pushed screen. `children` is the sentence below it. */
export function ScreenIntro({ title, children }) {
  return (
    <View style={styles.intro}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color={colors.secondaryText}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.xs },
});
