import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { UserFacingError } from '@/domain/errors';

// A read provides the tag of each resource that it reads; a write invalidates those it changes.
export const TAGS = {
  profile: 'Profile',
  targets: 'Targets',
  foods: 'Foods',
  foodEntries: 'FoodEntries',
  exercises: 'Exercises',
  workouts: 'Workouts',
  workoutDrafts: 'WorkoutDrafts',
  measurements: 'Measurements',
  flexEvents: 'FlexEvents',
  reviews: 'Reviews',
};

export const baseApi = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: Object.values(TAGS),
  endpoints: () => ({}),
});

/**
 * Adapts `service(context, argument)` to an endpoint's queryFn.
 * A failure becomes `{ userMessage, detail }`; `userMessage` is null for an unexpected error.
 */
function createQueryFn(service) {
  return async (argument, { extra: context }) => {
    try {
      return { data: (await service(context, argument)) ?? null };
    } catch (error) {
      const userMessage = error instanceof UserFacingError ? error.message : null;
      return { error: { userMessage, detail: String(error) } };
    }
  };
}

export function defineRead(builder, service, providesTags) {
  return builder.query({ queryFn: createQueryFn(service), providesTags });
}

/** A failed write has rolled back, so it invalidates nothing. */
export function defineWrite(builder, service, tags) {
  return builder.mutation({
    queryFn: createQueryFn(service),
    invalidatesTags: (result, error) => (error ? [] : tags),
  });
}

/**
 * A read in pages. `service(context, { ...argument, cursor })` returns `{ items, nextCursor }`;
 * the first cursor is null, and so is `nextCursor` on the last page.
 */
export function definePagedRead(builder, service, providesTags) {
  return builder.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    queryFn: createQueryFn((context, { queryArg, pageParam }) =>
      service(context, { ...queryArg, cursor: pageParam }),
    ),
    providesTags,
  });
}

/** A query hook's `selectFromResult` that leaves out the fetch status, so a refetch renders once. */
export function selectQueryContent({ data, currentData, isError, error }) {
  return { data, currentData, isError, error };
}
