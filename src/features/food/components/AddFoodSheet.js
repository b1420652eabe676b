import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetFoodSavedMutation } from '@/api/foods';
import { Button } from '@/shared/components/Button';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { ROUTES } from '@/shared/routes';
import { colors, spacing } from '@/shared/theme';
import { formatMeal } from '../format';
import { ServingsSheet } from './ServingsSheet';

function StoredFoodActions({ food, sheetRef }) {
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
    await sheetRef.current.dismiss({ isAnimated: false });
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
 * Asks for the servings of `food`: a stored one, or the New form's values, which have no `id`.
 * It closes if `onAdd(food, servings)` resolves with true, and `onAdded` then runs beneath it.
 */
export const AddFoodSheet = memo(function AddFoodSheet({
  food,
  date,
  meal,
  onAdd,
  onAdded,
  onClose,
}) {
  const sheetRef = useRef(null);

  async function addFood(servings) {
    if (await onAdd(food, servings)) {
      onAdded?.();
      await sheetRef.current?.dismiss();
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
      {food.id && <StoredFoodActions food={food} sheetRef={sheetRef} />}
    </ServingsSheet>
  );
});

const styles = StyleSheet.create({
  actions: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  saveSwitch: { flex: 1 },
});
