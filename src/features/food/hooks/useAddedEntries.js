import { useCallback, useState } from 'react';
import { foodEntriesApi } from '@/api/foodEntries';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useUntrackedWrite } from '@/shared/hooks/useUntrackedWrite';

/**
 * The entries that the picker's plus buttons have added to `meal` on `date`.
 * `toggleFood(food, addedEntry)` logs the food with its remembered servings, or deletes `addedEntry`.
 */
export function useAddedEntries({ date, meal }) {
  const { haptics } = usePlatform();
  const logFood = useUntrackedWrite(foodEntriesApi.endpoints.logFood);
  const deleteEntries = useUntrackedWrite(foodEntriesApi.endpoints.deleteEntries);
  const [entries, setEntries] = useState([]);

  const toggleFood = useCallback(
    async (food, addedEntry) => {
      if (addedEntry) {
        const { error } = await deleteEntries({ ids: [addedEntry.id] });
        if (!error) {
          haptics.notifyDeleted();
          setEntries((previous) => previous.filter((entry) => entry !== addedEntry));
        }
        return;
      }
      const { data } = await logFood({ foodId: food.id, date, meal, servings: food.servings });
      if (data) {
        haptics.notifyLogged();
        setEntries((previous) => [...previous, ...data.entries]);
      }
    },
    [date, meal, deleteEntries, haptics, logFood],
  );

  // `date` changes when the picker stays open past midnight.
  return { addedEntries: entries.filter((entry) => entry.date === date), toggleFood };
}
