import { ReadError, Skeleton } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { sizes } from '@/shared/theme';
import { EXERCISE_CARD_HEIGHT } from '../components/editor/ExerciseCards';
import { WorkoutEditor } from '../components/editor/WorkoutEditor';
import { useEditorWorkoutQuery } from '../hooks/useEditorWorkoutQuery';

/** Route parameters: `workoutId`, and `isNew` for a draft that was just started. */
export function WorkoutEditorScreen({ route }) {
  const { workoutId, isNew = false } = route.params;
  const query = useEditorWorkoutQuery(workoutId);
  if (query.isLoaded) {
    return <WorkoutEditor workoutId={workoutId} isNew={isNew} />;
  }
  return (
    <Screen header={<StackHeader title="Workout" />}>
      {query.isError ? (
        <ReadError query={query} />
      ) : (
        <>
          <Skeleton height={sizes.touchTarget} />
          <Skeleton height={EXERCISE_CARD_HEIGHT} />
        </>
      )}
    </Screen>
  );
}
