import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectQueryContent } from '@/api/baseApi';
import { useGetPreviousSetsQuery } from '@/api/exercises';
import { useGetEarlierBestSetsQuery } from '@/api/workouts';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ReadError, Skeleton } from '@/shared/components/QueryContent';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { selectExerciseIds, selectWorkoutKey } from '../../state/editorSelectors';
import { ExerciseCard } from './ExerciseCard';

export const EXERCISE_CARD_HEIGHT = 340;
// The cards that fill a screen. The others are rendered after the first frame.
const INITIAL_CARD_COUNT = 2;

function AddExerciseButton() {
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      size="large"
      icon={Plus}
      label="Add exercise"
      accent={colors.training}
      onPress={() => navigation.navigate(ROUTES.exercisePicker)}
    />
  );
}

function LoadedCards({ workoutKey, exerciseIds, previousSetsQuery, setInputs }) {
  const bestSetsQuery = useGetEarlierBestSetsQuery(
    { workoutKey, exerciseIds },
    { selectFromResult: selectQueryContent },
  );
  const cardLimit = useDeferredValue(Infinity, INITIAL_CARD_COUNT);
  const failedQuery = [previousSetsQuery, bestSetsQuery].find((query) => query.isError);

  return (
    <>
      {failedQuery && <ReadError query={failedQuery} />}
      {exerciseIds.slice(0, cardLimit).map((exerciseId) => (
        <ExerciseCard
          key={exerciseId}
          exerciseId={exerciseId}
          previousSets={previousSetsQuery.data?.[exerciseId]}
          earlierBestSets={bestSetsQuery.data?.[exerciseId]}
          isLast={exerciseId === exerciseIds.at(-1)}
          setInputs={setInputs}
        />
      ))}
      <AddExerciseButton />
    </>
  );
}

export const ExerciseCards = memo(function ExerciseCards({ setInputs }) {
  const workoutKey = useSelector(selectWorkoutKey, shallowEqual);
  const exerciseIds = useSelector(selectExerciseIds, shallowEqual);
  const previousSetsQuery = useGetPreviousSetsQuery({ workoutKey, exerciseIds });

  if (exerciseIds.length === 0) {
    return (
      <EmptyState
        icon={Dumbbell}
        accent={colors.training}
        title="What’s first?"
        message="Add an exercise, then enter each set as you go."
      >
        <AddExerciseButton />
      </EmptyState>
    );
  }
  // Waiting for this short read renders each row once, already with last time's set.
  if (previousSetsQuery.isLoading) {
    return <Skeleton height={EXERCISE_CARD_HEIGHT} />;
  }
  return (
    <LoadedCards
      workoutKey={workoutKey}
      exerciseIds={exerciseIds}
      previousSetsQuery={previousSetsQuery}
      setInputs={setInputs}
    />
  );
});
