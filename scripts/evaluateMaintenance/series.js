import meanBy from 'lodash/meanBy';
import Papa from 'papaparse';
import { z } from 'zod/v3';
import { DAYS_PER_WEEK } from '@/domain/dates';
import { estimateMaintenance, KCAL_PER_KG } from '@/domain/maintenance';
import { fitCommonSlope } from '@/domain/regression';
import { calculateMedian } from '@/domain/statistics';
import { calculateFormulaKcal } from './formula';

const WINDOW_DAYS = 28;
const FIRST_SCORED_INDEX = 35;
const MIN_INTAKE_COUNT = 24;
const MIN_WEIGHT_COUNT = 8;
export const SPARSE_WEIGHT_COUNT = 4;

const rowSchema = z.object({
  day_index: z.number().int().min(0),
  weight_kg: z.number().positive().nullable(),
  kcal: z.number().min(0).nullable(),
});

/** Parses `day_index,weight_kg,kcal` CSV `text` to daily records. An absent day is unlogged. */
export function parseSeries(text) {
  const { data } = Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true });
  const records = [];
  data.forEach((row, index) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      const [{ path, message }] = result.error.issues;
      throw new Error(`Row ${index + 1}, column ${path[0]}: ${message}`);
    }
    records[row.day_index] = { intakeKcal: row.kcal, weightKg: row.weight_kg };
  });
  return Array.from(records, (record) => record ?? { intakeKcal: null, weightKg: null });
}

function getWindow(records, endIndex) {
  return records.slice(Math.max(0, endIndex + 1 - WINDOW_DAYS), endIndex + 1);
}

function listWeightPoints(records) {
  return records
    .map(({ weightKg }, dayIndex) => ({ x: dayIndex, y: weightKg, weight: 1 }))
    .filter(({ y }) => y !== null);
}

/** Returns mean intake − 7,700 × the weight's slope, or null when `records` do not qualify. */
export function calculateObservedKcal(records) {
  const loggedRecords = records.filter((record) => record.intakeKcal !== null);
  const points = listWeightPoints(records);
  if (loggedRecords.length < MIN_INTAKE_COUNT || points.length < MIN_WEIGHT_COUNT) {
    return null;
  }
  return meanBy(loggedRecords, 'intakeKcal') - KCAL_PER_KG * fitCommonSlope([points]).slope;
}

/** Scores `valuesKcal`, one per day, against the observed maintenance of the following window. */
function scoreValues(valuesKcal, observedKcal, scoredIndexes) {
  if (scoredIndexes.length === 0) {
    return null;
  }
  const calculateMedianDistance = (getOtherValue) =>
    calculateMedian(
      scoredIndexes.map((index) => Math.abs(valuesKcal[index] - getOtherValue(index))),
    );
  return {
    medianErrorKcal: calculateMedianDistance((index) => observedKcal[index + WINDOW_DAYS]),
    weeklyChangeKcal: calculateMedianDistance((index) => valuesKcal[index - DAYS_PER_WEEK]),
  };
}

/**
 * Scores the estimate and the `baseline` (the previous window's observed maintenance) on `records`.
 * Both scores are null when no day qualifies. A sparse day has fewer than SPARSE_WEIGHT_COUNT
 * weights in its window, and must have no estimate.
 */
export function scoreSeries(records) {
  const formulaMaintenanceKcal = calculateFormulaKcal(listWeightPoints(records)[0]?.y);
  const indexes = [...records.keys()];
  const observedKcal = indexes.map((index) => calculateObservedKcal(getWindow(records, index)));
  const estimatesKcal = indexes.map((index) => {
    const dailyRecords = records.slice(0, index + 1);
    return estimateMaintenance({ dailyRecords, formulaMaintenanceKcal })?.maintenanceKcal ?? null;
  });
  const scoredIndexes = indexes
    .slice(FIRST_SCORED_INDEX, -WINDOW_DAYS)
    .filter((index) => observedKcal[index] !== null && observedKcal[index + WINDOW_DAYS] !== null);
  const sparseIndexes = indexes.filter(
    (index) => listWeightPoints(getWindow(records, index)).length < SPARSE_WEIGHT_COUNT,
  );
  const scoreWithFormula = (valuesKcal) =>
    scoreValues(
      valuesKcal.map((valueKcal) => valueKcal ?? formulaMaintenanceKcal),
      observedKcal,
      scoredIndexes,
    );

  return {
    scoredDayCount: scoredIndexes.length,
    estimate: scoreWithFormula(estimatesKcal),
    baseline: scoreWithFormula(observedKcal),
    sparseDayCount: sparseIndexes.length,
    sparseNullCount: sparseIndexes.filter((index) => estimatesKcal[index] === null).length,
  };
}
