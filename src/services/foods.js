import { parseInput, UserFacingError } from '@/domain/errors';
import { foodSchema, MAX_SEARCH_RESULT_COUNT, RECENT_FOOD_COUNT } from '@/domain/food';
import { getMealAtHour } from '@/domain/usualFoods';
import {
  deleteFoodIfUnused,
  findFood,
  findIdenticalFood,
  insertFood,
  listMatchingFoods,
  listRecentFoods,
  listSavedFoods,
  updateFood,
} from '@/storage/repositories/foods';
import { listUsualFoods } from '@/storage/repositories/usualFoods';

const SAVED_FOODS_PAGE_SIZE = 50;

export async function requireFood(connection, id) {
  const food = await findFood(connection, id);
  if (!food) {
    throw new UserFacingError('That food has been deleted. Choose another.');
  }
  return food;
}

/** Returns the id of the food equal to `input`, inserting it if needed, so that lists never repeat. */
export async function findOrInsertFood(transaction, createId, { saved = false, ...input }) {
  const snapshot = parseInput(foodSchema, input);
  const identicalFood = await findIdenticalFood(transaction, snapshot);
  if (!identicalFood) {
    const id = createId();
    await insertFood(transaction, { id, ...snapshot, saved });
    return id;
  }
  if (saved) {
    await updateFood(transaction, identicalFood.id, { saved });
  }
  return identicalFood.id;
}

export function getRecentFoods({ database }) {
  return database.runRead((connection) => listRecentFoods(connection, RECENT_FOOD_COUNT));
}

export async function getSavedFoods({ database }, { cursor }) {
  const items = await database.runRead((connection) =>
    listSavedFoods(connection, cursor, SAVED_FOODS_PAGE_SIZE),
  );
  const lastItem = items[SAVED_FOODS_PAGE_SIZE - 1];
  return {
    items,
    nextCursor: lastItem ? { searchKey: lastItem.searchKey, id: lastItem.id } : null,
  };
}

export function searchFoods({ database }, { searchText }) {
  return database.runRead((connection) =>
    listMatchingFoods(connection, searchText, MAX_SEARCH_RESULT_COUNT),
  );
}

/** Entries on `date` itself do not count, so that logging a usual food never reorders the result. */
export function getUsualFoods({ database, clock }, { date, currentDate, currentHour }) {
  return database.runRead((connection) =>
    listUsualFoods(connection, {
      date,
      typicalMeal: getMealAtHour(currentHour),
      currentDate,
      currentTimestamp: clock.getCurrentTimestamp(),
    }),
  );
}

/** `food` has the fields of foodSchema and `saved`. Returns the food's id. */
export function createFood({ database, createId }, { food }) {
  return database.runTransaction((transaction) => findOrInsertFood(transaction, createId, food));
}

/** Changes a food for future entries. Existing entries keep their snapshot. */
export function editFood({ database }, { id, food }) {
  return database.runTransaction(async (transaction) => {
    await requireFood(transaction, id);
    await updateFood(transaction, id, { ...parseInput(foodSchema, food), saved: food.saved });
  });
}

export function setFoodSaved({ database }, { id, saved }) {
  return database.runTransaction(async (transaction) => {
    await updateFood(transaction, id, { saved });
  });
}

/** Deletes a food, softly if entries use it. Returns the argument of restoreFood. */
export function deleteFood({ database, clock }, { id }) {
  return database.runTransaction(async (transaction) => {
    const food = await requireFood(transaction, id);
    await updateFood(transaction, id, { deletedAt: clock.getCurrentTimestamp() });
    await deleteFoodIfUnused(transaction, id);
    return { food };
  });
}

export function restoreFood({ database }, { food }) {
  return database.runTransaction(async (transaction) => {
    if (await findFood(transaction, food.id)) {
      await updateFood(transaction, food.id, { deletedAt: null });
    } else {
      await insertFood(transaction, food);
    }
  });
}
