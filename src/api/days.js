import { getWeekDays } from '@/services/days';
import { baseApi, defineRead, TAGS } from './baseApi';

export const daysApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getWeekDays: defineRead(builder, getWeekDays, [
      TAGS.foodEntries,
      TAGS.targets,
      TAGS.flexEvents,
    ]),
  }),
});

export const { useGetWeekDaysQuery } = daysApi;
