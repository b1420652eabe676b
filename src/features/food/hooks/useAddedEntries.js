import { createContext, useCallback, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { foodEntriesApi } from '@/api/foodEntries';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useUntrackedWrite } from '@/shared/hooks/useUntrackedWrite';
import { describeAddedEntries } from '../format';

/** Holds `addedEntries`, so that a change renders the affected row and the footer, not the list. */
export const AddedEntriesContext = createContext([]);

/**
 * The entries added to `meal` on `date` since the picker opened, with stable functions to change them.
 * `addFood(food, servings)` resolves with whether it succeeded. A `food` without an `id` is stored
 * together with its entry.
 */
export function useAddedEntries({ date, meal }) {
  const { haptics } = usePlatform();
  const logFood = useUntrackedWrite(foodEntriesApi.endpoints.logFood);
  const logNewFood = useUntrackedWrite(foodEntriesApi.endpoints.logNewFood);
  const deleteEntries = useUntrackedWrite(foodEntriesApi.endpoints.deleteEntries);
  const [entries, setEntries] = useState([]);

  const addFood = useCallback(
    async (food, servings) => {
      const portion = { date, meal, servings };
      const { data, error } = await (food.id
        ? logFood({ foodId: food.id, ...portion })
        : logNewFood({ food, ...portion }));
      if (!error) {
        haptics.notifyLogged();
        AccessibilityInfo.announceForAccessibility(describeAddedEntries(data.entries));
        setEntries((previous) => [...previous, ...data.entries]);
      }
      return !error;
    },
    [date, meal, haptics, logFood, logNewFood],
  );

  const removeEntries = useCallback(
    async (removedEntries) => {
      const ids = removedEntries.map((entry) => entry.id);
      const { error } = await deleteEntries({ ids });
      if (!error) {
        haptics.notifyDeleted();
        setEntries((previous) => previous.filter((entry) => !ids.includes(entry.id)));
      }
    },
    [deleteEntries, haptics],
  );

  // `date` changes when the picker stays open past midnight.
  const addedEntries = useMemo(
    () => entries.filter((entry) => entry.date === date),
    [entries, date],
  );
  return { addedEntries, addFood, removeEntries };
}
