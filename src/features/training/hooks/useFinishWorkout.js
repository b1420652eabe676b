import { useStore } from 'react-redux';
import { useFinishWorkoutMutation } from '@/api/workouts';
import { formatCount } from '@/domain/numbers';
import { isPendingSet } from '@/domain/workoutDraft';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { selectEditor, selectSetError, selectSetsInRowOrder } from '../state/editorSelectors';
import { finishAttempted } from '../state/workoutEditorSlice';

function createPendingSetsDialog(setCount) {
  const pronoun = setCount === 1 ? 'it' : 'them';
  return {
    title: `${formatCount(setCount, 'set')} not ticked off`,
    message: `Log ${pronoun} with the numbers shown, or drop ${pronoun} from this workout?`,
    options: [
      { value: 'drop', label: `Drop ${pronoun}`, isDestructive: true },
      { value: 'log', label: `Log ${pronoun}` },
    ],
    cancelLabel: 'Keep editing',
  };
}

/**
 * Returns a function that stores the open workout as completed, and resolves with whether it did.
 * An invalid field gets the focus instead, through `setInputs`.
 */
export function useFinishWorkout(setInputs) {
  const store = useStore();
  const { dialogs, haptics } = usePlatform();
  const [finishWorkout] = useFinishWorkoutMutation();

  return async function finishOpenWorkout() {
    store.dispatch(finishAttempted());
    const state = store.getState();
    const invalidSet = selectSetsInRowOrder(state).find((set) => selectSetError(state, set.id));
    if (invalidSet) {
      setInputs.focusField(invalidSet.id, selectSetError(state, invalidSet.id).fieldName);
      return false;
    }

    const { workout, sets } = selectEditor(state);
    const pendingSetCount = sets.filter(isPendingSet).length;
    const choice =
      pendingSetCount > 0 ? await dialogs.choose(createPendingSetsDialog(pendingSetCount)) : 'drop';
    if (choice === null) {
      return false;
    }
    const { error } = await finishWorkout({ workout, sets, includesPendingSets: choice === 'log' });
    if (!error) {
      haptics.notifyCompleted();
    }
    return !error;
  };
}
