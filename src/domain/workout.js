import { z } from 'zod/v3';
import { formatNumber } from './numbers';
import { QUANTITIES } from './quantities';
import { createNameSchema, createValueSchema, dateSchema } from './schemas';

export const WORKOUT_STATUSES = ['draft', 'completed'];
export const DEFAULT_WORKOUT_NAME = 'Workout';
export const MAX_NOTES_LENGTH = 10_000;

export const exerciseNameSchema = createNameSchema();

/** A workout's own fields. A blank name becomes DEFAULT_WORKOUT_NAME; blank notes become null. */
export const workoutSchema = z.object({
  name: createNameSchema({ blankValue: DEFAULT_WORKOUT_NAME }),
  date: dateSchema,
  notes: z
    .string()
    .max(MAX_NOTES_LENGTH, `Use ${formatNumber(MAX_NOTES_LENGTH)} characters or fewer.`)
    .nullish()
    .transform((text) => (text?.trim() ? text : null)),
});

/** The values of a set in a completed workout. Only a draft's sets may hold null instead. */
export const workoutSetSchema = z.object({
  reps: createValueSchema(QUANTITIES.reps),
  weightKg: createValueSchema(QUANTITIES.setWeightKg),
});
