import { SNAPSHOT_FIELD_NAMES } from '@/domain/food';
import { createSearchKey } from '@/domain/names';
import { insertRow, updateRow } from '../rows';

// A listed food has `servings`: those of its newest entry, or 1.
const LISTED_COLUMNS = `foods.*, coalesce(
  (SELECT servings FROM foodEntries WHERE foodId = foods.id ORDER BY createdAt DESC LIMIT 1), 1
) AS servings`;

export function findFood(connection, id) {
  return connection.getFirstAsync('SELECT * FROM foods WHERE id = ?', [id]);
}

/** Returns a food that is not deleted and equals `snapshot` in every field, or null. */
export function findIdenticalFood(connection, snapshot) {
  // The condition on `saved` lets SQLite use foodsBySaved.
  return connection.getFirstAsync(
    `SELECT * FROM foods WHERE deletedAt IS NULL AND saved IN (0, 1) AND searchKey = ?
     AND ${SNAPSHOT_FIELD_NAMES.map((name) => `${name} = ?`).join(' AND ')}`,
    [createSearchKey(snapshot.name), ...SNAPSHOT_FIELD_NAMES.map((name) => snapshot[name])],
  );
}

export function listRecentFoods(connection, limit) {
  return connection.getAllAsync(
    `SELECT ${LISTED_COLUMNS} FROM foods WHERE deletedAt IS NULL AND lastUsedAt IS NOT NULL
     ORDER BY lastUsedAt DESC LIMIT ?`,
    [limit],
  );
}

/** Returns the saved foods after the cursor `{ searchKey, id }`, in alphabetical order. */
export function listSavedFoods(connection, cursor, limit) {
  return connection.getAllAsync(
    `SELECT ${LISTED_COLUMNS} FROM foods
     WHERE deletedAt IS NULL AND saved = 1 AND (searchKey, id) > (?, ?)
     ORDER BY searchKey, id LIMIT ?`,
    [cursor?.searchKey ?? '', cursor?.id ?? '', limit],
  );
}

/**
 * Returns the foods whose name contains every word of `searchText`: the exact name first, then
 * names with a word that starts with the text, each by last use.
 */
export function listMatchingFoods(connection, searchText, limit) {
  const searchKey = createSearchKey(searchText);
  const words = searchKey.split(' ');
  // instr has no wildcards, so "%" and "_" match themselves. The limit is applied before the
  // remembered servings are looked up.
  return connection.getAllAsync(
    `WITH matches AS (
       SELECT rowid AS foodRowId, (searchKey = ?) + (instr(' ' || searchKey, ?) > 0) AS relevance
       FROM foods
       WHERE deletedAt IS NULL AND ${words.map(() => 'instr(searchKey, ?) > 0').join(' AND ')}
       ORDER BY relevance DESC, lastUsedAt DESC LIMIT ?
     )
     SELECT ${LISTED_COLUMNS} FROM matches CROSS JOIN foods ON foods.rowid = foodRowId
     ORDER BY relevance DESC, lastUsedAt DESC`,
    [searchKey, ` ${searchKey}`, ...words, limit],
  );
}

export function insertFood(connection, food) {
  return insertRow(connection, 'foods', { ...food, searchKey: createSearchKey(food.name) });
}

export function updateFood(connection, id, changes) {
  const derivedChanges = changes.name && { searchKey: createSearchKey(changes.name) };
  return updateRow(connection, 'foods', id, { ...changes, ...derivedChanges });
}

/** Sets each food's lastUsedAt from its newest entry. A food without entries keeps its value. */
export function refreshFoodsLastUse(connection, ids) {
  return connection.runAsync(
    `UPDATE foods SET lastUsedAt = coalesce(
       (SELECT max(createdAt) FROM foodEntries WHERE foodId = foods.id), lastUsedAt
     ) WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

export function deleteFoodIfUnused(connection, id) {
  return connection.runAsync(
    `DELETE FROM foods
     WHERE id = ? AND NOT EXISTS (SELECT 1 FROM foodEntries WHERE foodId = foods.id)`,
    [id],
  );
}
