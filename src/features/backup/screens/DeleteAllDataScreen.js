import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { backupApi } from '@/api/backup';
import { Button } from '@/shared/components/Button';
import { MessageCard } from '@/shared/components/MessageCard';
import { Screen } from '@/shared/components/Screen';
import { ScreenIntro } from '@/shared/components/ScreenIntro';
import { StackHeader } from '@/shared/components/StackHeader';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { colors } from '@/shared/theme';
import { ExportFirstButton } from '../components/ExportFirstButton';
import { StoredRecordCounts } from '../components/RecordCounts';
import { useDataReplacement } from '../hooks/useDataReplacement';

const CONFIRMATION_DIALOG = {
  title: 'Delete all data?',
  message: 'Your profile and everything you’ve logged will be erased. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

function createDeletionToast({ isCompacted }) {
  return {
    message: isCompacted
      ? 'All your data was deleted.'
      : 'All your data was deleted, but the storage it used couldn’t be freed.',
  };
}

export function DeleteAllDataScreen() {
  const { dialogs } = usePlatform();
  const [deleteAllData, progress] = useDataReplacement(
    backupApi.endpoints.deleteAllData,
    createDeletionToast,
  );
  const isDeleting = progress !== null;

  async function confirmDeletion() {
    if (await dialogs.confirm(CONFIRMATION_DIALOG)) {
      await deleteAllData();
    }
  }

  const footer = (
    <Button
      label={isDeleting ? 'Deleting…' : 'Delete everything'}
      icon={Trash}
      accent={colors.error}
      disabled={isDeleting}
      onPress={confirmDeletion}
    />
  );

  return (
    <Screen header={<StackHeader title="Delete all data" />} footer={footer}>
      <ScreenIntro title="Start again from zero">
        This erases your profile and history from this phone. Backups that you saved elsewhere stay
        as they are.
      </ScreenIntro>
      <MessageCard
        icon={ShieldCheck}
        title="Keep a copy?"
        message="Only a backup can bring back what’s on this phone now."
      >
        <ExportFirstButton disabled={isDeleting} />
      </MessageCard>
      <StoredRecordCounts title="Will be deleted" />
    </Screen>
  );
}
