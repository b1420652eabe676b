import { useRef } from 'react';
import { useLogQuickAddMutation } from '@/api/foodEntries';
import { createFoodFormSchema } from '@/domain/food';
import { QUANTITIES } from '@/domain/quantities';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { NumberField } from '@/shared/components/NumberField';
import { Sheet } from '@/shared/components/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { colors } from '@/shared/theme';
import { formatKcal, formatMeal } from '../format';
import { useConfirmLogged } from '../hooks/useConfirmLogged';

const QUICK_ADD_SCHEMA = createFoodFormSchema().pick({ kcal: true, proteinG: true });

/** `onAdded` runs after the sheet has closed. */
export function QuickAddSheet({ date, meal, onAdded, onClose }) {
  const sheetRef = useRef(null);
  const kcalInputRef = useRef(null);
  const [logQuickAdd] = useLogQuickAddMutation();
  const confirmLogged = useConfirmLogged();
  const form = useSchemaForm({
    schema: QUICK_ADD_SCHEMA,
    defaultValues: { kcal: '', proteinG: '' },
  });

  async function addCalories(values) {
    const { data } = await logQuickAdd({ ...values, date, meal });
    if (data) {
      confirmLogged(data.entries, `Added ${formatKcal(values.kcal)} to ${formatMeal(meal)}`);
      await sheetRef.current?.dismiss({ isAnimated: false });
      onAdded();
    }
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Quick add"
      subtitle="Log calories without naming a food."
      initialFocusRef={kcalInputRef}
      onClose={onClose}
      footer={
        <Button
          label={`Add to ${formatMeal(meal)}`}
          accent={colors.calories}
          onPress={() => form.handleSubmit(addCalories)()}
        />
      }
    >
      <Columns>
        <NumberField
          ref={kcalInputRef}
          form={form}
          name="kcal"
          nextName="proteinG"
          label="Calories"
          quantity={QUANTITIES.kcal}
        />
        <NumberField
          form={form}
          name="proteinG"
          label="Protein (optional)"
          quantity={QUANTITIES.macroG}
        />
      </Columns>
    </Sheet>
  );
}
