/** Returns `{ date, kcal, proteinG }` for each logged day in the range, oldest first. */
export function listDailyIntake(connection, startDate, endDate) {
  return connection.getAllAsync(
    `SELECT date, sum(kcal * servings) AS kcal, sum(proteinG * servings) AS proteinG
     FROM foodEntries WHERE date BETWEEN ? AND ? GROUP BY date ORDER BY date`,
    [startDate, endDate],
  );
}
