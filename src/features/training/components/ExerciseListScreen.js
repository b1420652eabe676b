import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/shared/components/ListRow';
import { ListScreen } from '@/shared/components/ListScreen';
import { RowGroupItem } from '@/shared/components/RowGroup';
import { SearchField } from '@/shared/components/SearchField';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { StackHeader } from '@/shared/components/StackHeader';
import { spacing } from '@/shared/theme';

/**
 * A searchable screen of `items`, each `{ name, section? }`. `searchProps` go to the SearchField,
 * `getRowProps(item)` to each ListRow, and other props to the ListScreen.
 */
export function ExerciseListScreen({ title, searchProps, items, getRowProps, ...listProps }) {
  function renderItem({ item, index }) {
    const isInSection = (otherItem) =>
      otherItem !== undefined && otherItem.section === item.section;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    return (
      <View style={[styles.item, isLast && styles.lastItem]}>
        {isFirst && item.section && <SectionLabel>{item.section}</SectionLabel>}
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <ListRow title={item.name} {...getRowProps(item)} />
        </RowGroupItem>
      </View>
    );
  }

  return (
    <ListScreen
      header={
        <>
          <StackHeader title={title} />
          {searchProps && (
            <View style={styles.search}>
              <SearchField {...searchProps} />
            </View>
          )}
        </>
      }
      items={items}
      keyExtractor={(item) => item.name}
      renderItem={renderItem}
      initialNumToRender={12}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm, paddingHorizontal: spacing.page },
  item: { gap: spacing.sm },
  lastItem: { marginBottom: spacing.md },
});
