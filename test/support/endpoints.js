import fs from 'node:fs';
import path from 'node:path';
import { configureStore } from '@reduxjs/toolkit';
import { baseApi } from '@/api/baseApi';

const API_DIRECTORY = path.join(__dirname, '../../src/api');

// Loading an api file adds its endpoints to baseApi.
for (const fileName of fs.readdirSync(API_DIRECTORY)) {
  if (!fileName.endsWith('.test.js')) {
    require(path.join(API_DIRECTORY, fileName));
  }
}

export const MUTATION_NAMES = Object.keys(baseApi.endpoints).filter(
  (name) => 'useMutation' in baseApi.endpoints[name],
);

/** Runs the mutation `name` on a service `context`. Resolves with `{ data }` or `{ error }`. */
export function runMutation(context, name, argument) {
  const store = configureStore({
    reducer: { [baseApi.reducerPath]: baseApi.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  return store.dispatch(baseApi.endpoints[name].initiate(argument, { track: false }));
}
