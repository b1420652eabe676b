import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { MEALS } from '@/domain/meals';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { useDeleteEntry } from '../hooks/useDeleteEntry';
import { CopySheet } from './CopySheet';
import { EditEntrySheet } from './EditEntrySheet';
import { EntryRow } from './EntryRow';
import { MealHeader } from './MealHeader';
import { SameAsYesterdayRow } from './SameAsYesterdayRow';

/** The four meals of `date` with their actions. `entries` and `previousMeals` are from getFoodLog. */
export function DayLog({ date, entries, previousMeals }) {
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry();
  const [editedEntry, setEditedEntry] = useState(null);
  const [copySource, setCopySource] = useState(null);

  return (
    <>
      {MEALS.map((meal) => {
        const mealEntries = entries.filter((entry) => entry.meal === meal);
        const previousMeal = previousMeals.find((summary) => summary.meal === meal);
        return (
          <RowGroup key={meal}>
            <MealHeader
              meal={meal}
              entries={mealEntries}
              onPressAdd={() => navigation.navigate(ROUTES.foodPicker, { meal })}
              onPressCopy={() => setCopySource({ date, meal, entries: mealEntries })}
            />
            {mealEntries.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                onPress={setEditedEntry}
                onDelete={deleteEntry}
              />
            ))}
            {previousMeal && <SameAsYesterdayRow date={date} previousMeal={previousMeal} />}
          </RowGroup>
        );
      })}
      {entries.length > 0 ? (
        <Button
          variant="plain"
          icon={Copy}
          accent={colors.secondaryText}
          label="Copy this day"
          onPress={() => setCopySource({ date, entries })}
        />
      ) : (
        <Text variant="caption" color={colors.label} align="center">
          Nothing logged on this day. Tap Add on a meal to start.
        </Text>
      )}
      {editedEntry && (
        <EditEntrySheet
          entry={editedEntry}
          onDelete={deleteEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
      {copySource && <CopySheet source={copySource} onClose={() => setCopySource(null)} />}
    </>
  );
}
