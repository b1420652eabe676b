import { DEFAULT_SERVING_LABEL } from '@/domain/food';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { colors } from '@/shared/theme';
import { formatKcal } from '../format';
import { useServingsInput } from '../hooks/useServingsInput';
import { PortionPreview } from './PortionPreview';
import { ServingsField } from './ServingsField';

/**
 * Asks how much of `food` was eaten on `date`, starting at `food.servings`, and calls
 * `onSubmit(servings)`. `children` follow the preview. Other props go to the Sheet.
 */
export function ServingsSheet({
  food,
  date,
  loggedServings = 0,
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}) {
  const input = useServingsInput(food);
  const labelPrefix = food.servingLabel === DEFAULT_SERVING_LABEL ? '' : `${food.servingLabel} · `;

  async function submitServings() {
    if (input.validate()) {
      await onSubmit(input.servings);
    }
  }

  return (
    <Sheet
      title={food.name}
      subtitle={`${labelPrefix}${formatKcal(food.kcal)} a serving`}
      footer={<Button label={submitLabel} accent={colors.calories} onPress={submitServings} />}
      {...sheetProps}
    >
      <ServingsField input={input} />
      <PortionPreview
        food={food}
        servings={input.servings}
        loggedServings={loggedServings}
        date={date}
      />
      {children}
    </Sheet>
  );
}
