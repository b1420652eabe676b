import { DateTime } from 'luxon';
import { backupApi } from '@/api/backup';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { Screen } from '@/shared/components/Screen';
import { ScreenIntro } from '@/shared/components/ScreenIntro';
import { StackHeader } from '@/shared/components/StackHeader';
import { TaskProgress } from '@/shared/components/TaskProgress';
import { formatDate } from '@/shared/format/dates';
import { preventLineBreaks } from '@/shared/format/text';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, spacing } from '@/shared/theme';
import { useDataReplacement } from '../hooks/useDataReplacement';
import { ExportFirstButton } from './ExportFirstButton';
import { RecordCounts, StoredRecordCounts } from './RecordCounts';

/** Shows what the validated `backup` holds, and imports it once the user confirms. */
export function ImportConfirmation({ backup, onCancel }) {
  const hasStoredData = useProfile() !== null;
  const [importBackup, progress] = useDataReplacement(backupApi.endpoints.importBackup, () => ({
    message: 'Backup imported.',
  }));
  const exportDate = preventLineBreaks(
    formatDate(DateTime.fromISO(backup.exportedAt).toISODate(), 'd MMM yyyy'),
  );

  const footer =
    progress !== null ? (
      <TaskProgress label="Importing your backup" progress={progress} />
    ) : (
      <>
        <Button
          label={hasStoredData ? 'Replace my data' : 'Import this backup'}
          accent={hasStoredData ? colors.error : colors.text}
          onPress={() => importBackup({ backup })}
        />
        <Columns gap={spacing.sm}>
          <Button variant="plain" label="Cancel" onPress={onCancel} />
          {hasStoredData && <ExportFirstButton />}
        </Columns>
      </>
    );

  return (
    <Screen header={<StackHeader title="Import backup" />} footer={footer}>
      <ScreenIntro title={`Backup from ${exportDate}`}>
        {hasStoredData
          ? 'It replaces everything on this phone, including your profile and targets.'
          : 'It brings back your profile and targets, and everything below.'}
      </ScreenIntro>
      {hasStoredData ? (
        <StoredRecordCounts title="Records" backupCounts={backup.counts} />
      ) : (
        <RecordCounts title="In this backup" backupCounts={backup.counts} />
      )}
    </Screen>
  );
}
