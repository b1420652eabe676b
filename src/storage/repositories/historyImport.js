// What a history import compares its records with. Each `dates` array is bound as JSON.

/** Returns the sets of the completed workouts on `dates`, in order within each workout. */
export function listSetsOnDates(connection, dates) {
  return connection.getAllAsync(
    `SELECT workoutId, date, workouts.name AS workoutName, nameKey AS exerciseKey, reps, weightKg
     FROM workouts
     JOIN workoutSets ON workoutId = workouts.id
     JOIN exercises ON exercises.id = exerciseId
     WHERE status = 'completed' AND date IN (SELECT value FROM json_each(?))
     ORDER BY position`,
    [JSON.stringify(dates)],
  );
}

/** Returns those of `dates` on which `tableName` has a row. */
export async function listUsedDates(connection, tableName, dates) {
  const rows = await connection.getAllAsync(
    `SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM ${tableName} WHERE date = value)`,
    [JSON.stringify(dates)],
  );
  return rows.map(({ value }) => value);
}

export function listExerciseKeys(connection) {
  return connection.getAllAsync('SELECT id, nameKey FROM exercises');
}

export function listUndeletedFoods(connection) {
  return connection.getAllAsync('SELECT * FROM foods WHERE deletedAt IS NULL');
}
