import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelectedDate } from '@/shared/hooks/useCalendar';
import { AddFoodSheet } from '../components/AddFoodSheet';
import { PickerTabs } from '../components/PickerTabs';
import { QuickAddSheet } from '../components/QuickAddSheet';
import { AddedEntriesContext, useAddedEntries } from '../hooks/useAddedEntries';

/** Logs to `route.params.meal` on the selected date, which follows midnight while this is open. */
export function FoodPickerScreen({ navigation, route }) {
  const { meal } = route.params;
  const date = useSelectedDate();
  const { addedEntries, addFood, removeEntries } = useAddedEntries({ date, meal });
  const [choice, setChoice] = useState(null);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);

  const chooseFood = useCallback((food, onAdded) => {
    Keyboard.dismiss();
    setChoice({ food, onAdded });
  }, []);
  const clearChoice = useCallback(() => setChoice(null), []);
  const openQuickAdd = useCallback(() => setIsQuickAddOpen(true), []);

  return (
    <AddedEntriesContext value={addedEntries}>
      <PickerTabs
        date={date}
        meal={meal}
        onChooseFood={chooseFood}
        onAddFood={addFood}
        onRemoveEntries={removeEntries}
        onPressQuickAdd={openQuickAdd}
      />
      {choice && (
        <AddFoodSheet {...choice} date={date} meal={meal} onAdd={addFood} onClose={clearChoice} />
      )}
      {isQuickAddOpen && (
        <QuickAddSheet
          date={date}
          meal={meal}
          onAdded={navigation.goBack}
          onClose={() => setIsQuickAddOpen(false)}
        />
      )}
    </AddedEntriesContext>
  );
}
