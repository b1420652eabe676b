import { useEffect, useRef } from 'react';

/**
 * Returns a list's onEndReached for the paged `query`. A list reports its end only once per content
 * height, so a report that arrives during a refetch is kept until the refetch has finished.
 */
export function useNextPageLoader(query) {
  const { hasNextPage, isFetching, isFetchingNextPage, isError, fetchNextPage } = query;
  const isDeferredRef = useRef(false);

  function loadNextPage() {
    const isPageNeeded = hasNextPage && !isFetchingNextPage && !isError;
    isDeferredRef.current = isPageNeeded && isFetching;
    if (isPageNeeded && !isFetching) {
      fetchNextPage();
    }
  }

  useEffect(() => {
    if (isDeferredRef.current) {
      loadNextPage();
    }
  });

  return loadNextPage;
}
