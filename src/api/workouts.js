import { getEarlierBestSets, getPersonalBestCounts } from '@/services/personalBests';
import { getTrainingDay, getTrainingWeek, listWorkouts } from '@/services/workoutLog';
import {
  deleteWorkout,
  finishWorkout,
  getWorkout,
  restoreWorkout,
  saveDraft,
  startWorkout,
} from '@/services/workouts';
import { baseApi, definePagedRead, defineRead, defineWrite, TAGS } from './baseApi';

export const workoutsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listWorkouts: definePagedRead(builder, listWorkouts, [TAGS.workouts, TAGS.workoutDrafts]),
    getTrainingDay: defineRead(builder, getTrainingDay, [TAGS.workouts, TAGS.workoutDrafts]),
    getTrainingWeek: defineRead(builder, getTrainingWeek, [TAGS.workouts]),
    getWorkout: defineRead(builder, getWorkout, [TAGS.workouts, TAGS.exercises]),
    getEarlierBestSets: defineRead(builder, getEarlierBestSets, [TAGS.workouts]),
    getPersonalBestCounts: defineRead(builder, getPersonalBestCounts, [TAGS.workouts]),
    finishWorkout: defineWrite(builder, finishWorkout, [TAGS.workouts]),
    deleteWorkout: defineWrite(builder, deleteWorkout, [TAGS.workouts]),
    restoreWorkout: defineWrite(builder, restoreWorkout, [TAGS.workouts]),

    // The editor copies this result, so no write may refetch it.
    loadEditorWorkout: defineRead(builder, getWorkout),
    // The editor covers every list of drafts, and invalidates them once when it closes.
    startWorkout: defineWrite(builder, startWorkout, []),
    saveDraft: defineWrite(builder, saveDraft, []),
    deleteDraft: defineWrite(builder, deleteWorkout, [TAGS.workoutDrafts]),
    restoreDraft: defineWrite(builder, restoreWorkout, [TAGS.workoutDrafts]),
  }),
});

export const {
  useListWorkoutsInfiniteQuery,
  useGetTrainingDayQuery,
  useGetTrainingWeekQuery,
  useGetWorkoutQuery,
  useGetEarlierBestSetsQuery,
  useGetPersonalBestCountsQuery,
  useLoadEditorWorkoutQuery,
  useFinishWorkoutMutation,
  useDeleteWorkoutMutation,
  useDeleteDraftMutation,
} = workoutsApi;
