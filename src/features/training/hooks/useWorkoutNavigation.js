import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { workoutsApi } from '@/api/workouts';
import { useUntrackedWrite } from '@/shared/hooks/useUntrackedWrite';
import { ROUTES } from '@/shared/routes';

/** Returns the stable functions `openWorkout(summary)` and `startWorkout({ date, sourceWorkoutId? })`. */
export function useWorkoutNavigation() {
  const navigation = useNavigation();
  const createDraft = useUntrackedWrite(workoutsApi.endpoints.startWorkout);

  return useMemo(
    () => ({
      openWorkout({ id, status }) {
        const routeName = status === 'draft' ? ROUTES.workoutEditor : ROUTES.workoutDetail;
        navigation.navigate(routeName, { workoutId: id });
      },
      async startWorkout(argument) {
        const { data, error } = await createDraft(argument);
        if (!error) {
          navigation.navigate(ROUTES.workoutEditor, { workoutId: data.workoutId, isNew: true });
        }
      },
    }),
    [navigation, createDraft],
  );
}
