import sumBy from 'lodash/sumBy';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, use } from 'react';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroupItem } from '@/shared/components/RowGroup';
import { colors } from '@/shared/theme';
import { describePortion } from '../format';
import { AddedEntriesContext } from '../hooks/useAddedEntries';

const RowContent = memo(function RowContent({
  food,
  addedEntries,
  isFirst,
  isLast,
  onPress,
  onAdd,
  onRemove,
}) {
  const servings = addedEntries ? sumBy(addedEntries, 'servings') : food.servings;
  const description = describePortion({ ...food, servings });
  const buttonProps = addedEntries
    ? {
        icon: Check,
        label: `Remove ${food.name}`,
        variant: 'filled',
        accent: colors.calories,
        onPress: () => onRemove(addedEntries),
      }
    : { icon: Plus, label: `Add ${food.name}`, onPress: () => onAdd(food, servings) };

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={food.name}
        subtitle={description}
        aria-label={`${food.name}, ${description}`}
        onPress={() => onPress(food)}
        action={<IconButton ignoresDoubleTap {...buttonProps} />}
      />
    </RowGroupItem>
  );
});

/** A food with its remembered servings or, once it has been added, with the added ones. */
export function PickerFoodRow({ food, ...rowProps }) {
  const entries = use(AddedEntriesContext).filter((entry) => entry.foodId === food.id);
  return (
    <RowContent food={food} addedEntries={entries.length > 0 ? entries : null} {...rowProps} />
  );
}
