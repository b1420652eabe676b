import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileCheck from 'lucide-react-native/icons/file-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { backupApi } from '@/api/backup';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { TaskProgress } from '@/shared/components/TaskProgress';
import { useLongTask } from '@/shared/hooks/useLongTask';
import { colors } from '@/shared/theme';
import { ImportConfirmation } from '../components/ImportConfirmation';

/** Also mounted during onboarding, where there is no profile and no export route. */
export function ImportBackupScreen() {
  const [pickBackup, progress] = useLongTask(backupApi.endpoints.pickBackup);
  const [{ backup, refusalMessage }, setPickResult] = useState({});

  async function chooseFile() {
    setPickResult({});
    const { data, error } = await pickBackup();
    if (error) {
      return;
    }
    setPickResult(data);
    if (data.refusalMessage) {
      AccessibilityInfo.announceForAccessibility(data.refusalMessage);
    }
  }

  if (backup) {
    return <ImportConfirmation backup={backup} onCancel={() => setPickResult({})} />;
  }

  const footer =
    progress === null ? (
      <Button
        label={refusalMessage ? 'Choose another file' : 'Choose file'}
        icon={FolderOpen}
        onPress={chooseFile}
      />
    ) : (
      <TaskProgress label="Checking the file" progress={progress} />
    );

  return (
    <Screen header={<StackHeader title="Import backup" />} footer={footer}>
      {refusalMessage ? (
        <EmptyState
          icon={CircleAlert}
          accent={colors.error}
          title="Can’t import this file"
          message={refusalMessage}
        />
      ) : (
        <EmptyState
          icon={FileCheck}
          title="Restore your history"
          message="Choose a file that you exported from Leeway. Its name starts with “leeway-backup”."
        />
      )}
      <Notice>
        {refusalMessage
          ? 'Nothing on this phone was changed.'
          : 'You’ll see what the file holds before anything changes.'}
      </Notice>
    </Screen>
  );
}
