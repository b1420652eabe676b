import { formatTargets } from '@/shared/format/targetChange';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { useToast } from '@/shared/hooks/useToast';

/** Returns the Save handler of `form`: it runs `write`, reports the new targets and goes back. */
export function useSaveTargets(form, write) {
  const showToast = useToast();
  const { isDirty } = form.formState;
  const leaveScreen = useLeaveGuard(isDirty);

  return form.handleSubmit(async (values) => {
    // Saving recalculates from the latest weight, which an untouched form must not trigger.
    if (!isDirty) {
      leaveScreen();
      return;
    }
    const { data, error } = await write(values);
    if (error) {
      return;
    }
    const { targetChange } = data;
    showToast({
      message: targetChange
        ? `From today, your targets are ${formatTargets(targetChange)}.`
        : 'Saved',
    });
    leaveScreen();
  });
}
