import Dumbbell from 'lucide-react-native/icons/dumbbell';
import List from 'lucide-react-native/icons/list';
import { useGetTrainingWeekQuery, useListWorkoutsInfiniteQuery } from '@/api/workouts';
import { getWeekStart } from '@/domain/dates';
import { ImportHistoryLink } from '@/features/history-import';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { listPagedItems, ListScreen } from '@/shared/components/ListScreen';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { TabHeader } from '@/shared/components/TabHeader';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { NewWorkoutButton } from '../components/NewWorkoutButton';
import { TrainingWeekCard, WEEK_CARD_HEIGHT } from '../components/TrainingWeekCard';
import { getMonth, WorkoutRow } from '../components/WorkoutRow';

const INITIAL_ROW_COUNT = 6;

export function TrainingScreen({ navigation }) {
  const { isLargeText } = useLayoutMode();
  const weekQuery = useGetTrainingWeekQuery({ weekStart: getWeekStart(useCurrentDate()) });
  const query = useListWorkoutsInfiniteQuery({});
  const workouts = listPagedItems(query);
  // At large text sizes a labelled button would not fit beside the title.
  const HeaderButton = isLargeText ? IconButton : Button;
  const header = (
    <TabHeader title="Training">
      <HeaderButton
        icon={isLargeText ? List : undefined}
        variant="neutral"
        label="Exercises"
        onPress={() => navigation.navigate(ROUTES.exercises)}
      />
    </TabHeader>
  );

  if (workouts?.length === 0 && !query.isError) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Dumbbell}
          accent={colors.training}
          title="No workouts yet"
          message="Log your sets once. Next time they are filled in for you."
        >
          <NewWorkoutButton />
        </EmptyState>
        <ImportHistoryLink topic="training" />
      </Screen>
    );
  }

  return (
    <ListScreen
      header={header}
      query={query}
      items={workouts}
      initialNumToRender={INITIAL_ROW_COUNT}
      listHeader={
        <>
          <QueryContent query={weekQuery} skeletonHeight={WEEK_CARD_HEIGHT}>
            {(days) => <TrainingWeekCard days={days} />}
          </QueryContent>
          <NewWorkoutButton />
        </>
      }
      renderItem={({ item, index }) => (
        <WorkoutRow
          workout={item}
          isFirstOfMonth={index === 0 || getMonth(workouts[index - 1]) !== getMonth(item)}
        />
      )}
    />
  );
}
