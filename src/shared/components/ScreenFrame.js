import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../theme';
import { ScreenToast } from './Toast';

const DEFAULT_FOOTER_HEIGHT = sizes.control + 2 * spacing.md + 1;

/**
 * The part that Screen and ListScreen share: insets, the fixed header, and the toast and footer,
 * which stay above the keyboard. `children({ contentStyle, footerHeight })` is the scrolling body.
 */
export function ScreenFrame({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(DEFAULT_FOOTER_HEIGHT);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const contentStyle = [styles.content, { paddingBottom: footerHeight + bottomInset + spacing.xl }];

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {children({ contentStyle, footerHeight })}
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        style={[styles.bottom, { paddingBottom: footer ? 0 : bottomInset }]}
      >
        <ScreenToast />
        {footer && (
          <View style={[styles.footerBackground, { paddingBottom: bottomInset }]}>
            <View
              style={styles.footer}
              onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1 },
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.xs },
  bottom: { bottom: 0, left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
  footerBackground: { backgroundColor: colors.page },
  footer: {
    borderTopColor: colors.input,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
});
