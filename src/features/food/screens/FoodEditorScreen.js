import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCreateFoodMutation, useDeleteFoodMutation, useEditFoodMutation } from '@/api/foods';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useToast } from '@/shared/hooks/useToast';
import { colors } from '@/shared/theme';
import { FoodFields } from '../components/FoodFields';
import { truncateFoodName } from '../format';
import { useFoodForm } from '../hooks/useFoodForm';

/** Edits `route.params.food`, or creates a food when that is undefined. */
export function FoodEditorScreen({ route }) {
  const { food } = route.params;
  const { haptics } = usePlatform();
  const showToast = useToast();
  const [createFood] = useCreateFoodMutation();
  const [editFood] = useEditFoodMutation();
  const [deleteFood] = useDeleteFoodMutation();
  const form = useFoodForm({ food, saved: true });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  async function saveFood(values) {
    const { error } = await (food
      ? editFood({ id: food.id, food: values })
      : createFood({ food: values }));
    if (!error) {
      leaveScreen();
    }
  }

  async function deleteWithUndo() {
    const { data } = await deleteFood({ id: food.id });
    if (data) {
      haptics.notifyDeleted();
      const undo = { endpointName: 'restoreFood', argument: data };
      showToast({ message: `Deleted ${truncateFoodName(food.name)}`, undo });
      leaveScreen();
    }
  }

  return (
    <Screen
      hasInputs
      header={
        <StackHeader title={food ? 'Edit food' : 'New food'}>
          {food && (
            <IconButton
              icon={Trash2}
              accent={colors.error}
              label="Delete food"
              onPress={deleteWithUndo}
            />
          )}
        </StackHeader>
      }
      footer={
        <Button label="Save" accent={colors.calories} onPress={form.handleSubmit(saveFood)} />
      }
    >
      <FoodFields form={form} />
      {food && (
        <Notice>Changing or deleting this food leaves what you already logged as it is.</Notice>
      )}
    </Screen>
  );
}
