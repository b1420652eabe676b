import FileCheck from 'lucide-react-native/icons/file-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { backupApi } from '@/api/backup';
import { Button } from '@/shared/components/Button';
import { FileRefusalCard } from '@/shared/components/FileRefusalCard';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { RowGroup } from '@/shared/components/RowGroup';
import { Screen } from '@/shared/components/Screen';
import { ScreenIntro } from '@/shared/components/ScreenIntro';
import { StackHeader } from '@/shared/components/StackHeader';
import { TaskProgress } from '@/shared/components/TaskProgress';
import { useLongTask } from '@/shared/hooks/useLongTask';
import { ImportConfirmation } from '../components/ImportConfirmation';

const STEPS = [
  { icon: FolderOpen, title: 'Find the file', subtitle: 'Its name starts with leeway-backup' },
  { icon: FileCheck, title: 'See what it holds', subtitle: 'Every record is checked first' },
  { icon: ShieldCheck, title: 'Confirm', subtitle: 'Nothing changes until you do' },
];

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
      <Button label="Choose file" icon={FolderOpen} onPress={chooseFile} />
    ) : (
      <TaskProgress label="Checking the file" progress={progress} />
    );

  return (
    <Screen header={<StackHeader title="Import backup" />} footer={footer}>
      <ScreenIntro title="Restore your history">
        Bring back a backup that you exported from Leeway, on this phone or another.
      </ScreenIntro>
      {refusalMessage ? (
        <>
          <FileRefusalCard message={refusalMessage} />
          <Notice>Nothing on this phone was changed.</Notice>
        </>
      ) : (
        <RowGroup>
          {STEPS.map((step) => (
            <ListRow key={step.title} {...step} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
