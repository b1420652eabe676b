import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { foodEntriesApi } from '@/api/foodEntries';
import { useSetFoodSavedMutation } from '@/api/foods';
import { Button } from '@/shared/components/Button';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useUntrackedWrite } from '@/shared/hooks/useUntrackedWrite';
import { ROUTES } from '@/shared/routes';
import { colors, spacing } from '@/shared/theme';
import { formatMeal } from '../format';
import { useConfirmLogged } from '../hooks/useConfirmLogged';
import { ServingsSheet } from './ServingsSheet';

function StoredFoodActions({ food, dismissSheet }) {
  const navigation = useNavigation();
  const [setFoodSaved] = useSetFoodSavedMutation();
  const [isSaved, setIsSaved] = useState(Boolean(food.saved));

  async function changeSaved(saved) {
    const { error } = await setFoodSaved({ id: food.id, saved });
    if (!error) {
      setIsSaved(saved);
    }
  }

  async function openEditor() {
    await dismissSheet();
    navigation.navigate(ROUTES.foodEditor, { food: { ...food, saved: isSaved } });
  }

  return (
    <View style={styles.actions}>
      <View style={styles.saveSwitch}>
        <SwitchRow
          label="Save for reuse"
          accent={colors.calories}
          value={isSaved}
          onChange={changeSaved}
        />
      </View>
      <Button
        variant="neutral"
        icon={Pencil}
        label="Edit"
        aria-label="Edit food"
        onPress={openEditor}
      />
    </View>
  );
}

/**
 * Logs `food`: a stored one, or the New form's values, which have no `id` and are stored together
 * with the entry. `onAdded` runs after the sheet has closed.
 */
export function AddFoodSheet({ food, date, meal, onAdded, onClose }) {
  const sheetRef = useRef(null);
  const logFood = useUntrackedWrite(foodEntriesApi.endpoints.logFood);
  const logNewFood = useUntrackedWrite(foodEntriesApi.endpoints.logNewFood);
  const confirmLogged = useConfirmLogged();
  const dismissSheet = () => sheetRef.current?.dismiss({ isAnimated: false });

  async function addFood(servings) {
    const portion = { date, meal, servings };
    const { data } = await (food.id
      ? logFood({ foodId: food.id, ...portion })
      : logNewFood({ food, ...portion }));
    if (data) {
      confirmLogged(data.entries);
      await dismissSheet();
      onAdded();
    }
  }

  return (
    <ServingsSheet
      ref={sheetRef}
      food={food}
      date={date}
      submitLabel={`Add to ${formatMeal(meal)}`}
      onSubmit={addFood}
      onClose={onClose}
    >
      {food.id && <StoredFoodActions food={food} dismissSheet={dismissSheet} />}
    </ServingsSheet>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  saveSwitch: { flex: 1 },
});
