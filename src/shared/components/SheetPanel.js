import X from 'lucide-react-native/icons/x';
import { createContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectErrorToast } from '../state/toastSlice';
import { colors, radii, spacing } from '../theme';
import { EnterTransition } from './EnterTransition';
import { ErrorMessage } from './ErrorMessage';
import { IconButton } from './IconButton';
import { Text } from './Text';

// The height of react-native-raw-bottom-sheet's drag area, which lies over the top of the panel.
const DRAG_AREA_HEIGHT = 25;
const SLIDE_DISTANCE = 120;

export const IsInSheetContext = createContext(false);

/** The visible part of a Sheet. */
export function SheetPanel({ title, subtitle, footer, onPressClose, children }) {
  const bottomInset = useSafeAreaInsets().bottom;
  const errorToast = useSelector(selectErrorToast);
  // `height` is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, -keyboardOffset.value),
  }));

  return (
    <EnterTransition
      distance={SLIDE_DISTANCE}
      onAccessibilityEscape={onPressClose}
      style={styles.panel}
    >
      <View style={styles.handle} />
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        bounces={false}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
          </View>
          <IconButton icon={X} label="Close" onPress={onPressClose} />
        </View>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </ScrollView>
      {(footer || errorToast) && (
        <View style={styles.footer}>
          <ErrorMessage message={errorToast?.message} />
          {footer}
        </View>
      )}
      <Animated.View style={spacerStyle} />
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    marginTop: -DRAG_AREA_HEIGHT,
    paddingBottom: spacing.md,
    zIndex: -1,
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.outline,
    borderRadius: radii.full,
    height: 5,
    marginVertical: (DRAG_AREA_HEIGHT - 5) / 2,
    width: 36,
  },
  content: { gap: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.page },
  header: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.md },
  titles: { alignSelf: 'center', flex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.page },
});
