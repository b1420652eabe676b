// Lists of workouts. An item is a summary: a workout's fields with the counts and volume of its sets.
import sumBy from 'lodash/sumBy';
import { getWeekEnd, LATEST_DATE, listDates } from '@/domain/dates';
import { createNameKey } from '@/domain/names';
import { DEFAULT_WORKOUT_NAME } from '@/domain/workout';
import {
  listLatestWorkoutSummaries,
  listWorkoutSummaries,
  listWorkoutSummariesInRange,
} from '@/storage/repositories/workouts';

export const WORKOUT_PAGE_SIZE = 20;
const RECENT_WORKOUT_COUNT = 5;
const OPEN_DRAFT_COUNT = 2;

/** Returns a page of `workouts`, which were read with a limit of WORKOUT_PAGE_SIZE. */
export function createWorkoutPage(workouts) {
  if (workouts.length < WORKOUT_PAGE_SIZE) {
    return { items: workouts, nextCursor: null };
  }
  const { date, createdAt, id } = workouts.at(-1);
  return { items: workouts, nextCursor: { date, createdAt, id } };
}

export function listWorkouts({ database }, { cursor }) {
  return database.runRead(async (connection) =>
    createWorkoutPage(await listWorkoutSummaries(connection, cursor, WORKOUT_PAGE_SIZE)),
  );
}

/** Returns `{ date, workoutCount, setCount }` of the completed workouts on each day of a week. */
export async function getTrainingWeek({ database }, { weekStart }) {
  const weekEnd = getWeekEnd(weekStart);
  const workouts = await database.runRead((connection) =>
    listWorkoutSummariesInRange(connection, weekStart, weekEnd),
  );
  return listDates(weekStart, weekEnd).map((date) => {
    const dayWorkouts = workouts.filter(
      (workout) => workout.date === date && workout.status === 'completed',
    );
    return { date, workoutCount: dayWorkouts.length, setCount: sumBy(dayWorkouts, 'setCount') };
  });
}

/** Keeps the first workout of each name. Workouts with the default name are all distinct. */
function removeRepeatedWorkouts(workouts) {
  const keys = workouts.map(({ id, name }) =>
    name === DEFAULT_WORKOUT_NAME ? id : createNameKey(name),
  );
  return workouts.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/**
 * Returns the `workouts` on `date`, the latest `drafts` up to that date, and the `recentWorkouts`
 * to offer for repeating. Each list is newest first.
 */
export function getTrainingDay({ database }, { date }) {
  return database.runRead(async (connection) => {
    const workouts = await listWorkoutSummariesInRange(connection, date, date);
    const drafts = await listLatestWorkoutSummaries(connection, {
      status: 'draft',
      endDate: date,
      limit: OPEN_DRAFT_COUNT,
    });
    const latestWorkouts = await listLatestWorkoutSummaries(connection, {
      status: 'completed',
      endDate: LATEST_DATE,
      limit: WORKOUT_PAGE_SIZE,
    });
    const recentWorkouts = removeRepeatedWorkouts(latestWorkouts).slice(0, RECENT_WORKOUT_COUNT);
    return { workouts, drafts, recentWorkouts };
  });
}
