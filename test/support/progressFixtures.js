import { addDays, listDates } from '@/domain/dates';
import { insertLogRows, insertMeals } from './logRows';
import { createOnboardedContext } from './serviceContext';

/** Inserts a measurement for each date key. A value is a weight, or `[weightKg, waistCm]`. */
export function addWeights(context, valuesByDate) {
  const rows = Object.entries(valuesByDate).map(([date, values]) => {
    const [weightKg, waistCm = null] = [values].flat();
    return { date, weightKg, waistCm };
  });
  return insertLogRows(context, 'measurements', rows);
}

/**
 * Returns an onboarded context whose weight stayed the same on `intakeKcal` a day for the 56 days
 * before today, so that its measured maintenance is `intakeKcal`.
 */
export async function createStableWeightContext({ intakeKcal, answers }) {
  const context = await createOnboardedContext({ answers });
  const currentDate = context.clock.getCurrentDate();
  const dates = listDates(addDays(currentDate, -56), addDays(currentDate, -1));
  const weightKg = answers?.weightKg ?? 80;
  await insertMeals(context, dates, { kcal: intakeKcal });
  await addWeights(context, Object.fromEntries(dates.map((date) => [date, weightKg])));
  return context;
}
