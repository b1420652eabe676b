import { usePlatform } from '@/shared/hooks/usePlatform';
import { useToast } from '@/shared/hooks/useToast';
import { describeAddedEntries } from '../format';

/** Returns `confirmLogged(entries, message?)`, which confirms new entries and offers Undo. */
export function useConfirmLogged() {
  const { haptics } = usePlatform();
  const showToast = useToast();

  return function confirmLogged(entries, message = describeAddedEntries(entries)) {
    haptics.notifyLogged();
    const ids = entries.map((entry) => entry.id);
    showToast({ message, undo: { endpointName: 'deleteEntries', argument: { ids } } });
  };
}
