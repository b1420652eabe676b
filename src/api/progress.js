import { getProgress } from '@/services/progress';
import { baseApi, defineRead, TAGS } from './baseApi';

export const progressApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getProgress: defineRead(builder, getProgress, [TAGS.measurements, TAGS.workouts, TAGS.profile]),
  }),
});

export const { useGetProgressQuery } = progressApi;
