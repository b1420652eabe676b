import { renderHook } from '@testing-library/react-native';
import { useNextPageLoader } from './useNextPageLoader';

function reachEndDuringFetch(fetchState) {
  const query = { hasNextPage: true, isFetching: false, fetchNextPage: jest.fn() };
  const { result, rerender } = renderHook(useNextPageLoader, {
    initialProps: { ...query, isFetching: true, ...fetchState },
  });
  result.current();
  rerender(query);
  rerender(query);
  return query.fetchNextPage;
}

test('an end reached during a refetch loads one page afterwards', () => {
  expect(reachEndDuringFetch({ isFetchingNextPage: false })).toHaveBeenCalledTimes(1);
});

test('an end reached while the next page loads does not load another', () => {
  expect(reachEndDuringFetch({ isFetchingNextPage: true })).not.toHaveBeenCalled();
});
