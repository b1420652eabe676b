import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroupItem } from '@/shared/components/RowGroup';
import { colors } from '@/shared/theme';
import { describePortion } from '../format';

/** A food with its remembered servings. `addedEntry` is the entry that its plus button has added. */
export const PickerFoodRow = memo(function PickerFoodRow({
  food,
  addedEntry,
  isFirst,
  isLast,
  onPress,
  onToggle,
}) {
  const description = describePortion(food);
  const buttonProps = addedEntry
    ? { icon: Check, label: `Remove ${food.name}`, variant: 'filled', accent: colors.calories }
    : { icon: Plus, label: `Add ${food.name}` };

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={food.name}
        subtitle={description}
        aria-label={`${food.name}, ${description}`}
        onPress={() => onPress(food)}
        action={<IconButton {...buttonProps} onPress={() => onToggle(food, addedEntry)} />}
      />
    </RowGroupItem>
  );
});
