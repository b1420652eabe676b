import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { backupApi, usePostponeBackupReminderMutation } from '@/api/backup';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { ScreenIntro } from '@/shared/components/ScreenIntro';
import { StackHeader } from '@/shared/components/StackHeader';
import { TaskProgress } from '@/shared/components/TaskProgress';
import { useLongTask } from '@/shared/hooks/useLongTask';
import { useToast } from '@/shared/hooks/useToast';
import { StoredRecordCounts } from '../components/RecordCounts';

export function ExportBackupScreen() {
  const showToast = useToast();
  const [exportBackup, progress] = useLongTask(backupApi.endpoints.exportBackup);
  const [postponeReminder] = usePostponeBackupReminderMutation();

  async function exportTo(destination) {
    const { data } = await exportBackup({ destination });
    if (data?.isSaved) {
      await postponeReminder();
      showToast({ message: 'Backup saved to your folder.' });
    }
  }

  const footer =
    progress === null ? (
      <>
        <Button label="Share backup" icon={Share} onPress={() => exportTo('share')} />
        <Button
          variant="neutral"
          size="large"
          label="Save to folder"
          icon={FolderDown}
          onPress={() => exportTo('directory')}
        />
      </>
    ) : (
      <TaskProgress label="Preparing your backup" progress={progress} />
    );

  return (
    <Screen header={<StackHeader title="Export backup" />} footer={footer}>
      <ScreenIntro title="Keep your history safe">
        One file holds your profile, targets and everything you’ve logged. Keep it somewhere other
        than this phone.
      </ScreenIntro>
      <StoredRecordCounts title="In this backup" />
      <Notice>The file has no password, so anyone who has it can read it.</Notice>
    </Screen>
  );
}
