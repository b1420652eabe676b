import Check from 'lucide-react-native/icons/check';
import { useGetMaintenanceQuery, useRevertToFormulaMaintenanceMutation } from '@/api/maintenance';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { QueryContent } from '@/shared/components/QueryContent';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToast } from '@/shared/hooks/useToast';
import { describeTargetEffect, formatMaintenance } from '../maintenanceText';
import { MaintenanceCard } from './MaintenanceCard';

const SKELETON_HEIGHT = 204;

/** Progress's maintenance card, which can also switch back to the formula. */
export function MaintenanceSection() {
  const profile = useProfile();
  const { dialogs } = usePlatform();
  const showToast = useToast();
  const query = useGetMaintenanceQuery({ currentDate: useCurrentDate() });
  const [revertToFormula] = useRevertToFormulaMaintenanceMutation();

  async function confirmRevert() {
    const effect = describeTargetEffect(query.data.formulaTargetKcal, profile);
    const isConfirmed = await dialogs.confirm({
      title: 'Switch back to the formula?',
      message: `${effect} You can use measured maintenance again in a week.`,
      confirmLabel: 'Switch back',
    });
    if (isConfirmed && !(await revertToFormula()).error) {
      showToast({ message: `Back to the formula. ${effect}` });
    }
  }

  return (
    <QueryContent query={query} skeletonHeight={SKELETON_HEIGHT}>
      {(maintenance) => (
        <MaintenanceCard maintenance={maintenance}>
          {profile.measuredMaintenanceKcal !== null && (
            <>
              <Notice icon={Check}>
                {`Your plan uses a measured maintenance of ${formatMaintenance(profile.measuredMaintenanceKcal)} kcal.`}
              </Notice>
              <Button
                variant="neutral"
                label="Switch back to the formula"
                onPress={confirmRevert}
              />
            </>
          )}
        </MaintenanceCard>
      )}
    </QueryContent>
  );
}
