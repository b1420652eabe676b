/** Returns each distinct `{ exerciseId, weightKg, reps }` in the range's completed workouts. */
export function listDistinctCompletedSets(connection, startDate, endDate) {
  // CROSS JOIN fixes the join order, so that the date index bounds the rows read.
  return connection.getAllAsync(
    `SELECT DISTINCT exerciseId, weightKg, reps
     FROM workouts CROSS JOIN workoutSets ON workoutSets.workoutId = workouts.id
     WHERE status = 'completed' AND date BETWEEN ? AND ? AND completed = 1`,
    [startDate, endDate],
  );
}
