import { z } from 'zod/v3';
import { QUANTITIES } from './quantities';
import { createValueSchema, dateSchema } from './schemas';

/** A measurement's stored values, without the rule that depends on today. */
export const measurementSchema = z.object({
  date: dateSchema,
  weightKg: createValueSchema(QUANTITIES.bodyWeightKg),
  waistCm: createValueSchema(QUANTITIES.waistCm).nullable().default(null),
});

/**
 * A date on or before `currentDate`. `storedDate` stays valid, because a time zone change can put
 * a stored measurement after `currentDate`.
 */
export function createMeasurementDateSchema(currentDate, storedDate) {
  return dateSchema.refine(
    (date) => date <= currentDate || date === storedDate,
    'Choose today or an earlier day.',
  );
}

/** Returns `{ date, value }` for each measurement that has `fieldName` ('weightKg' or 'waistCm'). */
export function listReadings(measurements, fieldName) {
  return measurements
    .filter((measurement) => measurement[fieldName] !== null)
    .map((measurement) => ({ date: measurement.date, value: measurement[fieldName] }));
}
