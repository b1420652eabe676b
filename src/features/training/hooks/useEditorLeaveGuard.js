import { useDispatch, useSelector } from 'react-redux';
import { useDeleteDraftMutation } from '@/api/workouts';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useToast } from '@/shared/hooks/useToast';
import { selectHasChanges, selectIsBlank } from '../state/editorSelectors';
import { saveOpenDraft } from './useDraftAutosave';

const LEAVE_DRAFT_DIALOG = {
  title: 'Leave this workout?',
  message: 'Keep it as a draft to finish later, or discard the whole workout.',
  options: [
    { value: 'discard', label: 'Discard', isDestructive: true },
    { value: 'keep', label: 'Keep as draft' },
  ],
  cancelLabel: 'Keep editing',
};

/**
 * Asks before a changed or newly started (`isNew`) workout is left, and deletes a blank draft.
 * Returns useLeaveGuard's `leaveScreen`, and `discardDraft`, which resolves with its success.
 */
export function useEditorLeaveGuard({ workoutId, isDraft, isNew }) {
  const dispatch = useDispatch();
  const { dialogs, haptics } = usePlatform();
  const showToast = useToast();
  const [deleteDraft] = useDeleteDraftMutation();
  const isBlank = useSelector(selectIsBlank);
  const needsConfirmation = useSelector((state) => isNew || selectHasChanges(state));

  async function discardDraft() {
    const { data: deleted, error } = await deleteDraft({ workoutId });
    if (!error && !isBlank) {
      haptics.notifyDeleted();
      showToast({
        message: 'Workout discarded',
        undo: { endpointName: 'restoreDraft', argument: deleted },
      });
    }
    return !error;
  }

  async function confirmLeavingDraft() {
    if (isBlank) {
      await discardDraft();
      return true;
    }
    const choice = await dialogs.choose(LEAVE_DRAFT_DIALOG);
    if (choice === 'discard') {
      return discardDraft();
    }
    return choice === 'keep' && dispatch(saveOpenDraft);
  }

  const leaveScreen = useLeaveGuard(
    needsConfirmation || isBlank,
    isDraft ? confirmLeavingDraft : undefined,
  );
  return { leaveScreen, discardDraft };
}
