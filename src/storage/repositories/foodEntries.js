import { SNAPSHOT_FIELD_NAMES } from '@/domain/food';
import { insertRows, updateRow } from '../rows';

// A date's entries as a copy logs them: with the food's current values, unless it is deleted.
const COPYABLE_ENTRIES = `
  SELECT foodId, meal, servings, position, createdAt, ${SNAPSHOT_FIELD_NAMES.map(
    (name) => `iif(deletedAt IS NULL, foods.${name}, foodEntries.${name}) AS ${name}`,
  ).join(', ')}
  FROM foodEntries JOIN foods ON foods.id = foodId WHERE date = ?`;

export function listEntriesOnDate(connection, date) {
  return connection.getAllAsync(
    'SELECT * FROM foodEntries WHERE date = ? ORDER BY position, createdAt',
    [date],
  );
}

export async function getNextEntryPosition(connection, date) {
  const { position } = await connection.getFirstAsync(
    'SELECT coalesce(max(position) + 1, 0) AS position FROM foodEntries WHERE date = ?',
    [date],
  );
  return position;
}

export function listCopyableEntries(connection, date, meals) {
  return connection.getAllAsync(
    `${COPYABLE_ENTRIES} AND meal IN (SELECT value FROM json_each(?)) ORDER BY position, createdAt`,
    [date, JSON.stringify(meals)],
  );
}

/** Returns `{ meal, entryCount, kcal }` for each of `meals` that has entries on `date`. */
export function summarizeCopyableMeals(connection, date, meals) {
  return connection.getAllAsync(
    `SELECT meal, count(*) AS entryCount, sum(kcal * servings) AS kcal FROM (${COPYABLE_ENTRIES})
     WHERE meal IN (SELECT value FROM json_each(?)) GROUP BY meal`,
    [date, JSON.stringify(meals)],
  );
}

export function insertEntries(connection, entries) {
  return insertRows(connection, 'foodEntries', entries);
}

export function updateEntry(connection, id, changes) {
  return updateRow(connection, 'foodEntries', id, changes);
}

/** Returns the deleted rows. */
export function deleteEntriesById(connection, ids) {
  return connection.getAllAsync(
    'DELETE FROM foodEntries WHERE id IN (SELECT value FROM json_each(?)) RETURNING *',
    [JSON.stringify(ids)],
  );
}
