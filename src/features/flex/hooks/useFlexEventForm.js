import { useWatch } from 'react-hook-form';
import { addDays, getWeekEnd } from '@/domain/dates';
import { flexEventSchema } from '@/domain/flexEvent';
import { formatQuantityInput, parseQuantityInput, QUANTITIES } from '@/domain/quantities';
import { createInputSchema } from '@/domain/schemas';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';

const DEFAULT_SPREAD_DAYS = 4;
const FORM_SCHEMA = flexEventSchema.extend({ extraKcal: createInputSchema(QUANTITIES.extraKcal) });

// A new occasion starts on the first Saturday that is far enough away for the default spread.
function createDefaultValues(event, currentDate) {
  const defaultDate = addDays(getWeekEnd(addDays(currentDate, DEFAULT_SPREAD_DAYS + 1)), -1);
  return {
    name: event?.name ?? '',
    date: event?.date ?? defaultDate,
    extraKcal: formatQuantityInput(event?.extraKcal, QUANTITIES.extraKcal),
    spreadDays: event?.spreadDays ?? DEFAULT_SPREAD_DAYS,
  };
}

/**
 * Returns the `form` for a stored `event` or a new one, its current `draft` for createFlexPreview,
 * and `changeDraft({ extraKcal?, spreadDays? })`.
 */
export function useFlexEventForm(event) {
  const defaultValues = createDefaultValues(event, useCurrentDate());
  const form = useSchemaForm({ schema: FORM_SCHEMA, defaultValues });
  const [date, extraKcalText, spreadDays] = useWatch({
    control: form.control,
    name: ['date', 'extraKcal', 'spreadDays'],
  });
  const extraKcal = parseQuantityInput(extraKcalText, QUANTITIES.extraKcal).value ?? 0;

  function changeDraft(changes) {
    const options = { shouldDirty: true, shouldValidate: true };
    if (changes.extraKcal) {
      form.setValue('extraKcal', String(changes.extraKcal), options);
    }
    if (changes.spreadDays) {
      form.setValue('spreadDays', changes.spreadDays, options);
    }
  }

  return { form, draft: { date, extraKcal, spreadDays }, changeDraft };
}
