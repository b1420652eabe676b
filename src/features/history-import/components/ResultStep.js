import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Target from 'lucide-react-native/icons/target';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { describeTargetChange } from '@/shared/format/targetChange';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme';
import { formatHistoryRange } from '../presentation';
import { CountTiles } from './CountTiles';
import { StepScreen } from './StepScreen';

export function ResultStep({ result: { summary, targetChange }, onImportAnother }) {
  const navigation = useNavigation();
  const units = useUnits();
  return (
    <StepScreen
      buttons={
        <>
          <Button label="Done" onPress={navigation.goBack} />
          <Button variant="plain" label="Import another file" onPress={onImportAnother} />
        </>
      }
    >
      <EmptyState
        icon={CircleCheck}
        accent={colors.body}
        title="Your history is in"
        message={summary.isEmpty ? 'Leeway already had all of it.' : formatHistoryRange(summary)}
      />
      <CountTiles counts={summary.counts} />
      {targetChange && (
        <Notice icon={Target} accent={colors.calories}>
          {describeTargetChange(targetChange, units)}
        </Notice>
      )}
    </StepScreen>
  );
}
