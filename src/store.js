import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { baseApi } from '@/api/baseApi';
import { workoutEditorSlice } from '@/features/training';
import { calendarSlice, clockRead, readClock } from '@/shared/state/calendarSlice';
import { toastSlice } from '@/shared/state/toastSlice';
import { writeErrorMiddleware } from '@/shared/state/writeErrorMiddleware';
import { createDatabase } from '@/storage/database';

export function createStore({ openDatabase, clock, createId, files }) {
  // The first argument of every service.
  const serviceContext = { database: createDatabase(openDatabase), clock, createId, files };

  const store = configureStore({
    reducer: combineSlices(baseApi, calendarSlice, toastSlice, workoutEditorSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: serviceContext },
        // Both development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, writeErrorMiddleware),
    // The default waits for an animation frame, which delays every query result by one frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  store.dispatch(clockRead(readClock(clock)));
  return store;
}
