import { z } from 'zod/v3';
import { addDays, addYears, calculateAge } from './dates';
import { QUANTITIES } from './quantities';
import { createValueSchema, dateSchema } from './schemas';
import { UNIT_SYSTEMS } from './units';

export const SEXES = ['male', 'female'];
export const GOALS = ['lose', 'recomp', 'maintain', 'gain'];
export const ADULT_AGE = 18;

const MIN_AGE = 16;
const MAX_AGE = 90;

export const unitsSchema = z.enum(UNIT_SYSTEMS, { message: 'Choose your units.' });

/** The profile fields that the target formula reads, without the rules that depend on today. */
export const profileDetailsSchema = z.object({
  sex: z.enum(SEXES, { message: 'Choose one to continue.' }),
  birthDate: dateSchema,
  heightCm: createValueSchema(QUANTITIES.heightCm),
  activity: z.number({ message: 'Choose the closest activity level.' }).int().min(1).max(5),
  goal: z.enum(GOALS, { message: 'Choose a goal.' }),
});

/** Returns the range of birth dates that give an allowed age on `currentDate`. */
export function getBirthDateRange(currentDate) {
  return {
    minimumDate: addDays(addYears(currentDate, -(MAX_AGE + 1)), 1),
    maximumDate: addYears(currentDate, -MIN_AGE),
  };
}

/** A birth date with an allowed age on `currentDate`. `storedBirthDate` stays valid at any age. */
export function createBirthDateSchema(currentDate, storedBirthDate) {
  return z
    .string({ message: 'Choose your date of birth.' })
    .pipe(dateSchema)
    .refine((birthDate) => {
      const age = calculateAge(birthDate, currentDate);
      return birthDate === storedBirthDate || (age >= MIN_AGE && age <= MAX_AGE);
    }, `Leeway is for ages ${MIN_AGE} to ${MAX_AGE}.`);
}

/** Returns the changes that save `details` on `profile`. A new goal resets the user's own targets. */
export function createProfileChanges(profile, details) {
  return details.goal === profile.goal
    ? details
    : { ...details, customKcal: null, customProteinG: null };
}
