import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { formatCount } from '@/domain/numbers';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { selectExerciseIds, selectExerciseSets } from '../../state/editorSelectors';
import { exerciseMovedUp, exerciseRemoved } from '../../state/workoutEditorSlice';

export function ExerciseCardMenu({ exercise, onOpenHistory, onClose }) {
  const dispatch = useDispatch();
  const { dialogs, haptics } = usePlatform();
  const exerciseIds = useSelector(selectExerciseIds, shallowEqual);
  const completedSetCount = useSelector(
    (state) => selectExerciseSets(state, exercise.id).filter((set) => set.completed).length,
  );
  const index = exerciseIds.indexOf(exercise.id);
  const nextExerciseId = exerciseIds[index + 1];

  function moveUp(exerciseId) {
    haptics.notifySelected();
    dispatch(exerciseMovedUp(exerciseId));
  }

  async function removeExercise() {
    const isConfirmed =
      completedSetCount === 0 ||
      (await dialogs.confirm({
        title: `Remove ${exercise.name}?`,
        message: `This removes ${formatCount(completedSetCount, 'completed set')} from this workout.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) {
      haptics.notifyDeleted();
      dispatch(exerciseRemoved(exercise.id));
    }
  }

  const actions = [
    { label: 'See progress', icon: ChartLine, onPress: onOpenHistory },
    index > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => moveUp(exercise.id) },
    nextExerciseId && {
      label: 'Move down',
      icon: ArrowDown,
      onPress: () => moveUp(nextExerciseId),
    },
    { label: 'Remove exercise', icon: Trash2, onPress: removeExercise, isDestructive: true },
  ];
  return <MenuSheet title={exercise.name} actions={actions} onClose={onClose} />;
}
