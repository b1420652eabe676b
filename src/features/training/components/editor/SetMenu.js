import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useDispatch } from 'react-redux';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { setDeleted, setDuplicated } from '../../state/workoutEditorSlice';

export function SetMenu({ setId, ...sheetProps }) {
  const dispatch = useDispatch();
  const { createId, haptics } = usePlatform();

  function duplicateSet() {
    haptics.notifySelected();
    dispatch(setDuplicated({ setId, newSetId: createId() }));
  }

  function deleteSet() {
    haptics.notifyDeleted();
    dispatch(setDeleted(setId));
  }

  const actions = [
    { label: 'Duplicate set', icon: Copy, onPress: duplicateSet },
    { label: 'Delete set', icon: Trash2, onPress: deleteSet, isDestructive: true },
  ];
  return <MenuSheet actions={actions} {...sheetProps} />;
}
