import {
  getExerciseProgress,
  getPreviousSets,
  listExerciseHistory,
} from '@/services/exerciseHistory';
import {
  createExercise,
  deleteExercise,
  getExercise,
  getExerciseSetCounts,
  listExercises,
  mergeExercises,
  pickExercise,
  renameExercise,
} from '@/services/exercises';
import { baseApi, definePagedRead, defineRead, defineWrite, TAGS } from './baseApi';

export const {
  useListExercisesQuery,
  useGetExerciseQuery,
  useGetExerciseSetCountsQuery,
  useGetExerciseProgressQuery,
  useGetPreviousSetsQuery,
  useListExerciseHistoryInfiniteQuery,
  usePickExerciseMutation,
  useRenameExerciseMutation,
  useMergeExercisesMutation,
  useDeleteExerciseMutation,
} = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listExercises: defineRead(builder, listExercises, [TAGS.exercises]),
    getExercise: defineRead(builder, getExercise, [TAGS.exercises]),
    getExerciseSetCounts: defineRead(builder, getExerciseSetCounts, [
      TAGS.workouts,
      TAGS.workoutDrafts,
    ]),
    getExerciseProgress: defineRead(builder, getExerciseProgress, [TAGS.workouts]),
    getPreviousSets: defineRead(builder, getPreviousSets, [TAGS.workouts]),
    listExerciseHistory: definePagedRead(builder, listExerciseHistory, [TAGS.workouts]),
    createExercise: defineWrite(builder, createExercise, [TAGS.exercises]),
    pickExercise: defineWrite(builder, pickExercise, [TAGS.exercises]),
    renameExercise: defineWrite(builder, renameExercise, [TAGS.exercises]),
    mergeExercises: defineWrite(builder, mergeExercises, [TAGS.exercises, TAGS.workouts]),
    deleteExercise: defineWrite(builder, deleteExercise, [TAGS.exercises]),
  }),
});
