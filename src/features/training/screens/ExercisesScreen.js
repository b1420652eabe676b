import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useGetExerciseSetCountsQuery, useListExercisesQuery } from '@/api/exercises';
import { searchExercises } from '@/domain/exerciseSearch';
import { formatCount } from '@/domain/numbers';
import { EmptyState } from '@/shared/components/EmptyState';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { ExerciseListScreen } from '../components/ExerciseListScreen';
import { NewWorkoutButton } from '../components/NewWorkoutButton';

function NoExercises() {
  return (
    <EmptyState
      icon={Dumbbell}
      accent={colors.training}
      title="No exercises yet"
      message="Every exercise you add to a workout appears here, with its progress."
    >
      <NewWorkoutButton />
    </EmptyState>
  );
}

export function ExercisesScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const query = useListExercisesQuery();
  const { data: setCounts } = useGetExerciseSetCountsQuery();
  const isEmpty = query.data?.length === 0;

  return (
    <ExerciseListScreen
      title="Exercises"
      searchProps={
        !isEmpty && { label: 'Search exercises', value: searchText, onChangeText: setSearchText }
      }
      query={query}
      items={query.data && searchExercises(query.data, searchText)}
      getRowProps={({ id }) => ({
        subtitle: setCounts && formatCount(setCounts[id] ?? 0, 'set'),
        hasChevron: true,
        onPress: () => navigation.navigate(ROUTES.exerciseDetail, { exerciseId: id }),
      })}
      emptyState={
        isEmpty ? (
          <NoExercises />
        ) : (
          <EmptyState icon={Search} title="No matches" message="Try a shorter name." />
        )
      }
    />
  );
}
