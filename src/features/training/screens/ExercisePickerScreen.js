import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useListExercisesQuery, usePickExerciseMutation } from '@/api/exercises';
import { findExerciseByName, searchExercises, suggestExercises } from '@/domain/exerciseSearch';
import { MAX_NAME_LENGTH, normalizeName } from '@/domain/names';
import { createPrefilledSet } from '@/domain/workoutDraft';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { colors } from '@/shared/theme';
import { ExerciseListScreen } from '../components/ExerciseListScreen';
import { selectExerciseSets, selectWorkoutKey } from '../state/editorSelectors';
import { setsAdded } from '../state/workoutEditorSlice';

/** Returns the user's matching exercises, then common ones, then the option to create a new one. */
function listOptions(exercises, searchText) {
  const name = normalizeName(searchText);
  const ownMatches = searchExercises(exercises, name);
  const suggestions = suggestExercises(exercises, name);
  const isNewName = name !== '' && !findExerciseByName([...ownMatches, ...suggestions], name);
  return [
    ...ownMatches.map((exercise) => ({ ...exercise, section: 'Your exercises' })),
    ...suggestions.map((exercise) => ({ ...exercise, section: 'Common exercises' })),
    ...(isNewName ? [{ name, section: 'New exercise', isNew: true }] : []),
  ];
}

/** Adds an exercise to the workout that is open in the editor, with last time's sets. */
export function ExercisePickerScreen({ navigation }) {
  const store = useStore();
  const { createId, haptics } = usePlatform();
  const [searchText, setSearchText] = useState('');
  const query = useListExercisesQuery();
  const [pickExercise] = usePickExerciseMutation();

  async function addExercise(name) {
    const workoutKey = selectWorkoutKey(store.getState());
    const { data, error } = await pickExercise({ name, workoutKey });
    // The user may have gone back, or picked another row, during the write.
    if (error || !navigation.isFocused()) {
      return;
    }
    const { exercise, previousSets } = data;
    const existingSetCount = selectExerciseSets(store.getState(), exercise.id).length;
    const remainingSets = previousSets.slice(existingSetCount);
    const sourceSets = remainingSets.length > 0 ? remainingSets : [previousSets.at(-1)];
    const sets = sourceSets.map((sourceSet) =>
      createPrefilledSet({ id: createId(), exerciseId: exercise.id }, sourceSet),
    );
    haptics.notifySelected();
    store.dispatch(setsAdded({ exercise, sets }));
    navigation.goBack();
  }

  return (
    <ExerciseListScreen
      title="Add exercise"
      searchProps={{
        label: 'Search or create',
        value: searchText,
        onChangeText: setSearchText,
        maxLength: MAX_NAME_LENGTH,
      }}
      query={query}
      items={query.data && listOptions(query.data, searchText)}
      getRowProps={({ name, isNew }) => ({
        ...(isNew && { title: `Create “${name}”`, icon: Plus, accent: colors.training }),
        onPress: () => addExercise(name),
      })}
    />
  );
}
