import { useCallback } from 'react';
import { foodEntriesApi } from '@/api/foodEntries';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useToast } from '@/shared/hooks/useToast';
import { useUntrackedWrite } from '@/shared/hooks/useUntrackedWrite';
import { truncateFoodName } from '../format';

/** Returns a stable `deleteEntry(entry)`, which offers Undo and resolves with whether it succeeded. */
export function useDeleteEntry() {
  const deleteEntries = useUntrackedWrite(foodEntriesApi.endpoints.deleteEntries);
  const { haptics } = usePlatform();
  const showToast = useToast();

  return useCallback(
    async (entry) => {
      const { data, error } = await deleteEntries({ ids: [entry.id] });
      // A repeated request deletes nothing, and must not replace the first one's Undo.
      if (data?.entries.length > 0) {
        haptics.notifyDeleted();
        const undo = { endpointName: 'restoreEntries', argument: data };
        showToast({ message: `Deleted ${truncateFoodName(entry.name)}`, undo });
      }
      return !error;
    },
    [deleteEntries, haptics, showToast],
  );
}
