import ChartLine from 'lucide-react-native/icons/chart-line';
import {
  useGetExerciseProgressQuery,
  useGetExerciseQuery,
  useListExerciseHistoryInfiniteQuery,
} from '@/api/exercises';
import { EmptyState } from '@/shared/components/EmptyState';
import { listPagedItems, ListScreen } from '@/shared/components/ListScreen';
import { QueryContent } from '@/shared/components/QueryContent';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { StackHeader } from '@/shared/components/StackHeader';
import { colors, textStyles } from '@/shared/theme';
import { EditExerciseButton } from '../components/exercise/EditExerciseButton';
import { ExerciseHistoryRow } from '../components/exercise/ExerciseHistoryRow';
import { ExerciseProgress } from '../components/exercise/ExerciseProgress';
import { ScreenTitle } from '../components/ScreenTitle';

const PROGRESS_HEIGHT = 336;

/**
 * Route parameters: `exerciseId`, and `isReadOnly` above the editor, whose copy of its workout
 * must not be outdated by a merge or replaced by a second workout.
 */
export function ExerciseDetailScreen({ route }) {
  const { exerciseId, isReadOnly = false } = route.params;
  const exerciseQuery = useGetExerciseQuery({ exerciseId });
  const historyQuery = useListExerciseHistoryInfiniteQuery({ exerciseId });
  const progressQuery = useGetExerciseProgressQuery({ exerciseId });
  const workouts = listPagedItems(historyQuery);

  return (
    <ListScreen
      header={
        <StackHeader title="Exercise">
          {exerciseQuery.data && !isReadOnly && (
            <EditExerciseButton exercise={exerciseQuery.data} />
          )}
        </StackHeader>
      }
      query={historyQuery}
      items={workouts}
      listHeader={
        <>
          <QueryContent query={exerciseQuery} skeletonHeight={textStyles.largeTitle.lineHeight}>
            {({ name }) => <ScreenTitle name={name} />}
          </QueryContent>
          <QueryContent query={progressQuery} skeletonHeight={PROGRESS_HEIGHT}>
            {(progress) => progress.points.length > 0 && <ExerciseProgress progress={progress} />}
          </QueryContent>
          {workouts?.length > 0 && <SectionLabel>History</SectionLabel>}
        </>
      }
      renderItem={({ item, index }) => (
        <ExerciseHistoryRow
          workout={item}
          isBest={item.id === progressQuery.data?.bestWorkoutId}
          isReadOnly={isReadOnly}
          isFirst={index === 0}
          isLast={index === workouts.length - 1}
        />
      )}
      emptyState={
        <EmptyState
          icon={ChartLine}
          accent={colors.training}
          title="No history yet"
          message="Finish a workout with this exercise to see your strength over time."
        />
      }
    />
  );
}
