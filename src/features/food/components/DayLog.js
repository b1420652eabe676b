import Copy from 'lucide-react-native/icons/copy';
import { memo, useState } from 'react';
import { MEALS } from '@/domain/meals';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { colors } from '@/shared/theme';
import { useDeleteEntry } from '../hooks/useDeleteEntry';
import { CopySheet } from './CopySheet';
import { EditEntrySheet } from './EditEntrySheet';
import { MealCard } from './MealCard';

/** The four meals of `date` with their actions. `entries` and `previousMeals` are from getFoodLog. */
export const DayLog = memo(function DayLog({ date, entries, previousMeals }) {
  const deleteEntry = useDeleteEntry();
  const [editedEntry, setEditedEntry] = useState(null);
  const [copySource, setCopySource] = useState(null);

  return (
    <>
      {MEALS.map((meal) => (
        <MealCard
          key={meal}
          date={date}
          meal={meal}
          entries={entries.filter((entry) => entry.meal === meal)}
          previousMeal={previousMeals.find((summary) => summary.meal === meal)}
          onPressEntry={setEditedEntry}
          onDeleteEntry={deleteEntry}
          onPressCopy={setCopySource}
        />
      ))}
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
});
