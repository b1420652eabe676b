import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_SEARCH_RESULT_COUNT, sumNutrients } from '@/domain/food';
import { Button } from '@/shared/components/Button';
import { ListScreen } from '@/shared/components/ListScreen';
import { Text } from '@/shared/components/Text';
import { colors, spacing } from '@/shared/theme';
import { formatKcal } from '../format';
import { AddedEntriesContext } from '../hooks/useAddedEntries';
import { usePickerFoods } from '../hooks/usePickerFoods';
import { FoodListEmptyState } from './FoodListEmptyState';
import { PickerFoodRow } from './PickerFoodRow';

function FooterButton({ onPressQuickAdd }) {
  const navigation = useNavigation();
  const addedEntries = use(AddedEntriesContext);
  if (addedEntries.length === 0) {
    return (
      <Button
        variant="neutral"
        size="large"
        icon={Zap}
        accent={colors.calories}
        label="Quick add calories"
        onPress={onPressQuickAdd}
      />
    );
  }
  const { kcal } = sumNutrients(addedEntries);
  return (
    <Button
      label={`Done · ${addedEntries.length} added · ${formatKcal(kcal)}`}
      accent={colors.calories}
      onPress={navigation.goBack}
    />
  );
}

function SearchFooter({ resultCount, onPressCreate }) {
  return (
    <>
      {resultCount === MAX_SEARCH_RESULT_COUNT && (
        <Text variant="caption" align="center">
          These are the {MAX_SEARCH_RESULT_COUNT} best matches. Type more to find others.
        </Text>
      )}
      <Button
        variant="plain"
        icon={Plus}
        accent={colors.calories}
        label="Create a food"
        onPress={onPressCreate}
      />
    </>
  );
}

/** The picker while it lists the foods of `source`: 'recent', 'saved' or 'search'. */
export function PickerList({
  header,
  controls,
  source,
  searchText,
  onAddFood,
  onRemoveEntries,
  onPressFood,
  onPressCreate,
  onPressQuickAdd,
}) {
  const { query, foods } = usePickerFoods(source, searchText);
  const isSearching = source === 'search';
  // Only a search reads the context here, because each change to it then renders the whole list.
  const hasFooter = !isSearching || use(AddedEntriesContext).length > 0;

  return (
    <ListScreen
      header={header}
      footer={hasFooter && <FooterButton onPressQuickAdd={onPressQuickAdd} />}
      listHeader={controls}
      query={query}
      items={foods}
      emptyState={<FoodListEmptyState source={source} onPressCreate={onPressCreate} />}
      renderItem={({ item: food, index }) => (
        <PickerFoodRow
          food={food}
          isFirst={index === 0}
          isLast={index === foods.length - 1}
          onPress={onPressFood}
          onAdd={onAddFood}
          onRemove={onRemoveEntries}
        />
      )}
      ListFooterComponent={
        isSearching && foods?.length > 0 ? (
          <SearchFooter resultCount={foods.length} onPressCreate={onPressCreate} />
        ) : null
      }
      ListFooterComponentStyle={styles.searchFooter}
    />
  );
}

const styles = StyleSheet.create({
  searchFooter: { gap: spacing.sm, marginTop: spacing.md },
});
