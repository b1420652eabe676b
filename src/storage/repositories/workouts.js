// Workouts are ordered by their key, `{ date, createdAt, id }`, which is also a page's cursor.
import { insertRow, updateRow } from '../rows';

const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC, id DESC';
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

/**
 * Returns the keys of up to `limit` completed workouts that have an exercise, newest
 * first, that precede `beforeKey` if it is not null. The workout `beforeKey.id` is never one.
 */
export function listWorkoutsWithExercise(connection, { exerciseId, beforeKey, limit }) {
  const [date, createdAt, id] = listKeyParameters(beforeKey);
  // The index supplies the order, so the search ends at `limit`. For an exercise that no other
  // workout has, a limit of 0 avoids visiting every workout.
  return connection.getAllAsync(
    `SELECT id, date, createdAt FROM workouts
     WHERE status = 'completed' AND (date, createdAt, id) < (?, ?, ?) AND id <> ?
       AND EXISTS (SELECT 1 FROM workoutSets WHERE exerciseId = ? AND workoutId = workouts.id)
     ${NEWEST_FIRST}
     LIMIT iif(EXISTS (SELECT 1 FROM workoutSets WHERE exerciseId = ? AND workoutId <> ?), ?, 0)`,
    [date, createdAt, id, id, exerciseId, exerciseId, id, limit],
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
