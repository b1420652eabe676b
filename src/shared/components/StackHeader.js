import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header of a pushed screen. `children` is at most one IconButton. */
export function StackHeader({ title, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <Text
        variant="subheading"
        role="heading"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
