import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/shared/components/Button';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { colors } from '@/shared/theme';
import { useWorkoutNavigation } from '../hooks/useWorkoutNavigation';

/** Starts a blank workout today, unless it is given an `onPress` of its own. */
export function NewWorkoutButton({ onPress }) {
  const currentDate = useCurrentDate();
  const { startWorkout } = useWorkoutNavigation();
  return (
    <Button
      icon={Plus}
      label="New workout"
      accent={colors.training}
      onPress={onPress ?? (() => startWorkout({ date: currentDate }))}
    />
  );
}
