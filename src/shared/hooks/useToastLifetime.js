import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastDismissed } from '../state/toastSlice';

const MIN_DURATION_MS = 6000;
const READING_TIME_PER_CHARACTER_MS = 90;

/** Announces each toast to screen readers, and dismisses it after there was time to read it. */
export function useToastLifetime() {
  const toast = useSelector(selectToast);
  const dispatch = useDispatch();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingTimeMs = toast.message.length * READING_TIME_PER_CHARACTER_MS;
    const durationMs = Math.max(MIN_DURATION_MS, readingTimeMs);
    const timeoutId = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, dispatch]);
}
