import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import { addDays, DAYS_PER_WEEK, getWeekStart } from './dates';
import { listReadings } from './measurement';
import { calculateTrendChange } from './trend';

export const MIN_LOGGED_DAY_COUNT = 3;
export const CALORIE_TOLERANCE_PERCENT = 10;
const MIN_PROTEIN_PERCENT = 90;

/** Returns the Monday of the last complete week, which is the newest that can have a review. */
export function getPreviousWeekStart(currentDate) {
  return addDays(getWeekStart(currentDate), -DAYS_PER_WEEK);
}

// Rounded, so that floating-point error never decides a comparison with a threshold.
function calculatePercent(value, target) {
  return round((100 * value) / target, 6);
}

export function isKcalOnTarget(kcal, targetKcal) {
  return round(Math.abs(calculatePercent(kcal, targetKcal) - 100), 6) <= CALORIE_TOLERANCE_PERCENT;
}

export function isProteinOnTarget(proteinG, targetProteinG) {
  return calculatePercent(proteinG, targetProteinG) >= MIN_PROTEIN_PERCENT;
}

/** Returns the mean of the values of `fieldName` that are not null, or null without any. */
function calculateMean(rows, fieldName) {
  const presentRows = rows.filter((row) => row[fieldName] !== null);
  return presentRows.length > 0 ? meanBy(presentRows, fieldName) : null;
}

function summarizeNutrition(days) {
  const loggedDays = days.filter((day) => day.intake).map((day) => ({ ...day, ...day.intake }));
  const countDays = (predicate) => loggedDays.filter(predicate).length;
  return {
    daysLogged: loggedDays.length,
    hasEnoughData: loggedDays.length >= MIN_LOGGED_DAY_COUNT,
    avgKcal: calculateMean(loggedDays, 'kcal'),
    avgTargetKcal: calculateMean(loggedDays, 'targetKcal'),
    kcalAdherentDayCount: countDays((day) => isKcalOnTarget(day.kcal, day.targetKcal)),
    avgProteinG: calculateMean(loggedDays, 'proteinG'),
    avgTargetProteinG: calculateMean(loggedDays, 'targetProteinG'),
    proteinAdherentDayCount: countDays((day) =>
      isProteinOnTarget(day.proteinG, day.targetProteinG),
    ),
  };
}

function summarizeMeasurements(measurements, previousMeasurements, weekEnd) {
  const weightReadings = listReadings([...previousMeasurements, ...measurements], 'weightKg');
  const avgWaistCm = calculateMean(measurements, 'waistCm');
  const previousAvgWaistCm = calculateMean(previousMeasurements, 'waistCm');
  const hasBothWaists = avgWaistCm !== null && previousAvgWaistCm !== null;
  return {
    avgWeightKg: calculateMean(measurements, 'weightKg'),
    avgWaistCm,
    weightTrendChangeKg: calculateTrendChange(weightReadings, weekEnd),
    // Adding 0 turns −0 into 0.
    waistChangeCm: hasBothWaists ? round(avgWaistCm - previousAvgWaistCm, 2) + 0 : null,
  };
}

/**
 * Returns the figures of one week. `days` are Monday to Sunday with their targets and intake,
 * `workouts` are its completed ones as `{ setCount }`, and `previousMeasurements` are those of the
 * week before.
 */
export function summarizeWeek({ days, workouts, measurements, previousMeasurements }) {
  const sunday = days.at(-1);
  const flexExtras = days.flatMap((day) => day.flexAdjustments.filter(({ kcal }) => kcal > 0));
  return {
    weekStart: days[0].date,
    goal: sunday.goal,
    ...summarizeNutrition(days),
    ...summarizeMeasurements(measurements, previousMeasurements, sunday.date),
    workouts: workouts.length,
    setCount: sumBy(workouts, 'setCount'),
    flexExtras,
    flexKcalUsed: sumBy(flexExtras, 'kcal'),
  };
}
