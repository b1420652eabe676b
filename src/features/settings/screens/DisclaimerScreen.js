import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { DisclaimerCard } from '../components/DisclaimerCard';

export function DisclaimerScreen() {
  return (
    <Screen header={<StackHeader title="Health disclaimer" />}>
      <DisclaimerCard />
    </Screen>
  );
}
