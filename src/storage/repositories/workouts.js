// Workouts are ordered by their key, `{ date, createdAt, id }`, which is also a page's cursor.
import { insertRow, updateRow } from '../rows';

const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC, id DESC';
const COMPLETED_BEFORE_KEY = "status = 'completed' AND (date, createdAt, id) < (?, ?, ?)";
// Sorts after every stored key.
const MAX_WORKOUT_KEY = { date: '9999', createdAt: '', id: '' };

/** Returns the three values that `(date, createdAt, id)` is compared with. */
export function listKeyParameters(workoutKey) {
  const { date, createdAt, id } = workoutKey ?? MAX_WORKOUT_KEY;
  return [date, createdAt, id];
}

function listSummaries(connection, { condition, parameters, limit = -1 }) {
  return connection.getAllAsync(
    `SELECT workout.id AS id, date, createdAt, name, status,
       count(exerciseId) AS setCount,
       count(DISTINCT exerciseId) AS exerciseCount,
       total(completed) AS completedSetCount,
       total(reps * weightKg) AS volumeKg
     FROM (
       SELECT id, date, createdAt, name, status FROM workouts
       WHERE ${condition} ${NEWEST_FIRST} LIMIT ?
     ) AS workout
     LEFT JOIN workoutSets ON workoutId = workout.id
     GROUP BY workout.id ${NEWEST_FIRST}`,
    [...parameters, limit],
  );
}

/** Returns up to `limit` summaries, newest first, that precede `beforeKey` if it is not null. */
export function listWorkoutSummaries(connection, beforeKey, limit) {
  const parameters = listKeyParameters(beforeKey);
  return listSummaries(connection, {
    condition: '(date, createdAt, id) < (?, ?, ?)',
    parameters,
    limit,
  });
}

/** Returns the summaries from `startDate` through `endDate`, newest first. */
export function listWorkoutSummariesInRange(connection, startDate, endDate) {
  const parameters = [startDate, endDate];
  return listSummaries(connection, { condition: 'date BETWEEN ? AND ?', parameters });
}

/** Returns the newest `limit` summaries with `status` that are dated on or before `endDate`. */
export function listLatestWorkoutSummaries(connection, { status, endDate, limit }) {
  const parameters = [status, endDate];
  return listSummaries(connection, { condition: 'status = ? AND date <= ?', parameters, limit });
}

/** Returns the keys of up to `limit` completed workouts that have an exercise, newest first. */
export function listWorkoutsWithExercise(connection, { exerciseId, beforeKey, limit }) {
  // The index supplies the order, so the search ends at `limit`. For an exercise without sets, a
  // limit of 0 avoids visiting every workout.
  return connection.getAllAsync(
    `SELECT id, date, createdAt FROM workouts WHERE ${COMPLETED_BEFORE_KEY}
       AND EXISTS (SELECT 1 FROM workoutSets WHERE exerciseId = ? AND workoutId = workouts.id)
     ${NEWEST_FIRST}
     LIMIT iif(EXISTS (SELECT 1 FROM workoutSets WHERE exerciseId = ?), ?, 0)`,
    [...listKeyParameters(beforeKey), exerciseId, exerciseId, limit],
  );
}

/**
 * Returns, unordered, the sets of each of `exerciseIds` in the last completed workout that has it before
 * `workoutKey`. The workout `workoutKey.id` is never that one.
 */
export function listPreviousSets(connection, workoutKey, exerciseIds) {
  // The outer condition avoids visiting every workout for an exercise that no other workout has.
  return connection.getAllAsync(
    `WITH previous AS MATERIALIZED (
       SELECT value AS exerciseId, (
         SELECT id FROM workouts WHERE ${COMPLETED_BEFORE_KEY} AND id <> ?
           AND EXISTS (SELECT 1 FROM workoutSets WHERE exerciseId = value AND workoutId = workouts.id)
         ${NEWEST_FIRST} LIMIT 1
       ) AS workoutId
       FROM json_each(?)
       WHERE EXISTS (SELECT 1 FROM workoutSets WHERE exerciseId = value AND workoutSets.workoutId <> ?)
     )
     SELECT exerciseId, position, weightKg, reps
     FROM previous CROSS JOIN workoutSets USING (exerciseId, workoutId)`,
    [...listKeyParameters(workoutKey), workoutKey.id, JSON.stringify(exerciseIds), workoutKey.id],
  );
}

export function findWorkout(connection, workoutId) {
  return connection.getFirstAsync('SELECT * FROM workouts WHERE id = ?', [workoutId]);
}

export function insertWorkout(connection, workout) {
  return insertRow(connection, 'workouts', workout);
}

export function updateWorkout(connection, workoutId, changes) {
  return updateRow(connection, 'workouts', workoutId, changes);
}

/** Also deletes the workout's sets, through their foreign key. */
export function deleteWorkoutRow(connection, workoutId) {
  return connection.runAsync('DELETE FROM workouts WHERE id = ?', [workoutId]);
}
