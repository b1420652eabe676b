import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { baseApi, TAGS } from '@/api/baseApi';
import { useLoadEditorWorkoutQuery } from '@/api/workouts';
import { selectWorkout } from '../state/editorSelectors';
import { editorClosed } from '../state/workoutEditorSlice';

/**
 * Keeps a workout in the editor's slice while the caller is mounted. Returns its query, with
 * `isLoaded`. Unmounting refreshes the lists that show drafts.
 */
export function useEditorWorkoutQuery(workoutId) {
  const dispatch = useDispatch();
  const query = useLoadEditorWorkoutQuery({ workoutId }, { refetchOnMountOrArgChange: true });
  const isLoaded = useSelector((state) => selectWorkout(state)?.id === workoutId);

  useEffect(
    () => () => {
      dispatch(editorClosed());
      dispatch(baseApi.util.invalidateTags([TAGS.workoutDrafts]));
    },
    [dispatch],
  );

  return { ...query, isLoaded };
}
