import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { usePostponeBackupReminderMutation } from '@/api/backup';
import { isBackupReminderDue } from '@/domain/backup/reminder';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { MessageCard } from '@/shared/components/MessageCard';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useProfile } from '@/shared/hooks/useProfile';
import { ROUTES } from '@/shared/routes';
import { colors, spacing } from '@/shared/theme';

export function BackupReminder() {
  const navigation = useNavigation();
  const [postponeReminder] = usePostponeBackupReminderMutation();
  const isDue = isBackupReminderDue(useProfile(), useCurrentDate());
  if (!isDue) {
    return null;
  }

  function openExport() {
    navigation.navigate(ROUTES.exportBackup);
    return postponeReminder();
  }

  return (
    <MessageCard
      icon={ShieldCheck}
      title="Time for a backup?"
      message="Leeway keeps your history only on this phone. A backup keeps it safe if the phone is lost."
    >
      <Columns gap={spacing.sm}>
        <Button
          variant="plain"
          accent={colors.secondaryText}
          label="Not now"
          onPress={postponeReminder}
        />
        <Button variant="neutral" label="Back up" onPress={openExport} />
      </Columns>
    </MessageCard>
  );
}
