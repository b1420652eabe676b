import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import { ScreenFrame } from './ScreenFrame';

// Room below the focused field for its error message.
const FOCUSED_FIELD_MARGIN = 48;

/**
 * A scrolling screen whose children are stacked with the standard gap. `header` and `footer` are
 * fixed. With `hasInputs`, the focused field is kept above the keyboard and the footer.
 */
export function Screen({ header, footer, hasInputs = false, children }) {
  const ScrollContainer = hasInputs ? KeyboardAwareScrollView : ScrollView;
  return (
    <ScreenFrame header={header} footer={footer}>
      {({ contentStyle, footerHeight }) => (
        <ScrollContainer
          contentContainerStyle={[contentStyle, styles.content]}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          {...(hasInputs && { bottomOffset: footerHeight + FOCUSED_FIELD_MARGIN })}
        >
          {children}
        </ScrollContainer>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
