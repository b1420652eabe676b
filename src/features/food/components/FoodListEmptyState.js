import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Utensils from 'lucide-react-native/icons/utensils';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { colors } from '@/shared/theme';

const EMPTY_STATES = {
  recent: {
    icon: Utensils,
    title: 'Foods you log appear here',
    message: 'Enter a food once, and from then on you can add it with a single tap.',
  },
  saved: {
    icon: Bookmark,
    title: 'No saved foods yet',
    message: 'Tick “Save for reuse” on a new food, or on one that you choose from Recent.',
  },
  search: {
    icon: Search,
    title: 'No food matches',
    message: 'Search looks through the foods you have entered.',
  },
};

/** `source` is the empty list: 'recent', 'saved' or 'search'. */
export function FoodListEmptyState({ source, onPressCreate }) {
  return (
    <EmptyState accent={colors.calories} {...EMPTY_STATES[source]}>
      <Button icon={Plus} label="Create a food" accent={colors.calories} onPress={onPressCreate} />
    </EmptyState>
  );
}
