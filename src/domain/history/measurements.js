import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { measurementSchema } from '../measurement';
import { QUANTITIES } from '../quantities';
import { clampWithinTolerance, convertAmount, getUnitFactor } from './amounts';
import { SKIP_REASONS } from './skipReasons';

/** Returns `{ value, isValid }` for a field of measurementSchema. Zero means not measured. */
function parseMeasuredValue(fieldName, metricValue, quantity) {
  if (metricValue === 0) {
    return { value: null, isValid: true };
  }
  const { data = null, success } = measurementSchema.shape[fieldName].safeParse(
    clampWithinTolerance(metricValue, quantity),
  );
  return { value: data, isValid: success };
}

/**
 * Returns the `{ weightKg, waistCm }` in `row` as `{ record }`; either may be null. `reason` says
 * why the row, or one of its two values, was left out.
 */
export function readReading(row, { date, currentDate, weightUnit }) {
  // A waist without a unit is in the same unit system as the weights.
  const isMetric = getUnitFactor(row.weight?.unit || weightUnit, 'weight') === 1;
  const weightKg = convertAmount(row.weight, 'weight', weightUnit);
  const waistCm = convertAmount(row.waist, 'length', isMetric ? 'cm' : 'in');
  if (weightKg === 0 && waistCm === 0) {
    return { reason: SKIP_REASONS.noValue };
  }
  if (date > currentDate) {
    return { reason: SKIP_REASONS.futureDate };
  }
  const weight = parseMeasuredValue('weightKg', weightKg, QUANTITIES.bodyWeightKg);
  const waist = parseMeasuredValue('waistCm', waistCm, QUANTITIES.waistCm);
  const hasValue = weight.value !== null || waist.value !== null;
  const waistReason = waist.isValid ? undefined : SKIP_REASONS.invalidWaist;
  return {
    record: hasValue ? { weightKg: weight.value, waistCm: waist.value } : undefined,
    reason: weight.isValid ? waistReason : SKIP_REASONS.invalidWeight,
  };
}

/**
 * Returns `{ measurements, skippedRows }`: each day's earliest weight with its earliest waist.
 * `items` are `{ row, date, timeSeconds, record }`; a reading without a time counts as midnight.
 */
export function collectMeasurements(items) {
  const measurements = [];
  const skippedRows = [];
  for (const dayItems of Object.values(groupBy(items, 'date'))) {
    const sortedItems = sortBy(dayItems, ({ timeSeconds }) => timeSeconds ?? 0);
    const weightItem = sortedItems.find(({ record }) => record.weightKg !== null);
    const waistItem = sortedItems.find(({ record }) => record.waistCm !== null);
    const usedItems = weightItem
      ? dayItems.filter((item) => item === weightItem || item === waistItem)
      : [];
    if (weightItem) {
      measurements.push({
        date: weightItem.date,
        weightKg: weightItem.record.weightKg,
        waistCm: waistItem?.record.waistCm ?? null,
        rowNumbers: usedItems.map(({ row }) => row.rowNumber),
      });
    }
    const reason = weightItem ? SKIP_REASONS.laterReading : SKIP_REASONS.waistOnly;
    dayItems
      .filter((item) => !usedItems.includes(item))
      .forEach(({ row }) => skippedRows.push({ rowNumber: row.rowNumber, reason }));
  }
  return { measurements, skippedRows };
}
