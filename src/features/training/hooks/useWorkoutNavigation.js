import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { workoutsApi } from '@/api/workouts';
import { ROUTES } from '@/shared/routes';

/** Returns the stable functions `openWorkout(summary)` and `startWorkout({ date, sourceWorkoutId? })`. */
export function useWorkoutNavigation() {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  return useMemo(
    () => ({
      openWorkout({ id, status }) {
        const routeName = status === 'draft' ? ROUTES.workoutEditor : ROUTES.workoutDetail;
        navigation.navigate(routeName, { workoutId: id });
      },
      async startWorkout(argument) {
        const { data, error } = await dispatch(
          workoutsApi.endpoints.startWorkout.initiate(argument, { track: false }),
        );
        if (!error) {
          navigation.navigate(ROUTES.workoutEditor, { workoutId: data.workoutId, isNew: true });
        }
      },
    }),
    [navigation, dispatch],
  );
}
