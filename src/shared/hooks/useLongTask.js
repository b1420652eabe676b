import { useState } from 'react';
import { useUntrackedWrite } from './useUntrackedWrite';

/**
 * Runs the mutation `endpoint` without storing its argument or result in Redux, for services that
 * pass whole files. Returns `[runTask, progress]`. `runTask(argument)` resolves with
 * `{ data, error }` and adds `onProgress` to the argument. `progress` is null while idle, else 0–1.
 */
export function useLongTask(endpoint) {
  const runWrite = useUntrackedWrite(endpoint);
  const [progress, setProgress] = useState(null);

  async function runTask(argument) {
    setProgress(0);
    const result = await runWrite({ ...argument, onProgress: setProgress });
    setProgress(null);
    return result;
  }

  return [runTask, progress];
}
