// The rows of Leeway's spreadsheets, oldest first. Draft workouts are left out.

/** Returns `{ startDate, endDate }` for each spreadsheet by name; both are null when it is empty. */
export async function readSpreadsheetRanges(connection) {
  const readRange = (source) =>
    connection.getFirstAsync(
      `SELECT (SELECT min(date) FROM ${source}) AS startDate,
         (SELECT max(date) FROM ${source}) AS endDate`,
    );
  return {
    food: await readRange('foodEntries'),
    workouts: await readRange("workouts WHERE status = 'completed'"),
    measurements: await readRange('measurements'),
  };
}

export function listFoodRows(connection, startDate, endDate) {
  return connection.getAllAsync(
    `SELECT date, meal, entry.name, entry.servingLabel, servings,
       entry.kcal, entry.proteinG, entry.carbsG, entry.fatG, deletedAt IS NULL AS isListed
     FROM foodEntries AS entry JOIN foods ON foods.id = foodId
     WHERE date BETWEEN ? AND ? ORDER BY date, position`,
    [startDate, endDate],
  );
}

/** Only the first set of each workout has its `notes`. */
export function listSetRows(connection, startDate, endDate) {
  return connection.getAllAsync(
    `SELECT workoutId, date, workouts.name AS workoutName, exercises.name AS exerciseName,
       reps, weightKg,
       iif(notes IS NOT NULL AND position =
         (SELECT min(position) FROM workoutSets WHERE workoutId = workouts.id), notes, NULL) AS notes
     FROM workouts
     JOIN workoutSets ON workoutId = workouts.id
     JOIN exercises ON exercises.id = exerciseId
     WHERE status = 'completed' AND date BETWEEN ? AND ?
     ORDER BY date, workouts.createdAt, workouts.id, position`,
    [startDate, endDate],
  );
}
