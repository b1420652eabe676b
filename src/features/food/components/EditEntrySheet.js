import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useEditEntryMutation } from '@/api/foodEntries';
import { Button } from '@/shared/components/Button';
import { colors } from '@/shared/theme';
import { MealSelector } from './MealSelector';
import { ServingsSheet } from './ServingsSheet';

/** `onDelete(entry)` resolves with whether the entry was deleted. */
export function EditEntrySheet({ entry, onDelete, onClose }) {
  const sheetRef = useRef(null);
  const [editEntry] = useEditEntryMutation();
  const [meal, setMeal] = useState(entry.meal);

  async function saveEntry(servings) {
    const { error } = await editEntry({ id: entry.id, meal, servings });
    if (!error) {
      await sheetRef.current?.dismiss();
    }
  }

  async function deleteEntry() {
    if (await onDelete(entry)) {
      await sheetRef.current?.dismiss();
    }
  }

  return (
    <ServingsSheet
      ref={sheetRef}
      food={entry}
      date={entry.date}
      loggedServings={entry.servings}
      submitLabel="Save"
      onSubmit={saveEntry}
      onClose={onClose}
    >
      <MealSelector value={meal} onChange={setMeal} />
      <Button
        variant="plain"
        icon={Trash2}
        accent={colors.error}
        label="Delete"
        onPress={deleteEntry}
      />
    </ServingsSheet>
  );
}
