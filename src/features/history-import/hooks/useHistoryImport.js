import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { historyApi } from '@/api/history';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { useLongTask } from '@/shared/hooks/useLongTask';

/**
 * The state and actions of an import. Each step adds one value: `refusalMessage` or `file`, then
 * `preview` with the `answers` that it used, then `result`. A failed step keeps the state before it.
 */
export function useHistoryImport() {
  const [state, setState] = useState({});
  const [runPick, pickProgress] = useLongTask(historyApi.endpoints.pickHistoryFile);
  const [runPreview, previewProgress] = useLongTask(historyApi.endpoints.previewHistoryImport);
  const [runImport, importProgress] = useLongTask(historyApi.endpoints.importHistory);
  useLeaveGuard(importProgress !== null, () => false);

  async function previewFile(file, answers) {
    const { data: preview, error } = await runPreview({ file, answers });
    if (!error) {
      setState({ file, answers, preview });
    }
  }

  async function chooseFile() {
    const { data: { file, refusalMessage } = {} } = await runPick();
    if (refusalMessage) {
      setState({ refusalMessage });
      AccessibilityInfo.announceForAccessibility(refusalMessage);
    } else if (file && Object.keys(file.questions).length > 0) {
      setState({ file, answers: {} });
    } else if (file) {
      await previewFile(file);
    }
  }

  async function confirmImport() {
    const { data: result, error } = await runImport({ history: state.preview.history });
    if (!error) {
      setState({ result });
    }
  }

  return {
    ...state,
    readProgress: pickProgress ?? previewProgress,
    importProgress,
    chooseFile,
    confirmImport,
    submitAnswers: (answers) => previewFile(state.file, answers),
    changeAnswers: () => setState({ file: state.file, answers: state.answers }),
    resetImport: () => setState({}),
  };
}
