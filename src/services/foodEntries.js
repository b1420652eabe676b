// Every service that logs food returns the new rows as `entries`.
import { addDays } from '@/domain/dates';
import { parseInput, UserFacingError } from '@/domain/errors';
import { createSnapshot, foodSchema, portionSchema, QUICK_ADD_NAME } from '@/domain/food';
import { MEALS } from '@/domain/meals';
import {
  deleteEntriesById,
  getNextEntryPosition,
  insertEntries,
  listCopyableEntries,
  listEntriesOnDate,
  summarizeCopyableMeals,
  updateEntry,
} from '@/storage/repositories/foodEntries';
import { insertFood, refreshFoodsLastUse } from '@/storage/repositories/foods';
import { findOrInsertFood, requireFood } from './foods';

function refreshLastUse(transaction, entries) {
  const foodIds = entries.map((entry) => entry.foodId);
  return refreshFoodsLastUse(transaction, foodIds);
}

/** Adds `items`, each a snapshot with `foodId`, `meal` and `servings`, after the entries on `date`. */
async function appendEntries(transaction, { clock, createId }, date, items) {
  const firstPosition = await getNextEntryPosition(transaction, date);
  const createdAt = clock.getCurrentTimestamp();
  const entries = items.map((item, index) => ({
    ...createSnapshot(item),
    ...parseInput(portionSchema, { date, meal: item.meal, servings: item.servings }),
    id: createId(),
    foodId: item.foodId,
    position: firstPosition + index,
    createdAt,
  }));
  await insertEntries(transaction, entries);
  await refreshLastUse(transaction, entries);
  return { entries };
}

async function appendFood(transaction, context, foodId, { date, meal, servings }) {
  const food = await requireFood(transaction, foodId);
  return appendEntries(transaction, context, date, [{ ...food, foodId, meal, servings }]);
}

/**
 * Returns the `entries` on `date`, and in `previousMeals` a summary of what "Same as yesterday"
 * would add to each empty meal.
 */
export function getFoodLog({ database }, { date }) {
  return database.runRead(async (connection) => {
    const entries = await listEntriesOnDate(connection, date);
    const emptyMeals = MEALS.filter((meal) => !entries.some((entry) => entry.meal === meal));
    const previousMeals = await summarizeCopyableMeals(connection, addDays(date, -1), emptyMeals);
    return { entries, previousMeals };
  });
}

export function logFood(context, { foodId, ...portion }) {
  return context.database.runTransaction((transaction) =>
    appendFood(transaction, context, foodId, portion),
  );
}

/** `food` has the fields of foodSchema and `saved`. */
export function logNewFood(context, { food, ...portion }) {
  return context.database.runTransaction(async (transaction) => {
    const foodId = await findOrInsertFood(transaction, context.createId, food);
    return appendFood(transaction, context, foodId, portion);
  });
}

/** The food is created soft-deleted, so that it stays out of Recent and search. */
export function logQuickAdd(context, { kcal, proteinG, date, meal }) {
  return context.database.runTransaction(async (transaction) => {
    const id = context.createId();
    await insertFood(transaction, {
      id,
      ...parseInput(foodSchema, { name: QUICK_ADD_NAME, kcal, proteinG }),
      saved: false,
      deletedAt: context.clock.getCurrentTimestamp(),
    });
    return appendFood(transaction, context, id, { date, meal, servings: 1 });
  });
}

/** Copies `sourceMeal` into `meal`. Without them, copies the whole day, each entry into its meal. */
export function copyEntries(context, { sourceDate, sourceMeal, date, meal }) {
  return context.database.runTransaction(async (transaction) => {
    const sourceMeals = sourceMeal ? [sourceMeal] : MEALS;
    const sourceEntries = await listCopyableEntries(transaction, sourceDate, sourceMeals);
    if (sourceEntries.length === 0) {
      throw new UserFacingError('There is nothing to copy. Log a food first.');
    }
    const items = sourceEntries.map((entry) => ({ ...entry, meal: meal ?? entry.meal }));
    return appendEntries(transaction, context, date, items);
  });
}

export function editEntry({ database }, { id, ...input }) {
  return database.runTransaction(async (transaction) => {
    await updateEntry(transaction, id, parseInput(portionSchema.omit({ date: true }), input));
  });
}

/** Returns the argument of restoreEntries. */
export function deleteEntries({ database }, { ids }) {
  return database.runTransaction(async (transaction) => {
    const entries = await deleteEntriesById(transaction, ids);
    await refreshLastUse(transaction, entries);
    return { entries };
  });
}

/** Puts deleted rows back with the same id, meal and position. */
export function restoreEntries({ database }, { entries }) {
  return database.runTransaction(async (transaction) => {
    await insertEntries(transaction, entries);
    await refreshLastUse(transaction, entries);
  });
}
