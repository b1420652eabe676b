import Weight from 'lucide-react-native/icons/weight';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { colors } from '@/shared/theme';

export function NoMeasurements({ onLogWeight }) {
  return (
    <EmptyState
      icon={Weight}
      accent={colors.body}
      title="No measurements"
      message="Your weight and waist appear here as you log them."
    >
      <Button label="Log your weight" accent={colors.body} onPress={onLogWeight} />
    </EmptyState>
  );
}
