import { ChooseFileStep } from '../components/ChooseFileStep';
import { PreviewStep } from '../components/PreviewStep';
import { QuestionsStep } from '../components/QuestionsStep';
import { ResultStep } from '../components/ResultStep';
import { useHistoryImport } from '../hooks/useHistoryImport';

export function ImportHistoryScreen() {
  const historyImport = useHistoryImport();
  const { refusalMessage, file, answers, preview, result, readProgress, resetImport } =
    historyImport;

  if (result) {
    return <ResultStep result={result} onImportAnother={resetImport} />;
  }
  if (preview) {
    return (
      <PreviewStep
        file={file}
        summary={preview.summary}
        progress={historyImport.importProgress}
        onChangeAnswers={answers && historyImport.changeAnswers}
        onConfirm={historyImport.confirmImport}
        onCancel={resetImport}
      />
    );
  }
  if (file) {
    return (
      <QuestionsStep
        file={file}
        initialAnswers={answers}
        progress={readProgress}
        onSubmit={historyImport.submitAnswers}
        onCancel={resetImport}
      />
    );
  }
  return (
    // The key returns to the top of the screen, where a new refusal appears.
    <ChooseFileStep
      key={refusalMessage}
      refusalMessage={refusalMessage}
      progress={readProgress}
      onChooseFile={historyImport.chooseFile}
    />
  );
}
