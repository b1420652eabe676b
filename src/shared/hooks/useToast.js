import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../state/toastSlice';

/** Returns `showToast({ message, undo? })`. See toastShown for the payload. */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback((toast) => dispatch(toastShown(toast)), [dispatch]);
}
