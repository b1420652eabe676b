import { USUAL_FOOD_RULES } from '@/domain/usualFoods';

/**
 * Returns the top foods, each with its usual `meal` and `servings`, from the entries before `date`.
 *
 * An entry scores 1 for being in `typicalMeal` and 1 for having been logged near this time of day.
 * The second test compares `createdAt − date` with `currentTimestamp − currentDate`. The UTC
 * offset cancels out, and an entry that was logged on another day than its own never matches.
 */
export function listUsualFoods(connection, { date, typicalMeal, currentDate, currentTimestamp }) {
  const { windowDayCount, toleranceHours, minDayCount, maxFoodCount } = USUAL_FOOD_RULES;
  return connection.getAllAsync(
    `WITH lastLoggedDay AS (SELECT max(date) AS endDate FROM foodEntries WHERE date < ?),
     scoredEntries AS (
       SELECT foodId, date, meal, servings, (meal = ?) + (
         24 * abs(julianday(createdAt) - julianday(date) - (julianday(?) - julianday(?))) <= ?
       ) AS score
       FROM lastLoggedDay CROSS JOIN foodEntries
       WHERE date > date(julianday(endDate) - ?) AND date <= endDate AND score > 0
     ),
     scoredFoods AS (
       SELECT foodId, sum(score) AS score FROM scoredEntries
       GROUP BY foodId HAVING count(DISTINCT date) >= ?
     ),
     rankedPortions AS (
       SELECT foodId, meal, servings, row_number() OVER (
         PARTITION BY foodId ORDER BY sum(score) DESC, max(date) DESC
       ) AS portionRank
       FROM scoredEntries GROUP BY foodId, meal, servings
     )
     SELECT foods.id, name, servingLabel, kcal, proteinG, meal, servings
     FROM scoredFoods JOIN rankedPortions USING (foodId) CROSS JOIN foods ON foods.id = foodId
     WHERE portionRank = 1 AND deletedAt IS NULL
     ORDER BY score DESC, searchKey LIMIT ?`,
    [
      date,
      typicalMeal,
      currentTimestamp,
      currentDate,
      toleranceHours,
      windowDayCount,
      minDayCount,
      maxFoodCount,
    ],
  );
}
