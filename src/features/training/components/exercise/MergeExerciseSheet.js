import { useRef, useState } from 'react';
import { useListExercisesQuery } from '@/api/exercises';
import { searchExercises } from '@/domain/exerciseSearch';
import { ListRow } from '@/shared/components/ListRow';
import { QueryContent } from '@/shared/components/QueryContent';
import { RowGroup } from '@/shared/components/RowGroup';
import { SearchField } from '@/shared/components/SearchField';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';
import { useMergeExercises } from '../../hooks/useMergeExercises';

const MAX_ROW_COUNT = 20;

/** Chooses the exercise that takes over the sets of `exercise`, then runs `onMerged(target)`. */
export function MergeExerciseSheet({ exercise, onMerged, onClose }) {
  const sheetRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const query = useListExercisesQuery();
  const confirmAndMerge = useMergeExercises();

  async function mergeInto(target) {
    if (await confirmAndMerge(exercise, target)) {
      onMerged(target);
      await sheetRef.current?.dismiss();
    }
  }

  function renderTargets(exercises) {
    const targets = searchExercises(exercises, searchText).filter(({ id }) => id !== exercise.id);
    if (targets.length === 0) {
      return <Text variant="caption">No other exercise was found.</Text>;
    }
    return (
      <>
        <RowGroup>
          {targets.slice(0, MAX_ROW_COUNT).map((target) => (
            <ListRow key={target.id} title={target.name} onPress={() => mergeInto(target)} />
          ))}
        </RowGroup>
        {targets.length > MAX_ROW_COUNT && (
          <Text variant="caption">Search to find the others.</Text>
        )}
      </>
    );
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Merge into…"
      subtitle={`Choose the exercise to keep in place of ${exercise.name}.`}
      onClose={onClose}
    >
      <SearchField label="Search exercises" value={searchText} onChangeText={setSearchText} />
      <QueryContent query={query}>{renderTargets}</QueryContent>
    </Sheet>
  );
}
