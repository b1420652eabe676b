// Writes log rows directly, for tests whose subject is what is calculated from them.
import { createSearchKey } from '@/domain/names';
import { insertRow } from '@/storage/rows';

/** Logs one serving of a new food on each of `dates`. */
export function insertMeals({ database, clock, createId }, dates, foodValues) {
  const snapshot = {
    name: 'Meal',
    servingLabel: '1 serving',
    kcal: 2210,
    proteinG: 176,
    carbsG: 0,
    fatG: 0,
    ...foodValues,
  };
  const foodId = createId();
  const createdAt = clock.getCurrentTimestamp();
  return database.runTransaction(async (transaction) => {
    await insertRow(transaction, 'foods', {
      ...snapshot,
      id: foodId,
      searchKey: createSearchKey(snapshot.name),
      saved: false,
      lastUsedAt: createdAt,
    });
    for (const date of dates) {
      await insertRow(transaction, 'foodEntries', {
        ...snapshot,
        id: createId(),
        date,
        meal: 'dinner',
        position: 0,
        foodId,
        servings: 1,
        createdAt,
      });
    }
  });
}

/** Inserts `rows` into `tableName`, each with a new id. */
export function insertLogRows({ database, createId }, tableName, rows) {
  return database.runTransaction(async (transaction) => {
    for (const row of rows) {
      await insertRow(transaction, tableName, { id: createId(), ...row });
    }
  });
}

export function insertWorkouts(context, dates, status = 'completed') {
  const createdAt = context.clock.getCurrentTimestamp();
  const workouts = dates.map((date) => ({ date, name: 'Workout', status, createdAt }));
  return insertLogRows(context, 'workouts', workouts);
}
