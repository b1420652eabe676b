import { StackActions } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { saveOpenDraft, useDraftAutosave } from '../../hooks/useDraftAutosave';
import { useEditorLeaveGuard } from '../../hooks/useEditorLeaveGuard';
import { useFinishWorkout } from '../../hooks/useFinishWorkout';
import { useSetInputs } from '../../hooks/useSetInputs';
import { selectWorkout } from '../../state/editorSelectors';
import { ExerciseCards } from './ExerciseCards';
import { WorkoutHeading } from './WorkoutHeading';
import { WorkoutNotes } from './WorkoutNotes';

/** Edits the workout in the editor's slice. */
export function WorkoutEditor({ workoutId, isNew }) {
  const dispatch = useDispatch();
  const currentDate = useCurrentDate();
  const isDraft = useSelector((state) => selectWorkout(state).status === 'draft');
  const isDatedAhead = useSelector((state) => selectWorkout(state).date > currentDate);
  const setInputs = useSetInputs();
  const finishOpenWorkout = useFinishWorkout(setInputs);
  const { leaveScreen, discardDraft } = useEditorLeaveGuard({ workoutId, isDraft, isNew });
  useDraftAutosave();

  function createLeaveHandler(runWrite, navigationAction) {
    return async () => {
      if (await runWrite()) {
        leaveScreen(navigationAction);
      }
    };
  }

  const showSummary = StackActions.replace(ROUTES.workoutDetail, { workoutId, isSummary: true });
  const draftMode = isDatedAhead ? 'plan' : 'finish';
  const { title, ...buttonProps } = {
    finish: {
      title: 'Workout',
      label: 'Finish',
      onPress: createLeaveHandler(finishOpenWorkout, showSummary),
    },
    plan: {
      title: 'Planned workout',
      label: 'Save plan',
      onPress: createLeaveHandler(() => dispatch(saveOpenDraft)),
    },
    edit: { title: 'Edit workout', label: 'Save', onPress: createLeaveHandler(finishOpenWorkout) },
  }[isDraft ? draftMode : 'edit'];

  return (
    <Screen
      hasInputs
      header={
        <StackHeader title={title}>
          {isDraft && (
            <IconButton
              icon={Trash2}
              label="Discard workout"
              onPress={createLeaveHandler(discardDraft)}
            />
          )}
        </StackHeader>
      }
      footer={<Button icon={Check} accent={colors.training} {...buttonProps} />}
    >
      <WorkoutHeading />
      <ExerciseCards setInputs={setInputs} />
      <WorkoutNotes />
    </Screen>
  );
}
