import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Returns a stable function that runs the mutation `endpoint` and resolves with `{ data, error }`.
 * Unlike a mutation hook, it does not render the component when the write starts and ends.
 */
export function useUntrackedWrite(endpoint) {
  const dispatch = useDispatch();
  return useCallback(
    (argument) => dispatch(endpoint.initiate(argument, { track: false })),
    [dispatch, endpoint],
  );
}
