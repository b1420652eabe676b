import { createFoodFormSchema } from '@/domain/food';
import { formatQuantityInput, QUANTITIES } from '@/domain/quantities';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';

/** The form behind FoodFields. Without `food` it starts blank, with "Save for reuse" at `saved`. */
export function useFoodForm({ food, saved }) {
  return useSchemaForm({
    schema: createFoodFormSchema(food),
    defaultValues: {
      name: food?.name ?? '',
      servingLabel: food?.servingLabel ?? '',
      kcal: formatQuantityInput(food?.kcal, QUANTITIES.kcal),
      proteinG: formatQuantityInput(food?.proteinG, QUANTITIES.macroG),
      carbsG: formatQuantityInput(food?.carbsG, QUANTITIES.macroG),
      fatG: formatQuantityInput(food?.fatG, QUANTITIES.macroG),
      saved: Boolean(food?.saved ?? saved),
    },
  });
}
