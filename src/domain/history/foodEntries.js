import { foodEntrySchema, NUTRIENT_NAMES } from '../food';
import { createNameKey } from '../names';
import { QUANTITIES } from '../quantities';
import { truncateName } from '../truncateText';
import { convertAmount } from './amounts';
import { createColumnKey } from './header';
import { createSkippedRows, SKIP_REASONS } from './skipReasons';

const DAILY_TOTAL_NAME = 'Daily total';
const TOTAL_MEAL_KEYS = ['total', 'totals'];
const MEAL_KEYS = {
  breakfast: ['breakfast', 'fruhstuck', 'petit dejeuner', 'desayuno'],
  lunch: ['lunch', 'mittagessen', 'dejeuner', 'almuerzo'],
  dinner: ['dinner', 'supper', 'abendessen', 'diner', 'cena'],
};

function findMeal(mealKey) {
  return Object.keys(MEAL_KEYS).find((meal) => MEAL_KEYS[meal].includes(mealKey)) ?? 'snacks';
}

/** "2.00 large" becomes "2 large", and "1.50 cup" becomes "1.5 cup". */
function removeTrailingZeros(servingLabel = '') {
  return servingLabel.replace(/^\d+\.\d?0(?= )/, (number) => String(Number(number)));
}

/** Returns the row's `servings` and its nutrients per serving. */
function readPortion(row) {
  const nutrients = {
    kcal: convertAmount(row.kcal, 'energy', 'kcal'),
    proteinG: convertAmount(row.proteinG, 'nutrient', 'g'),
    carbsG: convertAmount(row.carbsG, 'nutrient', 'g'),
    fatG: convertAmount(row.fatG, 'nutrient', 'g'),
  };
  if ('servings' in row) {
    return { ...nutrients, servings: row.servings?.value };
  }
  // A whole day can exceed the limits of one serving. Two half servings have the same total.
  const { kcal, proteinG, carbsG, fatG } = nutrients;
  const exceedsOneServing =
    kcal > QUANTITIES.kcal.max || Math.max(proteinG, carbsG, fatG) > QUANTITIES.macroG.max;
  const servings = exceedsOneServing ? 2 : 1;
  const perServingEntries = NUTRIENT_NAMES.map((name) => [name, nutrients[name] / servings]);
  return { ...Object.fromEntries(perServingEntries), servings };
}

/** Returns the food entry in `row` as `{ record }`, or `{ reason }` when the row has none. */
export function readFoodEntry(row, { date }) {
  const foodName = truncateName(row.foodName);
  const mealName = truncateName(row.meal);
  // A day's total of 0 kcal means that the day was not logged.
  if (!row.kcal || (row.kcal.value === 0 && !foodName && !mealName)) {
    return { reason: SKIP_REASONS.noValue };
  }
  const mealKey = createColumnKey(mealName);
  const isTotal = !foodName && TOTAL_MEAL_KEYS.includes(mealKey);
  const { data } = foodEntrySchema.safeParse({
    ...readPortion(row),
    date,
    meal: findMeal(mealKey),
    name: foodName || (mealName && !isTotal ? mealName : DAILY_TOTAL_NAME),
    servingLabel: truncateName(
      'servings' in row ? row.servingLabel : removeTrailingZeros(row.servingLabel),
    ),
  });
  const isListed = foodName !== '' && row.isListed?.toLowerCase() !== 'no';
  return data ? { record: { ...data, isListed, isTotal } } : { reason: SKIP_REASONS.invalidFood };
}

/**
 * Returns `{ foodEntries, skippedRows }` for `items`, which are `{ row, timeSeconds, record }`.
 * A "Total" row is an entry only on a day without other rows.
 */
export function collectFoodEntries(items) {
  const entries = items.map(({ row, timeSeconds, record }) => ({
    ...record,
    timeSeconds,
    rowNumbers: [row.rowNumber],
  }));
  const itemizedDates = new Set(entries.filter(({ isTotal }) => !isTotal).map(({ date }) => date));
  const isRedundant = ({ isTotal, date }) => isTotal && itemizedDates.has(date);
  return {
    foodEntries: entries.filter((entry) => !isRedundant(entry)),
    skippedRows: createSkippedRows(entries.filter(isRedundant), SKIP_REASONS.dayTotal),
  };
}

/** Returns a key that is equal for identical foods, given a food or an entry. */
export function createFoodKey(food) {
  const nutrients = NUTRIENT_NAMES.map((name) => food[name]);
  return [createNameKey(food.name), createNameKey(food.servingLabel), ...nutrients].join('\n');
}
