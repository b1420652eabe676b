import round from 'lodash/round';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { calculateAge } from './dates';
import { QUANTITIES } from './quantities';
import { roundWeightKg } from './units';

export const MIN_TARGET_KCAL = QUANTITIES.customKcal.min;
export const UNDERWEIGHT_BMI = 18.5;
export const PROTEIN_REFERENCE_BMI = 30;
export const RECALCULATION_THRESHOLD_KG = 2;
export const PROTEIN_G_PER_KG = { lose: 2.2, recomp: 2.2, maintain: 1.8, gain: 1.8 };

const ACTIVITY_FACTORS = { 1: 1.2, 2: 1.375, 3: 1.55, 4: 1.725, 5: 1.9 };
const GOAL_MULTIPLIERS = { lose: 0.8, recomp: 0.9, maintain: 1, gain: 1.1 };
const BMR_SEX_OFFSETS_KCAL = { male: 5, female: -161 };

// Removes floating-point error first, so that an exact half always rounds up.
function roundToNearestTen(kcal) {
  return round(round(kcal, 6), -1);
}

function calculateWeightAtBmi(bmi, heightCm) {
  return roundWeightKg(bmi * (heightCm / 100) ** 2);
}

export function isUnderweight(weightKg, heightCm) {
  return roundWeightKg(weightKg) < calculateWeightAtBmi(UNDERWEIGHT_BMI, heightCm);
}

/** Mifflin-St Jeor resting energy expenditure. */
function calculateBmrKcal({ sex, birthDate, heightCm }, weightKg, currentDate) {
  const age = calculateAge(birthDate, currentDate);
  return 10 * weightKg + 6.25 * heightCm - 5 * age + BMR_SEX_OFFSETS_KCAL[sex];
}

function calculateProteinG(weightKg, goal) {
  return Math.round(round(weightKg * PROTEIN_G_PER_KG[goal], 6));
}

/**
 * Returns the daily targets for `profile` at `weightKg`, with every intermediate figure.
 * `profile.measuredMaintenanceKcal` replaces the formula's maintenance, and `profile.customKcal`
 * and `profile.customProteinG` replace the calculated targets.
 */
export function calculatePlan({ profile, weightKg, currentDate }) {
  const bmrKcal = calculateBmrKcal(profile, weightKg, currentDate);
  const activityFactor = ACTIVITY_FACTORS[profile.activity];
  const formulaMaintenanceKcal = bmrKcal * activityFactor;
  const maintenanceKcal = profile.measuredMaintenanceKcal ?? formulaMaintenanceKcal;

  const isBelowHealthyWeight = isUnderweight(weightKg, profile.heightCm);
  const isDeficitSuspended = isBelowHealthyWeight && GOAL_MULTIPLIERS[profile.goal] < 1;
  const goalMultiplier = isDeficitSuspended ? 1 : GOAL_MULTIPLIERS[profile.goal];
  const goalKcal = roundToNearestTen(maintenanceKcal * goalMultiplier);
  const minimumKcal = isBelowHealthyWeight
    ? Math.max(MIN_TARGET_KCAL, roundToNearestTen(maintenanceKcal))
    : MIN_TARGET_KCAL;
  const calculatedKcal = Math.max(goalKcal, minimumKcal);
  const calculatedProteinG = calculateProteinG(weightKg, profile.goal);

  return {
    bmrKcal,
    activityFactor,
    formulaMaintenanceKcal,
    maintenanceKcal,
    goalMultiplier,
    isDeficitSuspended,
    isRaisedToMinimum: goalKcal < MIN_TARGET_KCAL,
    minimumKcal,
    proteinGPerKg: PROTEIN_G_PER_KG[profile.goal],
    calculatedKcal,
    calculatedProteinG,
    targetKcal: Math.max(profile.customKcal ?? calculatedKcal, minimumKcal),
    targetProteinG: profile.customProteinG ?? calculatedProteinG,
  };
}

/** Returns the protein for the weight at PROTEIN_REFERENCE_BMI, or null below that BMI. */
export function calculateReferenceProteinG({ profile, weightKg }) {
  const referenceWeightKg = calculateWeightAtBmi(PROTEIN_REFERENCE_BMI, profile.heightCm);
  return roundWeightKg(weightKg) >= referenceWeightKg
    ? calculateProteinG(referenceWeightKg, profile.goal)
    : null;
}

/** Returns why `weightKg` requires new targets, or null when it does not. */
export function getRecalculationReason({ weightKg, referenceWeightKg, heightCm }) {
  const isNowUnderweight = isUnderweight(weightKg, heightCm);
  if (isNowUnderweight !== isUnderweight(referenceWeightKg, heightCm)) {
    return isNowUnderweight ? 'enteredUnderweight' : 'leftUnderweight';
  }
  const differenceKg = roundWeightKg(roundWeightKg(weightKg) - roundWeightKg(referenceWeightKg));
  return Math.abs(differenceKg) > RECALCULATION_THRESHOLD_KG ? 'weightChanged' : null;
}

/** Returns the row of `targetHistory` (oldest first) in effect on `date`. */
export function findTargetOnDate(targetHistory, date) {
  const nextIndex = sortedLastIndexBy(targetHistory, { effectiveDate: date }, 'effectiveDate');
  return targetHistory[Math.max(0, nextIndex - 1)];
}
