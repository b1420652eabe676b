import sumBy from 'lodash/sumBy';
import { z } from 'zod/v3';
import { MEALS } from './meals';
import { QUANTITIES } from './quantities';
import { createInputSchema, createNameSchema, createValueSchema, dateSchema } from './schemas';

export const DEFAULT_SERVING_LABEL = '1 serving';
export const QUICK_ADD_NAME = 'Quick add';
export const RECENT_FOOD_COUNT = 30;
export const MAX_SEARCH_RESULT_COUNT = 50;
export const NUTRIENT_NAMES = ['kcal', 'proteinG', 'carbsG', 'fatG'];

const macroSchema = createValueSchema(QUANTITIES.macroG).default(0);

const mealSchema = z.enum(MEALS, { message: 'Choose a meal.' });
const servingsSchema = createValueSchema(QUANTITIES.servings);

/** A food's description and its nutrients per serving. An entry's snapshot has the same fields. */
export const foodSchema = z.object({
  name: createNameSchema(),
  servingLabel: createNameSchema({ blankValue: DEFAULT_SERVING_LABEL }).default(''),
  kcal: createValueSchema(QUANTITIES.kcal),
  proteinG: macroSchema,
  carbsG: macroSchema,
  fatG: macroSchema,
});

/** When and how much of a food was eaten. */
export const portionSchema = z.object({
  date: dateSchema,
  meal: mealSchema,
  servings: servingsSchema,
});

/** An entry without its ids, position and timestamp. */
export const foodEntrySchema = foodSchema.merge(portionSchema);

/**
 * Parses the food form's text to the fields of foodSchema and `saved`. Blank macros are 0, and a
 * field that still shows its value in `storedFood` keeps that value unrounded.
 */
export function createFoodFormSchema(storedFood) {
  const createMacroSchema = (name) =>
    createInputSchema(QUANTITIES.macroG, { blankValue: 0, storedValue: storedFood?.[name] });
  return foodSchema.extend({
    kcal: createInputSchema(QUANTITIES.kcal, { storedValue: storedFood?.kcal }),
    proteinG: createMacroSchema('proteinG'),
    carbsG: createMacroSchema('carbsG'),
    fatG: createMacroSchema('fatG'),
    saved: z.boolean(),
  });
}

export const SNAPSHOT_FIELD_NAMES = Object.keys(foodSchema.shape);

/** Returns the fields of foodSchema from a food or an entry. */
export function createSnapshot(food) {
  return Object.fromEntries(SNAPSHOT_FIELD_NAMES.map((name) => [name, food[name]]));
}

/** Returns `{ kcal, proteinG, carbsG, fatG }` for `entries`, each of which has `servings`. */
export function sumNutrients(entries) {
  return Object.fromEntries(
    NUTRIENT_NAMES.map((name) => [name, sumBy(entries, (entry) => entry[name] * entry.servings)]),
  );
}
