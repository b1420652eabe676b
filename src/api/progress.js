import { getProgress } from '@/services/progress';
import { baseApi, defineRead, TAGS } from './baseApi';

export const { useGetProgressQuery } = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getProgress: defineRead(builder, getProgress, [TAGS.measurements, TAGS.workouts, TAGS.profile]),
  }),
});
