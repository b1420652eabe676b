// The first step of an import: recognise the file, and find what it leaves open.
import { UserFacingError } from '../errors';
import { formatNumber } from '../numbers';
import { truncateText } from '../truncateText';
import { getUnitFactor } from './amounts';
import { readTable } from './table';
import { DATE_ORDERS, parseTimestamp } from './timestamps';

// No region writes the month first with dots.
const DOTTED_DATE_PATTERN = /^\d+\. ?\d+\./;

function describeDateCell({ date, rowNumber }) {
  return `“${truncateText(date)}” in row ${formatNumber(rowNumber)}`;
}

function hasReadableDate(row, timestamps) {
  return Object.values(timestamps.get(row.date).dates).some(Boolean);
}

function assertDatesReadable(rows, timestamps) {
  const unknownMonthRow = rows.find(({ date }) => timestamps.get(date).hasUnknownMonth);
  if (unknownMonthRow) {
    throw new UserFacingError(
      `Leeway doesn’t know the month name in ${describeDateCell(unknownMonthRow)}. Set the other app to English and export again, or write the dates like 2026-03-31.`,
    );
  }
  if (rows.length > 0 && !rows.some((row) => hasReadableDate(row, timestamps))) {
    throw new UserFacingError(
      `Leeway can’t read the dates in that file, such as ${describeDateCell(rows[0])}. Write them like 2026-03-31.`,
    );
  }
}

/** Returns `{ dateOrder }` when the file decides the order, otherwise `{ ambiguousRow }`. */
function findDateOrder(rows, timestamps) {
  const countDistinctDates = ({ date }) =>
    new Set(Object.values(timestamps.get(date).dates).filter(Boolean)).size;
  // A row that cannot be read in one order proves the other.
  const [dayFirstRow, monthFirstRow] = DATE_ORDERS.map((order) =>
    rows.find(({ date }) => {
      const { dates } = timestamps.get(date);
      return dates[order] !== null && Object.values(dates).includes(null);
    }),
  );
  if (dayFirstRow && monthFirstRow) {
    throw new UserFacingError(
      `That file has the day first (${describeDateCell(dayFirstRow)}) and also the month first (${describeDateCell(monthFirstRow)}). Write all its dates the same way.`,
    );
  }
  if (monthFirstRow) {
    return { dateOrder: 'month-first' };
  }
  const ambiguousRow = dayFirstRow ? undefined : rows.find((row) => countDistinctDates(row) > 1);
  const isDecided = !ambiguousRow || DOTTED_DATE_PATTERN.test(ambiguousRow.date);
  return isDecided ? { dateOrder: 'day-first' } : { ambiguousRow };
}

/** Returns the first weight unit that `rows` state. It decides the unit of a waist on its own row. */
function findWeightUnit(rows) {
  return rows.find(({ weight }) => getUnitFactor(weight?.unit, 'weight'))?.weight.unit;
}

/**
 * Returns `{ layout, rows, skippedRows, timestamps, knownAnswers, questions }`, or throws a
 * UserFacingError. `timestamps` maps each date cell's text to its parseTimestamp result.
 *
 * `questions` has a sample from the file for each answer that the user must give:
 * `weightUnit: { value, exerciseName }` and `dateOrder: { text, dates }`.
 */
export function readHistoryFile(text) {
  const { layout, rows, skippedRows } = readTable(text);
  const timestamps = new Map();
  const distinctDateRows = [];
  for (const row of rows) {
    if (!timestamps.has(row.date)) {
      timestamps.set(row.date, parseTimestamp(row.date));
      distinctDateRows.push(row);
    }
  }
  assertDatesReadable(distinctDateRows, timestamps);

  const { dateOrder, ambiguousRow } = findDateOrder(distinctDateRows, timestamps);
  const unitlessRow = rows.find(
    (row) => row.weight?.value > 0 && !row.weight.unit && hasReadableDate(row, timestamps),
  );
  const questions = {};
  if (unitlessRow && !layout.weightUnit) {
    const exerciseName = truncateText(unitlessRow.exerciseName ?? '');
    questions.weightUnit = { value: unitlessRow.weight.value, exerciseName };
  }
  if (ambiguousRow) {
    const { dates } = timestamps.get(ambiguousRow.date);
    questions.dateOrder = { text: truncateText(ambiguousRow.date), dates };
  }
  const weightUnit = layout.weightUnit ?? (unitlessRow ? undefined : findWeightUnit(rows));
  const knownAnswers = { weightUnit, dateOrder };
  return { layout, rows, skippedRows, timestamps, knownAnswers, questions };
}

/** Returns `{ weightUnit, dateOrder }` for `file`, or throws when a question has no answer. */
export function resolveAnswers({ questions, knownAnswers }, { weightUnit, dateOrder }) {
  if (questions.weightUnit && !weightUnit) {
    throw new UserFacingError(
      `That file doesn’t say whether a weight of ${questions.weightUnit.value} is in kg or lb. Choose the weight unit.`,
    );
  }
  if (questions.dateOrder && !dateOrder) {
    throw new UserFacingError(
      `That file doesn’t say whether “${questions.dateOrder.text}” has the day or the month first. Choose the date order.`,
    );
  }
  return {
    weightUnit: knownAnswers.weightUnit ?? weightUnit,
    dateOrder: knownAnswers.dateOrder ?? dateOrder,
  };
}
