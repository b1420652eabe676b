// Steps that the review services run inside their own read or transaction.
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import round from 'lodash/round';
import { addDays, DAYS_PER_WEEK, getWeekEnd, getWeekStart } from '@/domain/dates';
import { RECENT_FOOD_COUNT } from '@/domain/food';
import { createGuidance, formatGuidanceLine } from '@/domain/reviewGuidance';
import { summarizeWeek } from '@/domain/weeklyReview';
import { listRecentFoods } from '@/storage/repositories/foods';
import { listMeasurementsInRange } from '@/storage/repositories/measurements';
import { listWorkoutSetCounts } from '@/storage/repositories/weekActivity';
import { listReviewMetadata, replaceReviews } from '@/storage/repositories/weeklyReviews';
import { readDays } from './days';

function groupByWeek(rows) {
  return groupBy(rows, (row) => getWeekStart(row.date));
}

/**
 * Calculates the reviews of `weekStarts` (newest first) from the log, with the same number of
 * statements for any number of weeks. A review is summarizeWeek's figures, `days` and `guidance`.
 */
export async function calculateReviews(connection, weekStarts) {
  if (weekStarts.length === 0) {
    return [];
  }
  const startDate = weekStarts.at(-1);
  const endDate = getWeekEnd(weekStarts[0]);
  const weeks = chunk(await readDays(connection, startDate, endDate), DAYS_PER_WEEK);
  const daysByWeek = keyBy(weeks, ([monday]) => monday.date);
  const workoutsByWeek = groupByWeek(await listWorkoutSetCounts(connection, startDate, endDate));
  const measurementsByWeek = groupByWeek(
    await listMeasurementsInRange(connection, addDays(startDate, -DAYS_PER_WEEK), endDate),
  );
  const foods = await listRecentFoods(connection, RECENT_FOOD_COUNT);

  return weekStarts.map((weekStart) => {
    const days = daysByWeek[weekStart];
    const summary = summarizeWeek({
      days,
      workouts: workoutsByWeek[weekStart] ?? [],
      measurements: measurementsByWeek[weekStart] ?? [],
      previousMeasurements: measurementsByWeek[addDays(weekStart, -DAYS_PER_WEEK)] ?? [],
    });
    return { ...summary, days, guidance: createGuidance(summary, foods) };
  });
}

function selectStoredFigures(review) {
  const roundAverage = (average) => (average === null ? null : round(average, 2));
  return {
    weekStart: review.weekStart,
    avgKcal: roundAverage(review.avgKcal),
    avgProteinG: roundAverage(review.avgProteinG),
    daysLogged: review.daysLogged,
    workouts: review.workouts,
    weightTrendChangeKg: review.weightTrendChangeKg,
    waistChangeCm: review.waistChangeCm,
    flexKcalUsed: review.flexKcalUsed,
    guidance: review.guidance.map(formatGuidanceLine),
  };
}

/** Creates or refreshes the stored reviews of `weekStarts` (newest first). */
export async function storeReviews(transaction, { clock, createId }, weekStarts) {
  const reviews = await calculateReviews(transaction, weekStarts);
  const metadataByWeek = keyBy(await listReviewMetadata(transaction, weekStarts), 'weekStart');
  const createdAt = clock.getCurrentTimestamp();
  await replaceReviews(
    transaction,
    reviews.map((review) => ({
      ...(metadataByWeek[review.weekStart] ?? { id: createId(), createdAt, viewedAt: null }),
      ...selectStoredFigures(review),
    })),
  );
}
