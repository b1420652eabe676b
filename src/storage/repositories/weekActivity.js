// What weekly reviews read from the tables of other features.

const NO_LIMIT = -1;

/**
 * Returns up to `limit` Mondays from `newestWeekStart` back to `oldestWeekStart` whose week has a
 * food entry, a completed workout, a measurement or a Flex event that is not cancelled.
 * SQLite generates the weeks lazily, so it stops at `limit`.
 */
export async function listWeeksWithData(
  connection,
  { newestWeekStart, oldestWeekStart, limit = NO_LIMIT },
) {
  const rows = await connection.getAllAsync(
    `WITH RECURSIVE weeks (weekStart, weekEnd) AS (
       SELECT ?1, date(?1, '+6 days')
       UNION ALL
       SELECT date(weekStart, '-7 days'), date(weekStart, '-1 day') FROM weeks WHERE weekStart > ?2
     )
     SELECT weekStart FROM weeks
     WHERE EXISTS (SELECT 1 FROM foodEntries WHERE date BETWEEN weekStart AND weekEnd)
       OR EXISTS (SELECT 1 FROM measurements WHERE date BETWEEN weekStart AND weekEnd)
       OR EXISTS (
         SELECT 1 FROM workouts WHERE status = 'completed' AND date BETWEEN weekStart AND weekEnd
       )
       OR EXISTS (
         SELECT 1 FROM flexEvents WHERE status <> 'cancelled' AND date BETWEEN weekStart AND weekEnd
       )
     LIMIT ?3`,
    [newestWeekStart, oldestWeekStart, limit],
  );
  return rows.map((row) => row.weekStart);
}

/** Returns `{ date, setCount }` for each completed workout in the range. */
export function listWorkoutSetCounts(connection, startDate, endDate) {
  return connection.getAllAsync(
    `SELECT date, (SELECT count(*) FROM workoutSets WHERE workoutId = workouts.id) AS setCount
     FROM workouts WHERE status = 'completed' AND date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
}
