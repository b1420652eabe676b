import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { summarizeSkippedRows } from './skipReasons';

const SAMPLE_COUNT = 3;

/** Returns the counts, date range, newest records and skipped rows that the preview shows. */
export function summarizeHistory({ workouts, foodEntries, measurements, skippedRows }) {
  const dates = [workouts, foodEntries, measurements].flatMap((records) =>
    records.map(({ date }) => date),
  );
  dates.sort();
  const listNewest = (records) => sortBy(records, 'date').slice(-SAMPLE_COUNT).reverse();
  return {
    isEmpty: dates.length === 0,
    startDate: dates[0] ?? null,
    endDate: dates.at(-1) ?? null,
    counts: {
      workouts: workouts.length,
      sets: sumBy(workouts, ({ sets }) => sets.length),
      exercises: new Set(workouts.flatMap(({ sets }) => sets.map((set) => set.exercise.nameKey)))
        .size,
      foodEntries: foodEntries.length,
      foodDays: new Set(foodEntries.map(({ date }) => date)).size,
      measurements: measurements.length,
    },
    samples: {
      workouts: listNewest(workouts),
      foodEntries: listNewest(foodEntries),
      measurements: listNewest(measurements),
    },
    skipSummaries: summarizeSkippedRows(skippedRows),
  };
}
