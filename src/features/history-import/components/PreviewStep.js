import FileText from 'lucide-react-native/icons/file-text';
import { formatCount, formatNumber } from '@/domain/numbers';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { RowGroup } from '@/shared/components/RowGroup';
import { ScreenIntro } from '@/shared/components/ScreenIntro';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { formatHistoryRange } from '../presentation';
import { CountTiles } from './CountTiles';
import { SampleRows } from './SampleRows';
import { StepScreen } from './StepScreen';

function SkippedRows({ skipSummaries }) {
  return (
    <RowGroup>
      {skipSummaries.map(({ reason, rowCount, firstRowNumber }) => (
        <ListRow
          key={reason}
          title={reason}
          subtitle={`${rowCount === 1 ? 'Row' : 'First in row'} ${formatNumber(firstRowNumber)}`}
          value={formatCount(rowCount, 'row')}
        />
      ))}
    </RowGroup>
  );
}

/** Shows what importing `file` would add. `onChangeAnswers` is given when the user answered questions. */
export function PreviewStep({ file, summary, progress, onChangeAnswers, onConfirm, onCancel }) {
  const { isEmpty, counts, samples, skipSummaries } = summary;
  const buttons = isEmpty ? (
    <Button label="Import another file" onPress={onCancel} />
  ) : (
    <>
      <Button label="Add to Leeway" onPress={onConfirm} />
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </>
  );

  return (
    <StepScreen buttons={buttons} progress={progress} progressLabel="Adding your history">
      <ScreenIntro title={file.layout.source}>
        {isEmpty ? 'There’s nothing new to add from this file.' : formatHistoryRange(summary)}
      </ScreenIntro>
      {!isEmpty && <CountTiles counts={counts} />}
      <Notice icon={FileText}>{file.name}</Notice>
      {!isEmpty && <SectionLabel>Newest to be added</SectionLabel>}
      <SampleRows samples={samples} />
      {onChangeAnswers && (
        <Button
          variant="neutral"
          label="Looks wrong? Change my answer"
          disabled={progress !== null}
          onPress={onChangeAnswers}
        />
      )}
      {skipSummaries.length > 0 && (
        <>
          <SectionLabel>Skipped rows</SectionLabel>
          <SkippedRows skipSummaries={skipSummaries} />
        </>
      )}
    </StepScreen>
  );
}
