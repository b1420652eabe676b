import { FlatList, StyleSheet } from 'react-native';
import { useNextPageLoader } from '../hooks/useNextPageLoader';
import { spacing } from '../theme';
import { ReadError, Skeleton } from './QueryContent';
import { ScreenFrame } from './ScreenFrame';

const SKELETON_HEIGHT = 240;

function getItemId(item) {
  return item.id;
}

/** Returns the items of every loaded page of a paged read, or undefined before the first page. */
export function listPagedItems(query) {
  return query.data?.pages.flatMap((page) => page.items);
}

/**
 * A screen that is one virtualised list of `items`, which are undefined while `query` loads.
 * A paged `query` loads its next page near the end. `listHeader` scrolls with the list.
 * Other props go to the FlatList.
 */
export function ListScreen({
  header,
  footer,
  query = {},
  items,
  listHeader,
  emptyState,
  ...listProps
}) {
  const loadNextPage = useNextPageLoader(query);
  const placeholder = items ? emptyState : <Skeleton height={SKELETON_HEIGHT} />;

  return (
    <ScreenFrame header={header} footer={footer}>
      {({ contentStyle }) => (
        <FlatList
          data={query.isError ? [] : items}
          keyExtractor={getItemId}
          ListHeaderComponent={listHeader}
          ListHeaderComponentStyle={styles.listHeader}
          ListEmptyComponent={query.isError ? <ReadError query={query} /> : placeholder}
          onEndReached={loadNextPage}
          // In screen heights. Without it, a page loads only within 2 points of the end.
          onEndReachedThreshold={1}
          contentContainerStyle={contentStyle}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          windowSize={7}
          {...listProps}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
});
