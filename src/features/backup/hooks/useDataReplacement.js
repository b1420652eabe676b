import { useDispatch } from 'react-redux';
import { baseApi } from '@/api/baseApi';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { useLongTask } from '@/shared/hooks/useLongTask';
import { dataReplaced } from '@/shared/state/dataReplaced';
import { toastDismissed, toastShown } from '@/shared/state/toastSlice';

/**
 * useLongTask for an `endpoint` that replaces all data. The screen cannot be left while it runs.
 * Success empties the query cache, so the app restarts at its first screen and reads everything
 * again. It then shows the toast `createToast(result)`.
 */
export function useDataReplacement(endpoint, createToast) {
  const dispatch = useDispatch();
  const [runTask, progress] = useLongTask(endpoint);
  useLeaveGuard(progress !== null, () => false);

  async function replaceData(argument) {
    // An Undo pressed during the replacement would write an old row into the new data.
    dispatch(toastDismissed());
    const { data, error } = await runTask(argument);
    if (error) {
      return;
    }
    dispatch(dataReplaced());
    dispatch(baseApi.util.resetApiState());
    dispatch(toastShown(createToast(data)));
  }

  return [replaceData, progress];
}
