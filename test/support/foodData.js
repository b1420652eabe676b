import { logNewFood } from '@/services/foodEntries';

export const OATS = {
  name: 'Oats',
  servingLabel: '40 g',
  kcal: 150,
  proteinG: 5,
  carbsG: 27,
  fatG: 3,
};
export const APPLE = { name: 'Apple', servingLabel: '1 medium', kcal: 95 };

/** Logs `food`, by default one serving for today's breakfast, and returns the entry. */
export async function seedEntry(context, food, portion) {
  const date = context.clock.getCurrentDate();
  const argument = { food, date, meal: 'breakfast', servings: 1, ...portion };
  const { entries } = await logNewFood(context, argument);
  return entries[0];
}
