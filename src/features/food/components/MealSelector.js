import { MEAL_LABELS, MEALS } from '@/domain/meals';
import { SegmentedControl } from '@/shared/components/SegmentedControl';

const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

export function MealSelector({ value, onChange }) {
  return (
    <SegmentedControl
      fitsLabels
      label="Meal"
      options={MEAL_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
