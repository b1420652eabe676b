import { useDeleteMeasurementMutation, useSaveMeasurementMutation } from '@/api/measurements';
import { formatWeekdayDate } from '@/shared/format/dates';
import { formatMeasure } from '@/shared/format/measures';
import { describeTargetChange } from '@/shared/format/targetChange';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useUnits } from '@/shared/hooks/useProfile';
import { useToast } from '@/shared/hooks/useToast';

/** Returns the Measurement Sheet's writes. Each resolves with whether it changed the log. */
export function useMeasurementActions() {
  const { dialogs, haptics } = usePlatform();
  const currentDate = useCurrentDate();
  const units = useUnits();
  const showToast = useToast();
  const [runSave] = useSaveMeasurementMutation();
  const [runDelete] = useDeleteMeasurementMutation();
  const formatWeight = ({ weightKg }) => formatMeasure(weightKg, 'weight', units);

  function announceResult(message, { targetChange, undo }) {
    const explanation = targetChange ? `. ${describeTargetChange(targetChange, units)}` : '';
    showToast({ message: `${message}${explanation}`, undo });
  }

  function confirmReplacement(existing, input) {
    const dateText = formatWeekdayDate(existing.date, currentDate);
    const keepsWaist = input.waistCm === null && existing.waistCm !== null;
    const waistNote = keepsWaist ? ' Your waist for that day is kept.' : '';
    return dialogs.confirm({
      title: `Replace ${formatWeight(existing)}?`,
      message: `You already logged a weight for ${dateText}. It will become ${formatWeight(input)}.${waistNote}`,
      confirmLabel: 'Replace',
    });
  }

  async function saveMeasurement({ id, input, replaceExisting = false }) {
    const { data, error } = await runSave({ id, input, replaceExisting });
    if (error) {
      return false;
    }
    if (data.status === 'conflict') {
      const isConfirmed = await confirmReplacement(data.existing, input);
      return isConfirmed && saveMeasurement({ id, input, replaceExisting: true });
    }
    haptics.notifyLogged();
    announceResult(`Saved ${formatWeight(input)}`, { targetChange: data.targetChange });
    return true;
  }

  async function deleteMeasurement(id) {
    const { data, error } = await runDelete({ id });
    if (error) {
      return false;
    }
    haptics.notifyDeleted();
    announceResult(`Deleted ${formatWeight(data.measurement)}`, {
      targetChange: data.targetChange,
      undo: { endpointName: 'restoreMeasurement', argument: data.measurement },
    });
    return true;
  }

  return { saveMeasurement, deleteMeasurement };
}
