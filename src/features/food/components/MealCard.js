import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { RowGroup } from '@/shared/components/RowGroup';
import { ROUTES } from '@/shared/routes';
import { EntryRow } from './EntryRow';
import { MealHeader } from './MealHeader';
import { SameAsYesterdayRow } from './SameAsYesterdayRow';

// `entries` is a new array on every render of the day, but unchanged entries keep their identity.
function arePropsEqual({ entries, ...props }, { entries: nextEntries, ...nextProps }) {
  return shallowEqual(entries, nextEntries) && shallowEqual(props, nextProps);
}

/** One meal's `entries`. An empty meal offers `previousMeal`, the summary of the day before. */
export const MealCard = memo(function MealCard({
  date,
  meal,
  entries,
  previousMeal,
  onPressEntry,
  onDeleteEntry,
  onPressCopy,
}) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <MealHeader
        meal={meal}
        entries={entries}
        onPressAdd={() => navigation.navigate(ROUTES.foodPicker, { meal })}
        onPressCopy={() => onPressCopy({ date, meal, entries })}
      />
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onPress={onPressEntry} onDelete={onDeleteEntry} />
      ))}
      {previousMeal && <SameAsYesterdayRow date={date} previousMeal={previousMeal} />}
    </RowGroup>
  );
}, arePropsEqual);
