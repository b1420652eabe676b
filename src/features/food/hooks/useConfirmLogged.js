import { formatCount } from '@/domain/numbers';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useToast } from '@/shared/hooks/useToast';
import { formatMeal, truncateName } from '../format';

function describeEntries(entries) {
  const subject =
    entries.length === 1 ? truncateName(entries[0].name) : formatCount(entries.length, 'food');
  return `Added ${subject} to ${formatMeal(entries[0].meal)}`;
}

/** Returns `confirmLogged(entries, message?)`, which confirms new entries and offers Undo. */
export function useConfirmLogged() {
  const { haptics } = usePlatform();
  const showToast = useToast();

  return function confirmLogged(entries, message = describeEntries(entries)) {
    haptics.notifyLogged();
    const ids = entries.map((entry) => entry.id);
    showToast({ message, undo: { endpointName: 'deleteEntries', argument: { ids } } });
  };
}
