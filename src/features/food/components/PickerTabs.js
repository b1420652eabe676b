import Zap from 'lucide-react-native/icons/zap';
import { memo, useState } from 'react';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackHeader } from '@/shared/components/StackHeader';
import { formatShortDate } from '@/shared/format/dates';
import { preventLineBreaks } from '@/shared/format/text';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { colors } from '@/shared/theme';
import { formatMeal } from '../format';
import { useFoodForm } from '../hooks/useFoodForm';
import { FoodFields } from './FoodFields';
import { PickerList } from './PickerList';

const TAB_OPTIONS = [
  { value: 'recent', label: 'Recent' },
  { value: 'saved', label: 'Saved' },
  { value: 'new', label: 'New' },
];

/**
 * The picker's search field and its Recent, Saved and New tabs.
 * `onChooseFood(food, onAdded?)` opens the servings sheet.
 */
export const PickerTabs = memo(function PickerTabs({
  date,
  meal,
  onChooseFood,
  onAddFood,
  onRemoveEntries,
  onPressQuickAdd,
}) {
  const currentDate = useCurrentDate();
  const [view, setView] = useState({ tab: 'recent', focusesSearch: false });
  const [searchText, setSearchText] = useState('');
  const newFoodForm = useFoodForm({ saved: false });
  useLeaveGuard(newFoodForm.formState.isDirty);
  const isSearching = searchText.trim() !== '';
  const source = isSearching ? 'search' : view.tab;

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

  function finishNewFood() {
    newFoodForm.reset();
    selectTab('recent');
  }

  const dateSuffix =
    date === currentDate ? '' : ` · ${preventLineBreaks(formatShortDate(date, currentDate))}`;
  const header = (
    <StackHeader title={`Add to ${formatMeal(meal)}${dateSuffix}`}>
      <IconButton icon={Zap} label="Quick add" onPress={onPressQuickAdd} />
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

  if (source === 'new') {
    const chooseNewFood = newFoodForm.handleSubmit((food) =>
      onChooseFood({ ...food, servings: 1 }, finishNewFood),
    );
    return (
      <Screen
        hasInputs
        header={header}
        footer={<Button label="Continue" accent={colors.calories} onPress={chooseNewFood} />}
      >
        {controls}
        <FoodFields form={newFoodForm} />
      </Screen>
    );
  }
  return (
    <PickerList
      header={header}
      controls={controls}
      source={source}
      searchText={searchText}
      onAddFood={onAddFood}
      onRemoveEntries={onRemoveEntries}
      onPressFood={onChooseFood}
      onPressCreate={startNewFood}
      onPressQuickAdd={onPressQuickAdd}
    />
  );
});
