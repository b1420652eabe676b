import { useCancelFlexEventMutation } from '@/api/flexEvents';
import { hasEventStarted } from '@/domain/flexEvent';
import { Button } from '@/shared/components/Button';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useToast } from '@/shared/hooks/useToast';
import { colors } from '@/shared/theme';

export function CancelEventButton({ event, onCancelled }) {
  const { dialogs, haptics } = usePlatform();
  const currentDate = useCurrentDate();
  const showToast = useToast();
  const [cancelFlexEvent] = useCancelFlexEventMutation();

  async function confirmCancellation() {
    const days = hasEventStarted(event, currentDate)
      ? 'Every day, including those that have passed,'
      : 'Every day';
    const isConfirmed = await dialogs.confirm({
      title: `Cancel ${event.name}?`,
      message: `This removes all its adjustments. ${days} goes back to the target it had without this occasion.`,
      confirmLabel: 'Cancel occasion',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await cancelFlexEvent({ id: event.id });
    if (error) {
      return;
    }
    haptics.notifyDeleted();
    showToast({ message: `${event.name} cancelled` });
    onCancelled();
  }

  return (
    <Button
      variant="plain"
      accent={colors.error}
      label="Cancel occasion"
      onPress={confirmCancellation}
    />
  );
}
