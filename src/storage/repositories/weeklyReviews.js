import { insertRows } from '../rows';

/** Returns the newest review that starts on or before `weekStart`. */
export function findLatestReview(connection, weekStart) {
  return connection.getFirstAsync(
    `SELECT weekStart, viewedAt FROM weeklyReviews WHERE weekStart <= ?
     ORDER BY weekStart DESC LIMIT 1`,
    [weekStart],
  );
}

export function findEarliestReview(connection) {
  return connection.getFirstAsync('SELECT weekStart FROM weeklyReviews ORDER BY weekStart LIMIT 1');
}

export async function listStoredWeekStarts(connection) {
  const rows = await connection.getAllAsync('SELECT weekStart FROM weeklyReviews');
  return rows.map((row) => row.weekStart);
}

/** Returns the columns that the log does not decide, for the stored reviews of `weekStarts`. */
export function listReviewMetadata(connection, weekStarts) {
  return connection.getAllAsync(
    `SELECT id, weekStart, createdAt, viewedAt FROM weeklyReviews
     WHERE weekStart IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(weekStarts)],
  );
}

/** Stores `reviews` in place of any with the same weekStart. `guidance` is an array of strings. */
export async function replaceReviews(connection, reviews) {
  await connection.runAsync(
    'DELETE FROM weeklyReviews WHERE weekStart IN (SELECT value FROM json_each(?))',
    [JSON.stringify(reviews.map((review) => review.weekStart))],
  );
  const rows = reviews.map((review) => ({ ...review, guidance: JSON.stringify(review.guidance) }));
  await insertRows(connection, 'weeklyReviews', rows);
}

/** Sets the review's `viewedAt`, unless it has been viewed before. */
export function setReviewViewedAt(connection, weekStart, viewedAt) {
  return connection.runAsync(
    'UPDATE weeklyReviews SET viewedAt = ? WHERE weekStart = ? AND viewedAt IS NULL',
    [viewedAt, weekStart],
  );
}
