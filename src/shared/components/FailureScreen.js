import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

/** Replaces the whole app, so it uses neither the store nor navigation. */
export function FailureScreen({ title, message, detail, onRetry }) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon={CircleAlert} accent={colors.error} title={title} message={message}>
          <Button label="Retry" onPress={onRetry} />
        </EmptyState>
        <Text variant="figureSmall" color={colors.label} align="center" selectable>
          {detail}
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, justifyContent: 'center', padding: spacing.page },
});
