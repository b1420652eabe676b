import { listKeyParameters } from './workouts';

/** Returns a workout's sets in order. */
export async function listWorkoutSets(connection, workoutId) {
  const rows = await connection.getAllAsync(
    `SELECT id, exerciseId, position, reps, weightKg, completed FROM workoutSets
     WHERE workoutId = ? ORDER BY position`,
    [workoutId],
  );
  return rows.map((row) => ({ ...row, completed: row.completed === 1 }));
}

/** Returns one exercise's sets in the workouts `workoutIds`, in order within each workout. */
export function listExerciseSetsInWorkouts(connection, exerciseId, workoutIds) {
  return connection.getAllAsync(
    `SELECT workoutId, weightKg, reps FROM workoutSets
     WHERE exerciseId = ? AND workoutId IN (SELECT value FROM json_each(?)) ORDER BY position`,
    [exerciseId, JSON.stringify(workoutIds)],
  );
}

/** Returns one exercise's distinct sets in every completed workout, oldest workout first. */
export function listAllExerciseSets(connection, exerciseId) {
  return connection.getAllAsync(
    `SELECT DISTINCT workoutId, date, weightKg, reps
     FROM workoutSets CROSS JOIN workouts ON workouts.id = workoutId
     WHERE exerciseId = ? AND status = 'completed' ORDER BY date, createdAt, workoutId`,
    [exerciseId],
  );
}

/** Returns the sets of the completed workouts from `startDate` through `endDate`, oldest first. */
export function listCompletedSetsInRange(connection, startDate, endDate) {
  return connection.getAllAsync(
    `SELECT workoutId, exerciseId, weightKg, reps
     FROM workouts JOIN workoutSets ON workoutId = workouts.id
     WHERE status = 'completed' AND date BETWEEN ? AND ?
     ORDER BY date, createdAt, workouts.id, position`,
    [startDate, endDate],
  );
}

/** Returns the heaviest set for each exercise and number of reps in the range's completed workouts. */
export function listHeaviestSetsInRange(connection, startDate, endDate) {
  return connection.getAllAsync(
    `SELECT exerciseId, max(weightKg) AS weightKg, reps
     FROM workouts JOIN workoutSets ON workoutId = workouts.id
     WHERE status = 'completed' AND date BETWEEN ? AND ? GROUP BY reps, exerciseId`,
    [startDate, endDate],
  );
}

/**
 * Returns the only sets of an exercise that can hold a best in the completed workouts before
 * `beforeKey`: for each number of reps, the heaviest set and any set without weight.
 */
export function listBestSetCandidates(connection, exerciseId, beforeKey) {
  // Excluding the few later workouts reads only the index; a join would look up every set's workout.
  return connection.getAllAsync(
    `SELECT max(weightKg) AS weightKg, reps
     FROM (
       SELECT DISTINCT weightKg, reps FROM workoutSets
       WHERE exerciseId = ? AND workoutId <> ? AND workoutId NOT IN (
         SELECT id FROM workouts WHERE status = 'draft'
         UNION ALL SELECT id FROM workouts WHERE (date, createdAt, id) >= (?, ?, ?)
       )
     ) AS earlierSet
     GROUP BY reps, earlierSet.weightKg = 0`,
    [exerciseId, beforeKey.id, ...listKeyParameters(beforeKey)],
  );
}

/** Returns `{ exerciseId, setCount }` for every exercise that has sets, drafts included. */
export function listSetCounts(connection) {
  return connection.getAllAsync(
    'SELECT exerciseId, count(*) AS setCount FROM workoutSets GROUP BY exerciseId',
  );
}

export async function countExerciseSets(connection, exerciseId) {
  const { setCount } = await connection.getFirstAsync(
    'SELECT count(*) AS setCount FROM workoutSets WHERE exerciseId = ?',
    [exerciseId],
  );
  return setCount;
}

export function upsertWorkoutSets(connection, workoutId, sets) {
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  return connection.runAsync(
    `INSERT INTO workoutSets (workoutId, id, exerciseId, position, reps, weightKg, completed)
     SELECT ?, value ->> 'id', value ->> 'exerciseId', value ->> 'position', value ->> 'reps',
       value ->> 'weightKg', value ->> 'completed'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET position = excluded.position, reps = excluded.reps,
       weightKg = excluded.weightKg, completed = excluded.completed`,
    [workoutId, JSON.stringify(sets)],
  );
}

export function deleteWorkoutSets(connection, setIds) {
  return connection.runAsync(
    'DELETE FROM workoutSets WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(setIds)],
  );
}

export function reassignExerciseSets(connection, sourceExerciseId, targetExerciseId) {
  return connection.runAsync('UPDATE workoutSets SET exerciseId = ? WHERE exerciseId = ?', [
    targetExerciseId,
    sourceExerciseId,
  ]);
}
