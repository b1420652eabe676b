import Zap from 'lucide-react-native/icons/zap';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackHeader } from '@/shared/components/StackHeader';
import { formatShortDate } from '@/shared/format/dates';
import { preventLineBreaks } from '@/shared/format/text';
import { useCurrentDate, useSelectedDate } from '@/shared/hooks/useCalendar';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { colors } from '@/shared/theme';
import { AddFoodSheet } from '../components/AddFoodSheet';
import { FoodFields } from '../components/FoodFields';
import { PickerList } from '../components/PickerList';
import { QuickAddSheet } from '../components/QuickAddSheet';
import { formatMeal } from '../format';
import { useAddedEntries } from '../hooks/useAddedEntries';
import { useFoodForm } from '../hooks/useFoodForm';

const TAB_OPTIONS = [
  { value: 'recent', label: 'Recent' },
  { value: 'saved', label: 'Saved' },
  { value: 'new', label: 'New' },
];

/** Logs to `route.params.meal` on the selected date, which follows midnight while this is open. */
export function FoodPickerScreen({ navigation, route }) {
  const { meal } = route.params;
  const date = useSelectedDate();
  const currentDate = useCurrentDate();
  const [view, setView] = useState({ tab: 'recent', focusesSearch: false });
  const [searchText, setSearchText] = useState('');
  const [chosenFood, setChosenFood] = useState(null);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const { addedEntries, toggleFood } = useAddedEntries({ date, meal });
  const newFoodForm = useFoodForm({ saved: false });
  const leaveScreen = useLeaveGuard(newFoodForm.formState.isDirty);
  const isSearching = searchText.trim() !== '';
  const source = isSearching ? 'search' : view.tab;

  const chooseFood = useCallback((food) => {
    Keyboard.dismiss();
    setChosenFood(food);
  }, []);

  function selectTab(tab) {
    setView({ tab, focusesSearch: false });
  }

  function startNewFood() {
    if (isSearching) {
      newFoodForm.setValue('name', searchText.trim(), { shouldDirty: true });
    } else if (source === 'saved') {
      newFoodForm.setValue('saved', true);
    }
    setSearchText('');
    selectTab('new');
  }

  const dateSuffix =
    date === currentDate ? '' : ` · ${preventLineBreaks(formatShortDate(date, currentDate))}`;
  const header = (
    <StackHeader title={`Add to ${formatMeal(meal)}${dateSuffix}`}>
      <IconButton icon={Zap} label="Quick add" onPress={() => setIsQuickAddOpen(true)} />
    </StackHeader>
  );
  const controls = (
    <>
      <SearchField
        label="Search your foods"
        value={searchText}
        onChangeText={setSearchText}
        // The New tab has its own scroll view, so a search that starts there moves to the list's field.
        onFocus={() => source === 'new' && setView({ tab: 'recent', focusesSearch: true })}
        autoFocus={view.focusesSearch}
      />
      {!isSearching && (
        <SegmentedControl
          label="Foods"
          options={TAB_OPTIONS}
          value={view.tab}
          onChange={selectTab}
        />
      )}
    </>
  );

  return (
    <>
      {source === 'new' ? (
        <Screen
          hasInputs
          header={header}
          footer={
            <Button
              label="Continue"
              accent={colors.calories}
              onPress={newFoodForm.handleSubmit((food) => chooseFood({ ...food, servings: 1 }))}
            />
          }
        >
          {controls}
          <FoodFields form={newFoodForm} />
        </Screen>
      ) : (
        <PickerList
          header={header}
          controls={controls}
          source={source}
          searchText={searchText}
          addedEntries={addedEntries}
          onToggleFood={toggleFood}
          onPressFood={chooseFood}
          onPressCreate={startNewFood}
          onPressQuickAdd={() => setIsQuickAddOpen(true)}
        />
      )}
      {chosenFood && (
        <AddFoodSheet
          food={chosenFood}
          date={date}
          meal={meal}
          // After a stored food, the New form may still hold input that the leave guard protects.
          onAdded={chosenFood.id ? navigation.goBack : leaveScreen}
          onClose={() => setChosenFood(null)}
        />
      )}
      {isQuickAddOpen && (
        <QuickAddSheet
          date={date}
          meal={meal}
          onAdded={navigation.goBack}
          onClose={() => setIsQuickAddOpen(false)}
        />
      )}
    </>
  );
}
