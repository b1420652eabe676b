import { useCallback, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { errorToastDismissed, sheetClosed, sheetOpened } from '../state/toastSlice';
import { colors, spacing } from '../theme';
import { SheetPanel } from './SheetPanel';

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={…} />}`.
 *
 * `onClose` runs once the sheet has left the screen, however it was dismissed. To close it from
 * code, `await ref.current.dismiss()`; only then navigate or open another sheet, because iOS cannot
 * present over a modal. `dismiss({ isAnimated: false })` skips the fade before a screen transition.
 * `initialFocusRef` is the input to focus. `footer` does not scroll.
 */
export function Sheet({ ref, onClose, initialFocusRef, ...panelProps }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const rawSheetRef = useRef(null);
  const onCloseRef = useRef(onClose);
  const resolveDismissRef = useRef(null);
  const [animationType, setAnimationType] = useState('fade');

  useLayoutEffect(() => {
    onCloseRef.current = onClose;
  });

  useLayoutEffect(() => {
    dispatch(errorToastDismissed());
    dispatch(sheetOpened());
    rawSheetRef.current.open();
    return () => {
      dispatch(sheetClosed());
      resolveDismissRef.current?.();
    };
  }, [dispatch]);

  // Stable, because the library's drag gesture keeps the callback from its first render.
  const handleDismissed = useCallback(() => {
    onCloseRef.current();
    // Resolving before the unmount lets the caller's navigation share its render.
    resolveDismissRef.current?.();
  }, []);

  const dismiss = useCallback(
    ({ isAnimated = true } = {}) =>
      new Promise((resolve) => {
        setAnimationType(isAnimated ? 'fade' : 'none');
        resolveDismissRef.current = resolve;
        if (rawSheetRef.current) {
          rawSheetRef.current.close();
        } else {
          resolve();
        }
      }),
    [],
  );
  useImperativeHandle(ref, () => ({ dismiss }), [dismiss]);

  // Android's Modal has no onDismiss event, and needs none.
  const isAndroid = Platform.OS === 'android';

  return (
    <RawBottomSheet
      ref={rawSheetRef}
      draggable
      closeOnPressBack
      // The library animates its height on the JavaScript thread; SheetPanel slides instead.
      openDuration={0}
      closeDuration={0}
      onClose={isAndroid ? handleDismissed : undefined}
      customAvoidingViewProps={{ enabled: false, behavior: undefined }}
      customModalProps={{
        'aria-label': panelProps.title,
        animationType,
        navigationBarTranslucent: true,
        statusBarTranslucent: true,
        onShow: () => initialFocusRef?.current?.focus(),
        onDismiss: isAndroid ? undefined : handleDismissed,
      }}
      customStyles={{
        wrapper: styles.backdrop,
        container: [styles.container, { marginTop: insets.top + spacing.sm }],
        draggableIcon: styles.dragArea,
      }}
    >
      <SheetPanel onPressClose={() => dismiss()} {...panelProps} />
    </RawBottomSheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  container: { backgroundColor: 'transparent', flexShrink: 1, height: 'auto' },
  dragArea: { backgroundColor: 'transparent' },
});
