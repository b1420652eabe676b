import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { historyApi, useGetSpreadsheetRangesQuery } from '@/api/history';
import { SPREADSHEET_NAMES } from '@/domain/history/spreadsheets';
import { formatCount } from '@/domain/numbers';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { QueryContent } from '@/shared/components/QueryContent';
import { RowGroup } from '@/shared/components/RowGroup';
import { Screen } from '@/shared/components/Screen';
import { ScreenIntro } from '@/shared/components/ScreenIntro';
import { StackHeader } from '@/shared/components/StackHeader';
import { TaskProgress } from '@/shared/components/TaskProgress';
import { useLongTask } from '@/shared/hooks/useLongTask';
import { useUnits } from '@/shared/hooks/useProfile';
import { useToast } from '@/shared/hooks/useToast';
import { formatHistoryRange, TOPIC_STYLES } from '../presentation';

const TITLES = { food: 'Food log', workouts: 'Workouts', measurements: 'Measurements' };
const UNIT_NAMES = { metric: 'kilograms and centimetres', imperial: 'pounds and inches' };
const LIST_HEIGHT = 178;

function SpreadsheetRow({ name, range, isExporting, onShare }) {
  const hasRows = range.startDate !== null;
  return (
    <ListRow
      {...TOPIC_STYLES[name]}
      title={TITLES[name]}
      subtitle={hasRows ? formatHistoryRange(range) : 'Nothing logged yet'}
      action={
        <IconButton
          icon={Share}
          label={`Share ${TITLES[name].toLowerCase()}`}
          disabled={!hasRows || isExporting}
          onPress={onShare}
        />
      }
    />
  );
}

export function ExportSpreadsheetsScreen() {
  const units = useUnits();
  const showToast = useToast();
  const query = useGetSpreadsheetRangesQuery();
  const [exportSpreadsheets, progress] = useLongTask(historyApi.endpoints.exportSpreadsheets);
  const namesWithRows = SPREADSHEET_NAMES.filter((name) => query.data?.[name].startDate);

  async function saveAll() {
    const { data } = await exportSpreadsheets({ names: namesWithRows, destination: 'directory' });
    if (data?.isSaved) {
      showToast({
        message: `${formatCount(namesWithRows.length, 'spreadsheet')} saved to your folder.`,
      });
    }
  }

  const footer =
    progress === null ? (
      <Button
        label="Save all to folder"
        icon={FolderDown}
        disabled={namesWithRows.length === 0}
        onPress={saveAll}
      />
    ) : (
      <TaskProgress label="Preparing your export" progress={progress} />
    );

  return (
    <Screen header={<StackHeader title="Spreadsheets" />} footer={footer}>
      <ScreenIntro title="Take it with you">
        {`CSV files for Excel, Numbers or Google Sheets, in ${UNIT_NAMES[units]}. Leeway can import them again.`}
      </ScreenIntro>
      <QueryContent query={query} skeletonHeight={LIST_HEIGHT}>
        {(ranges) => (
          <RowGroup>
            {SPREADSHEET_NAMES.map((name) => (
              <SpreadsheetRow
                key={name}
                name={name}
                range={ranges[name]}
                isExporting={progress !== null}
                onShare={() => exportSpreadsheets({ names: [name], destination: 'share' })}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
      <Notice>
        Spreadsheets leave out your profile, targets, Flex plans and drafts. To move to a new phone,
        export a backup.
      </Notice>
    </Screen>
  );
}
