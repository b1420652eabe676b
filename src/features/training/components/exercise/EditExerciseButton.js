import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useDeleteExerciseMutation } from '@/api/exercises';
import { IconButton } from '@/shared/components/IconButton';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useToast } from '@/shared/hooks/useToast';
import { MergeExerciseSheet } from './MergeExerciseSheet';
import { RenameExerciseSheet } from './RenameExerciseSheet';

/** Renames, merges or deletes the `exercise` of the Exercise Detail screen. */
export function EditExerciseButton({ exercise }) {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const showToast = useToast();
  const [deleteExercise] = useDeleteExerciseMutation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  function showMergeTarget(target) {
    navigation.setParams({ exerciseId: target.id });
    showToast({ message: `Merged into ${target.name}` });
  }

  async function deleteAndLeave() {
    const { error } = await deleteExercise({ exerciseId: exercise.id });
    if (error) {
      return;
    }
    haptics.notifyDeleted();
    navigation.goBack();
    showToast({
      message: 'Exercise deleted',
      undo: { endpointName: 'createExercise', argument: { name: exercise.name } },
    });
  }

  const actions = [
    { label: 'Rename', icon: Pencil, onPress: () => setOpenSheetName('rename') },
    {
      label: 'Merge into another',
      description: 'For one exercise logged under two names',
      icon: Merge,
      onPress: () => setOpenSheetName('merge'),
    },
    { label: 'Delete exercise', icon: Trash2, onPress: deleteAndLeave, isDestructive: true },
  ];
  const sheetProps = { exercise, onMerged: showMergeTarget, onClose: closeSheet };

  return (
    <>
      <IconButton icon={Pencil} label="Edit exercise" onPress={() => setOpenSheetName('menu')} />
      {openSheetName === 'menu' && (
        <MenuSheet title={exercise.name} actions={actions} onClose={closeSheet} />
      )}
      {openSheetName === 'rename' && <RenameExerciseSheet {...sheetProps} />}
      {openSheetName === 'merge' && <MergeExerciseSheet {...sheetProps} />}
    </>
  );
}
