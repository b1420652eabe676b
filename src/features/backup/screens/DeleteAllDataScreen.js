import Trash from 'lucide-react-native/icons/trash';
import { backupApi } from '@/api/backup';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenIntro } from '@/shared/components/ScreenIntro';
import { StackHeader } from '@/shared/components/StackHeader';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { colors } from '@/shared/theme';
import { ExportFirstCard } from '../components/ExportFirstCard';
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
      <ScreenIntro title="Erase this phone’s data">
        Leeway starts again as new. Backups that you saved elsewhere are not touched.
      </ScreenIntro>
      <ExportFirstCard disabled={isDeleting} />
      <StoredRecordCounts title="Will be deleted" />
    </Screen>
  );
}
