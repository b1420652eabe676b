import { isPending, isRejectedWithValue } from '@reduxjs/toolkit';
import { errorToastDismissed, selectErrorToast, toastShown } from './toastSlice';

const WRITE_FAILED_MESSAGE = 'That didn’t save, and nothing was changed. Please try again.';

/** Shows the error toast when any write fails, and removes it when the next write starts. */
export const writeErrorMiddleware = (store) => (next) => (action) => {
  const result = next(action);
  if (action.meta?.arg?.type !== 'mutation') {
    return result;
  }
  if (isRejectedWithValue(action)) {
    const message = action.payload.userMessage ?? WRITE_FAILED_MESSAGE;
    store.dispatch(toastShown({ message, isError: true }));
  } else if (isPending(action) && selectErrorToast(store.getState())) {
    store.dispatch(errorToastDismissed());
  }
  return result;
};
