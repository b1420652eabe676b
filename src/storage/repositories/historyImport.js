// What a history import compares its records with. Each array is bound as JSON.

export function listCompletedWorkoutsOnDates(connection, dates) {
  return connection.getAllAsync(
    `SELECT id, date, name FROM workouts
     WHERE status = 'completed' AND date IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(dates)],
  );
}

/** Returns the sets of the workouts with `workoutIds`, in order within each workout. */
export function listSetsOfWorkouts(connection, workoutIds) {
  return connection.getAllAsync(
    `SELECT workoutId, nameKey AS exerciseKey, reps, weightKg
     FROM workoutSets JOIN exercises ON exercises.id = exerciseId
     WHERE workoutId IN (SELECT value FROM json_each(?)) ORDER BY workoutId, position`,
    [JSON.stringify(workoutIds)],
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
