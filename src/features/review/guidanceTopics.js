import Beef from 'lucide-react-native/icons/beef';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Scale from 'lucide-react-native/icons/scale';
import { colors } from '@/shared/theme';

/** The icon and accent for each `topic` of a guidance line. */
export const GUIDANCE_TOPICS = {
  protein: { icon: Beef, accent: colors.protein },
  calories: { icon: Flame, accent: colors.calories },
  weight: { icon: Scale, accent: colors.body },
  training: { icon: Dumbbell, accent: colors.training },
  consistency: { icon: CircleCheck, accent: colors.body },
  missingData: { icon: CircleDashed, accent: colors.secondaryText },
};
