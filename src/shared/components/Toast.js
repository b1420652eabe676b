import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { baseApi } from '@/api/baseApi';
import { describeTargetChange } from '../format/targetChange';
import { usePlatform } from '../hooks/usePlatform';
import { useUnits } from '../hooks/useProfile';
import { selectScreenToast, toastDismissed, toastShown } from '../state/toastSlice';
import { colors, radii, sizes, spacing } from '../theme';
import { Button } from './Button';
import { EnterTransition } from './EnterTransition';
import { Text } from './Text';

const UNDO_FAILED_MESSAGE = 'That couldn’t be undone. Please try again.';

function Toast({ toast }) {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const units = useUnits();
  const { message, isError, undo } = toast;

  async function runUndo() {
    dispatch(toastDismissed());
    const endpoint = baseApi.endpoints[undo.endpointName];
    const { data, error } = await dispatch(endpoint.initiate(undo.argument, { track: false }));
    if (!error) {
      haptics.notifyRestored();
      if (data?.targetChange) {
        dispatch(toastShown({ message: describeTargetChange(data.targetChange, units) }));
      }
    } else if (!error.userMessage) {
      // The toast holds the only copy of the deleted rows, so it must offer Undo again.
      dispatch(toastShown({ message: UNDO_FAILED_MESSAGE, isError: true, undo }));
    }
  }

  return (
    <View style={[styles.toast, undo && styles.toastWithUndo]}>
      {isError && <CircleAlert color={colors.error} size={sizes.icon} />}
      <Text style={styles.message}>{message}</Text>
      {undo && <Button variant="plain" accent={colors.training} label="Undo" onPress={runUndo} />}
    </View>
  );
}

/** Shows the toast just above the element that follows it, on the focused screen only. */
export function ScreenToast() {
  const toast = useSelector(selectScreenToast);
  const isFocused = useIsFocused();
  return (
    toast &&
    isFocused && (
      <EnterTransition style={styles.overlay}>
        <Toast toast={toast} />
      </EnterTransition>
    )
  );
}

const styles = StyleSheet.create({
  overlay: { marginBottom: spacing.md, marginHorizontal: spacing.page },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.outline,
    borderRadius: radii.button,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
  },
  toastWithUndo: { paddingRight: spacing.xs },
  message: { flex: 1, paddingVertical: spacing.md },
});
