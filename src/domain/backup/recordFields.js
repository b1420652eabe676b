// The zod schema of every field in a backup file. No rule here depends on today.
import { z } from 'zod/v3';
import { DAYS_PER_WEEK, getWeekStart, isCalendarDate } from '../dates';
import { FLEX_EVENT_STATUSES, flexEventSchema } from '../flexEvent';
import { foodSchema, portionSchema } from '../food';
import { measurementSchema } from '../measurement';
import { profileDetailsSchema, unitsSchema } from '../profile';
import { QUANTITIES } from '../quantities';
import { createValueSchema, dateSchema } from '../schemas';
import { MIN_TARGET_KCAL } from '../targets';
import { exerciseNameSchema, WORKOUT_STATUSES, workoutSchema, workoutSetSchema } from '../workout';

export const SET_VALUE_NAMES = Object.keys(workoutSetSchema.shape);
export const TIMESTAMP_REQUIREMENT = 'a real date and time, written like 2027-01-31T08:00:00Z';

const TIMESTAMP_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const NORMALIZED_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT.{8}\.\d{3}Z$/;
// SQLite does not return a NUL or an unpaired surrogate as it was written.
const STORABLE_TEXT_PATTERN = /^[^\0\ud800-\udfff]*$/u;

/** Returns `text` in UTC with milliseconds, so that timestamps sort as text, or null if invalid. */
function normalizeTimestamp(text) {
  if (!TIMESTAMP_PATTERN.test(text)) {
    return null;
  }
  const date = new Date(text);
  // Normalized text skips the slow toJSON. The days differ when Date turns 30 February into March.
  if (NORMALIZED_TIMESTAMP_PATTERN.test(text) && date.getUTCDate() === Number(text.slice(8, 10))) {
    return text;
  }
  return isCalendarDate(text.slice(0, 10)) ? date.toJSON() : null;
}

export const timestampSchema = z.string().transform((text, context) => {
  const timestamp = normalizeTimestamp(text);
  if (timestamp === null) {
    context.addIssue({ code: 'custom', params: { requirement: TIMESTAMP_REQUIREMENT } });
  }
  return timestamp;
});

const idSchema = z.string().min(1).regex(STORABLE_TEXT_PATTERN);
const integerSchema = z.number().int().safe();
const countSchema = z.number().int().min(0).safe();
const positiveIntegerSchema = z.number().int().min(1).safe();

/** A missing field is null. */
function allowNull(schema) {
  return schema.nullable().default(null);
}

const targetFields = {
  targetKcal: z.number().int().min(MIN_TARGET_KCAL).safe(),
  targetProteinG: positiveIntegerSchema,
};

// A form treats a blank macro as 0, but in a file a missing macro is an error.
const foodFields = {
  ...foodSchema.shape,
  servingLabel: foodSchema.shape.servingLabel.removeDefault(),
  proteinG: foodSchema.shape.proteinG.removeDefault(),
  carbsG: foodSchema.shape.carbsG.removeDefault(),
  fatG: foodSchema.shape.fatG.removeDefault(),
};

export const RECORD_FIELDS = {
  profile: {
    id: idSchema,
    ...profileDetailsSchema.shape,
    units: unitsSchema,
    disclaimerAcceptedAt: timestampSchema,
    ...targetFields,
    customKcal: allowNull(createValueSchema(QUANTITIES.customKcal)),
    customProteinG: allowNull(createValueSchema(QUANTITIES.customProteinG)),
    measuredMaintenanceKcal: allowNull(positiveIntegerSchema),
    maintenanceAcceptedDate: allowNull(dateSchema),
    backupReminderDate: allowNull(dateSchema),
    updatedAt: timestampSchema,
  },
  targetHistory: {
    effectiveDate: dateSchema,
    ...targetFields,
    goal: profileDetailsSchema.shape.goal,
    referenceWeightKg: measurementSchema.shape.weightKg,
  },
  foods: {
    id: idSchema,
    ...foodFields,
    saved: z.boolean(),
    lastUsedAt: allowNull(timestampSchema),
    deletedAt: allowNull(timestampSchema),
  },
  foodEntries: {
    id: idSchema,
    ...portionSchema.shape,
    position: integerSchema.optional(),
    foodId: idSchema,
    ...foodFields,
    servingLabel: foodFields.servingLabel.optional(),
    createdAt: timestampSchema,
  },
  exercises: { id: idSchema, name: exerciseNameSchema, createdAt: timestampSchema },
  workouts: {
    id: idSchema,
    ...workoutSchema.shape,
    status: z.enum(WORKOUT_STATUSES),
    createdAt: timestampSchema.optional(),
  },
  workoutSets: {
    id: idSchema,
    workoutId: idSchema,
    exerciseId: idSchema,
    order: integerSchema,
    ...workoutSetSchema.shape,
    completed: z.boolean().default(true),
    blankFields: z.array(z.enum(SET_VALUE_NAMES)).optional(),
  },
  measurements: { id: idSchema, ...measurementSchema.shape },
  flexEvents: {
    id: idSchema,
    ...flexEventSchema.shape,
    status: z.enum(FLEX_EVENT_STATUSES),
  },
  weeklyReviews: {
    id: idSchema,
    weekStart: dateSchema.refine((date) => !isCalendarDate(date) || getWeekStart(date) === date, {
      params: { requirement: 'a Monday' },
    }),
    avgKcal: z.number().min(0).finite().nullable(),
    avgProteinG: z.number().min(0).finite().nullable(),
    daysLogged: z.number().int().min(0).max(DAYS_PER_WEEK),
    workouts: countSchema,
    weightTrendChangeKg: allowNull(z.number().finite()),
    waistChangeCm: allowNull(z.number().finite()),
    flexKcalUsed: countSchema,
    guidance: z.array(z.string()),
    createdAt: timestampSchema,
    viewedAt: allowNull(timestampSchema),
  },
};
