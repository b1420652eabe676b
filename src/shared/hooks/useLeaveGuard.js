import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { usePlatform } from './usePlatform';

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * While `isDirty`, leaving the screen by any route first awaits `confirmLeave()`, which defaults
 * to a discard dialog. Returns `leaveScreen(action?)`, for use after a save: it dispatches the
 * navigation `action`, by default going back, without asking.
 */
export function useLeaveGuard(isDirty, confirmLeave) {
  const navigation = useNavigation();
  const { dialogs } = usePlatform();
  // A ref, because clearing `isDirty` and going back in the same tick would still prompt.
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const askUser = confirmLeave ?? (() => dialogs.confirm(DISCARD_DIALOG));
    if (isLeaveAllowedRef.current || (await askUser())) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveScreen(action = CommonActions.goBack()) {
    isLeaveAllowedRef.current = true;
    navigation.dispatch(action);
  };
}
