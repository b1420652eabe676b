// A skipped row is `{ rowNumber, reason }`. Each reason is the label that the preview shows.
export const SKIP_REASONS = {
  secondTable: 'In a second table',
  extraCells: 'More cells than columns',
  noDate: 'No readable date',
  noValue: 'No calories, weight or waist',
  noReps: 'No reps: rest, cardio or timed',
  noExercise: 'No exercise name',
  invalidReps: 'Reps unreadable or out of range',
  invalidWeight: 'Weight unreadable or out of range',
  invalidWaist: 'Waist unreadable or out of range',
  invalidFood: 'Calories or macros unreadable or out of range',
  dayTotal: 'Total of the day’s other rows',
  futureDate: 'Measured on a future date',
  laterReading: 'Later reading on the same day',
  waistOnly: 'Waist on a day with no weight',
  existingWorkout: 'Workout already in Leeway',
  existingFoodDay: 'Day already has food logged',
  existingMeasurement: 'Day already has a weight',
};

/** Returns a skipped row for each of the `rowNumbers` of each of `records`. */
export function createSkippedRows(records, reason) {
  return records.flatMap(({ rowNumbers }) =>
    rowNumbers.map((rowNumber) => ({ rowNumber, reason })),
  );
}

/** Returns `{ reason, rowCount, firstRowNumber }` for each reason, the most frequent first. */
export function summarizeSkippedRows(skippedRows) {
  const summaries = new Map();
  for (const { rowNumber, reason } of skippedRows) {
    const { rowCount = 0, firstRowNumber = rowNumber } = summaries.get(reason) ?? {};
    summaries.set(reason, {
      reason,
      rowCount: rowCount + 1,
      firstRowNumber: Math.min(firstRowNumber, rowNumber),
    });
  }
  return [...summaries.values()].sort((first, second) => second.rowCount - first.rowCount);
}
