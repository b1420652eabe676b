import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/**
 * Returns `value`, or its deferred copy while another screen covers this one. Memoised children
 * that receive it then render after the visible screen has updated.
 */
export function useDeferredWhileHidden(value) {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
