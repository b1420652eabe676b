import { useAcceptMeasuredMaintenanceMutation } from '@/api/maintenance';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ChartHeadline } from '@/shared/components/ChartHeadline';
import { Text } from '@/shared/components/Text';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToast } from '@/shared/hooks/useToast';
import {
  describeBasis,
  describeNextStep,
  describeTargetEffect,
  formatMaintenance,
} from '../maintenanceText';
import { MaintenanceRequirements } from './MaintenanceRequirements';

/** Shows a getMaintenance result, with the button that accepts its offer. `children` follow it. */
export function MaintenanceCard({ maintenance, children }) {
  const currentDate = useCurrentDate();
  const profile = useProfile();
  const { haptics } = usePlatform();
  const showToast = useToast();
  const [acceptMaintenance] = useAcceptMeasuredMaintenanceMutation();
  const { estimate, offer, counts } = maintenance;

  async function acceptOffer() {
    const { data, error } = await acceptMaintenance();
    if (error) {
      return;
    }
    haptics.notifyCompleted();
    const effect = describeTargetEffect(data.targetKcal, profile);
    showToast({
      message: `Maintenance is now ${formatMaintenance(data.maintenanceKcal)}. ${effect}`,
    });
  }

  return (
    <Card>
      <ChartHeadline
        label="Measured maintenance"
        value={estimate ? formatMaintenance(estimate.maintenanceKcal) : undefined}
        suffix={estimate && `± ${formatMaintenance(estimate.marginOfErrorKcal)} kcal`}
      />
      {estimate ? (
        <Text variant="caption">
          {describeBasis(maintenance)} {describeNextStep(maintenance, profile, currentDate)}
        </Text>
      ) : (
        <MaintenanceRequirements counts={counts} />
      )}
      {offer && <Button variant="neutral" label="Use measured maintenance" onPress={acceptOffer} />}
      {children}
    </Card>
  );
}
