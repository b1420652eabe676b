import { useRef, useState } from 'react';
import { z } from 'zod/v3';
import { useCopyEntriesMutation } from '@/api/foodEntries';
import { addDays } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { dateSchema } from '@/domain/schemas';
import { Button } from '@/shared/components/Button';
import { DateField } from '@/shared/components/DateField';
import { Sheet } from '@/shared/components/Sheet';
import { formatWeekdayDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { colors } from '@/shared/theme';
import { formatMeal } from '../format';
import { useConfirmLogged } from '../hooks/useConfirmLogged';
import { MealSelector } from './MealSelector';

/** Copies `source`, which is `{ date, entries, meal? }`. Without `meal` it is a whole day. */
export function CopySheet({ source, onClose }) {
  const sheetRef = useRef(null);
  const currentDate = useCurrentDate();
  const [copyEntries] = useCopyEntriesMutation();
  const confirmLogged = useConfirmLogged();
  const [meal, setMeal] = useState(source.meal);
  const form = useSchemaForm({
    schema: z.object({
      date: dateSchema.refine(
        (date) => date !== source.date || meal !== source.meal,
        source.meal ? 'Choose another date or another meal.' : 'Choose another date.',
      ),
    }),
    defaultValues: { date: source.date === currentDate ? addDays(currentDate, 1) : currentDate },
  });
  const countText = formatCount(source.entries.length, 'food');

  async function copyToDate({ date }) {
    const { data } = await copyEntries({
      sourceDate: source.date,
      sourceMeal: source.meal,
      date,
      meal,
    });
    if (data) {
      confirmLogged(data.entries, `Copied ${countText} to ${formatWeekdayDate(date, currentDate)}`);
      await sheetRef.current?.dismiss();
    }
  }

  return (
    <Sheet
      ref={sheetRef}
      title={`Copy ${source.meal ? formatMeal(source.meal) : 'this day'}`}
      subtitle={`From ${formatWeekdayDate(source.date, currentDate)}`}
      onClose={onClose}
      footer={
        <Button
          label={`Copy ${countText}`}
          accent={colors.calories}
          onPress={() => form.handleSubmit(copyToDate)()}
        />
      }
    >
      <DateField form={form} name="date" label="Copy to" />
      {source.meal && <MealSelector value={meal} onChange={setMeal} />}
    </Sheet>
  );
}
