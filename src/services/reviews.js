// Screens calculate reviews from the log, so no other write has to touch them. The stored copy is
// refreshed when a review is opened or exported.
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/domain/dates';
import { getPreviousWeekStart } from '@/domain/weeklyReview';
import {
  completeFlexEventsBefore,
  hasPlannedFlexEventBefore,
} from '@/storage/repositories/flexEvents';
import { findEarliestTarget } from '@/storage/repositories/targetHistory';
import { listWeeksWithData } from '@/storage/repositories/weekActivity';
import {
  findEarliestReview,
  findLatestReview,
  listStoredWeekStarts,
  setReviewViewedAt,
} from '@/storage/repositories/weeklyReviews';
import { calculateReviews, storeReviews } from './reviewFigures';

const PAGE_SIZE = 12;

/** Returns the week of onboarding, or of an earlier stored review. Null without a profile. */
async function readFirstWeekStart(connection) {
  const firstTarget = await findEarliestTarget(connection);
  if (!firstTarget) {
    return null;
  }
  const onboardingWeekStart = getWeekStart(firstTarget.effectiveDate);
  const firstReview = await findEarliestReview(connection);
  return firstReview?.weekStart < onboardingWeekStart ? firstReview.weekStart : onboardingWeekStart;
}

/**
 * Returns the weeks that have a review, newest first: those with data back to `oldestWeekStart`,
 * which defaults to the first week, and `newestWeekStart` even without data if it is not before the
 * first week.
 */
async function listReviewedWeeks(connection, { newestWeekStart, oldestWeekStart, limit }) {
  const firstWeekStart = await readFirstWeekStart(connection);
  if (!firstWeekStart) {
    return [];
  }
  const weekStarts = await listWeeksWithData(connection, {
    newestWeekStart,
    oldestWeekStart: oldestWeekStart ?? firstWeekStart,
    limit,
  });
  return newestWeekStart >= firstWeekStart
    ? [...new Set([newestWeekStart, ...weekStarts])]
    : weekStarts;
}

/** Returns the previous week's stored review, and the weeks since the last review that need one. */
async function readGenerationState(connection, currentDate) {
  const newestWeekStart = getPreviousWeekStart(currentDate);
  const latestReview = await findLatestReview(connection, newestWeekStart);
  if (latestReview?.weekStart === newestWeekStart) {
    return { newestReview: latestReview, dueWeekStarts: [] };
  }
  const dueWeekStarts = await listReviewedWeeks(connection, {
    newestWeekStart,
    oldestWeekStart: latestReview && addDays(latestReview.weekStart, DAYS_PER_WEEK),
  });
  return { newestReview: null, dueWeekStarts };
}

/**
 * Returns the previous week's `newestReview` as `{ weekStart, viewedAt }`, or null, and whether
 * generateReviews has anything to do.
 */
export function getReviewStatus({ database }, { currentDate }) {
  return database.runRead(async (connection) => {
    const { newestReview, dueWeekStarts } = await readGenerationState(connection, currentDate);
    const isGenerationDue =
      dueWeekStarts.length > 0 || (await hasPlannedFlexEventBefore(connection, currentDate));
    return { newestReview, isGenerationDue };
  });
}

/** Stores the reviews that are due on `currentDate`, and moves past Flex events to done. */
export function generateReviews(context, { currentDate }) {
  return context.database.runTransaction(async (transaction) => {
    const { dueWeekStarts } = await readGenerationState(transaction, currentDate);
    await completeFlexEventsBefore(transaction, currentDate);
    await storeReviews(transaction, context, dueWeekStarts);
  });
}

/** Returns a page of reviews, newest first. Weeks without data between them are left out. */
export function getReviews({ database }, { currentDate, cursor }) {
  return database.runRead(async (connection) => {
    const weekStarts = await listReviewedWeeks(connection, {
      newestWeekStart: cursor ?? getPreviousWeekStart(currentDate),
      limit: PAGE_SIZE + 1,
    });
    return {
      items: await calculateReviews(connection, weekStarts.slice(0, PAGE_SIZE)),
      nextCursor: weekStarts[PAGE_SIZE] ?? null,
    };
  });
}

export function getReview({ database }, { weekStart }) {
  return database.runRead(async (connection) => {
    const [review] = await calculateReviews(connection, [weekStart]);
    return review;
  });
}

export function markReviewViewed(context, { weekStart }) {
  return context.database.runTransaction(async (transaction) => {
    await storeReviews(transaction, context, [weekStart]);
    await setReviewViewedAt(transaction, weekStart, context.clock.getCurrentTimestamp());
  });
}

/** Refreshes every stored review and creates the missing ones, inside the caller's transaction. */
export async function refreshAllReviews(transaction, context) {
  const newestWeekStart = getPreviousWeekStart(context.clock.getCurrentDate());
  const weekStarts = new Set([
    ...(await listReviewedWeeks(transaction, { newestWeekStart })),
    ...(await listStoredWeekStarts(transaction)),
  ]);
  await storeReviews(transaction, context, [...weekStarts].sort().reverse());
}
