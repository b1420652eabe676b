import { useState } from 'react';
import { selectQueryContent } from '@/api/baseApi';
import {
  useGetRecentFoodsQuery,
  useGetSavedFoodsInfiniteQuery,
  useSearchFoodsQuery,
} from '@/api/foods';
import { listPagedItems } from '@/shared/components/ListScreen';

/**
 * Returns `foods` in the order in which they first arrived for `listKey`, later arrivals first.
 * Logging a food moves it to the top of its query, which would move the rows under the finger.
 */
function useInitialOrder(foods, listKey) {
  const [initialList, setInitialList] = useState(null);
  if (initialList?.key !== listKey) {
    if (foods) {
      setInitialList({ key: listKey, ids: foods.map((food) => food.id) });
    }
    return foods;
  }
  const getIndex = (food) => initialList.ids.indexOf(food.id);
  return foods && [...foods].sort((first, second) => getIndex(first) - getIndex(second));
}

/** Returns the `query` and `foods` of `source`: 'recent', 'saved' or 'search'. */
export function usePickerFoods(source, searchText) {
  const recentQuery = useGetRecentFoodsQuery(undefined, {
    skip: source !== 'recent',
    selectFromResult: selectQueryContent,
  });
  const savedQuery = useGetSavedFoodsInfiniteQuery(undefined, { skip: source !== 'saved' });
  const searchQuery = useSearchFoodsQuery(
    { searchText },
    { skip: source !== 'search', selectFromResult: selectQueryContent },
  );
  const recentFoods = useInitialOrder(recentQuery.currentData, 'recent');
  const matchingFoods = useInitialOrder(searchQuery.currentData, searchText);

  return {
    recent: { query: recentQuery, foods: recentFoods },
    saved: { query: savedQuery, foods: listPagedItems(savedQuery) },
    // The previous results stay on the screen until those for the new text arrive.
    search: { query: searchQuery, foods: matchingFoods ?? searchQuery.data },
  }[source];
}
