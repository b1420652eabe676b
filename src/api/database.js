import { baseApi, defineRead } from './baseApi';

export const { useInitializeDatabaseQuery } = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    initializeDatabase: defineRead(builder, ({ database }) => database.initialize()),
  }),
});
