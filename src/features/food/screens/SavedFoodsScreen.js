import Plus from 'lucide-react-native/icons/plus';
import { useGetSavedFoodsInfiniteQuery } from '@/api/foods';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { listPagedItems, ListScreen } from '@/shared/components/ListScreen';
import { RowGroupItem } from '@/shared/components/RowGroup';
import { StackHeader } from '@/shared/components/StackHeader';
import { ROUTES } from '@/shared/routes';
import { FoodListEmptyState } from '../components/FoodListEmptyState';
import { describePortion } from '../format';

export function SavedFoodsScreen({ navigation }) {
  const query = useGetSavedFoodsInfiniteQuery();
  const foods = listPagedItems(query);
  const openEditor = (food) => navigation.navigate(ROUTES.foodEditor, { food });

  function renderFood({ item: food, index }) {
    const description = describePortion({ ...food, servings: 1 });
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === foods.length - 1}>
        <ListRow
          hasChevron
          title={food.name}
          subtitle={description}
          aria-label={`${food.name}, ${description}`}
          onPress={() => openEditor(food)}
        />
      </RowGroupItem>
    );
  }

  return (
    <ListScreen
      header={
        <StackHeader title="Saved foods">
          <IconButton icon={Plus} label="New food" onPress={() => openEditor()} />
        </StackHeader>
      }
      query={query}
      items={foods}
      renderItem={renderFood}
      emptyState={<FoodListEmptyState source="saved" onPressCreate={() => openEditor()} />}
    />
  );
}
