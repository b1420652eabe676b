import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Scale from 'lucide-react-native/icons/scale';
import Utensils from 'lucide-react-native/icons/utensils';
import { formatDate } from '@/shared/format/dates';
import { preventLineBreaks } from '@/shared/format/text';
import { colors } from '@/shared/theme';

/** The icon and colour of each kind of history. */
export const TOPIC_STYLES = {
  food: { icon: Utensils, accent: colors.calories },
  workouts: { icon: Dumbbell, accent: colors.training },
  measurements: { icon: Scale, accent: colors.body },
};

/** "2 Mar 2021 – 14 Jan 2027", or one date when both are the same. */
export function formatHistoryRange({ startDate, endDate }) {
  return [...new Set([startDate, endDate])]
    .map((date) => preventLineBreaks(formatDate(date, 'd MMM yyyy')))
    .join(' – ');
}
