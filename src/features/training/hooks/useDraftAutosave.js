import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { workoutsApi } from '@/api/workouts';
import { toastShown } from '@/shared/state/toastSlice';
import { selectEditor } from '../state/editorSelectors';

export const RETRY_DELAY_MS = 5000;
const NOT_SAVED_MESSAGE =
  'Your latest changes aren’t saved yet. Stay here while Leeway tries again.';

/** A thunk that stores the open draft, and resolves with whether it succeeded. */
export async function saveOpenDraft(dispatch, getState) {
  const { workout, sets } = selectEditor(getState());
  const { error } = await dispatch(
    workoutsApi.endpoints.saveDraft.initiate({ workout, sets }, { track: false }),
  );
  if (error && !error.userMessage) {
    dispatch(toastShown({ message: NOT_SAVED_MESSAGE, isError: true }));
  }
  return !error;
}

/** Stores the open draft after every change, and retries a failed write. It causes no render. */
export function useDraftAutosave() {
  const store = useStore();

  useEffect(() => {
    let submitted = selectEditor(store.getState());
    let retryTimeoutId;
    let isMounted = true;

    async function saveWithRetry() {
      const isSaved = await store.dispatch(saveOpenDraft);
      clearTimeout(retryTimeoutId);
      if (!isSaved && isMounted) {
        retryTimeoutId = setTimeout(saveWithRetry, RETRY_DELAY_MS);
      }
    }

    const unsubscribe = store.subscribe(() => {
      const editor = selectEditor(store.getState());
      const isChanged = editor.workout !== submitted.workout || editor.sets !== submitted.sets;
      submitted = editor;
      if (isChanged && editor.workout?.status === 'draft') {
        saveWithRetry();
      }
    });

    return () => {
      isMounted = false;
      clearTimeout(retryTimeoutId);
      unsubscribe();
    };
  }, [store]);
}
