import { getWeekDays } from '@/services/days';
import { baseApi, defineRead, TAGS } from './baseApi';

export const { useGetWeekDaysQuery } = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getWeekDays: defineRead(builder, getWeekDays, [
      TAGS.foodEntries,
      TAGS.targets,
      TAGS.flexEvents,
    ]),
  }),
});
