import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { createPrefilledSet } from '@/domain/workoutDraft';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useUnits } from '@/shared/hooks/useProfile';
import { ROUTES } from '@/shared/routes';
import { colors, sizes, spacing, surfaces } from '@/shared/theme';
import { formatSet } from '../../format';
import { useSetColumns } from '../../hooks/useSetColumns';
import {
  selectEditor,
  selectExerciseSets,
  selectPersonalBestSetIds,
} from '../../state/editorSelectors';
import { setsAdded } from '../../state/workoutEditorSlice';
import { ExerciseCardMenu } from './ExerciseCardMenu';
import { SetColumnLabels } from './SetColumnLabels';
import { SetRow } from './SetRow';

/** `previousSets` and `earlierBestSets` are undefined while they load. */
export const ExerciseCard = memo(function ExerciseCard({
  exerciseId,
  previousSets = [],
  earlierBestSets,
  isLast,
  setInputs,
}) {
  const navigation = useNavigation();
  const store = useStore();
  const units = useUnits();
  const { createId, haptics } = usePlatform();
  const { columns } = useSetColumns();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const exercise = useSelector((state) => selectEditor(state).exercisesById[exerciseId]);
  const setIds = useSelector(
    (state) => selectExerciseSets(state, exerciseId).map((set) => set.id),
    shallowEqual,
  );
  const personalBestSetIds = useSelector(
    (state) => selectPersonalBestSetIds(state, exerciseId, earlierBestSets),
    shallowEqual,
  );

  function addSet() {
    const sets = selectExerciseSets(store.getState(), exerciseId);
    const sourceSet = previousSets[sets.length] ?? sets.at(-1);
    const set = createPrefilledSet({ id: createId(), exerciseId }, sourceSet);
    haptics.notifySelected();
    store.dispatch(setsAdded({ exercise, sets: [set] }));
  }

  function openHistory() {
    navigation.navigate(ROUTES.exerciseDetail, { exerciseId, isReadOnly: true });
  }

  return (
    <Card style={columns.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${exercise.name} progress`}
          onPress={openHistory}
          style={styles.title}
        >
          <Text variant="subheading" color={colors.training}>
            {exercise.name}
          </Text>
        </Touchable>
        <IconButton
          variant="plain"
          icon={Ellipsis}
          accent={colors.secondaryText}
          label={`${exercise.name} options`}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <SetColumnLabels />
      {setIds.map((setId, index) => (
        <SetRow
          key={setId}
          setId={setId}
          setNumber={index + 1}
          exerciseName={exercise.name}
          previousText={previousSets[index] && formatSet(previousSets[index], units)}
          isPersonalBest={personalBestSetIds.includes(setId)}
          isLast={isLast && index === setIds.length - 1}
          setInputs={setInputs}
        />
      ))}
      <Button
        variant="plain"
        icon={Plus}
        label="Add set"
        aria-label={`Add set to ${exercise.name}`}
        onPress={addSet}
        style={surfaces.dashed}
      />
      {isMenuOpen && (
        <ExerciseCardMenu
          exercise={exercise}
          onOpenHistory={openHistory}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row' },
  title: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
