import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

/** The heading above a group of cards or rows. */
export function SectionLabel({ children }) {
  return (
    <Text variant="section" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm },
});
