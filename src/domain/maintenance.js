// Estimates maintenance calories from energy balance. docs/maintenance.md explains the method.
import sumBy from 'lodash/sumBy';
import {
  createMaintenanceSample,
  isSampleSufficient,
  MAINTENANCE_WINDOW_DAYS,
} from './maintenanceSample';
import { fitCommonSlope } from './regression';
import { calculateVariance } from './statistics';

export const KCAL_PER_KG = 7700;

const FORMULA_RELATIVE_ERROR = 0.12;
const TYPICAL_SCALE_NOISE_KG = 0.5;
// The typical noise counts as this many weights, so that a few close weights do not look exact.
const TYPICAL_NOISE_WEIGHT = 4;
const DAILY_NOISE_CORRELATION = 0.5;
const Z_SCORE_90_PERCENT = 1.645;

/** The tricube kernel of local regression. It reaches 0 as a day leaves the window. */
function calculateRecencyWeight(ageDays) {
  return (1 - (ageDays / MAINTENANCE_WINDOW_DAYS) ** 3) ** 3;
}

/** Fits energy spent (intake so far − energy stored) against the day. Its slope is maintenance. */
function fitExpenditure({ days, segments }) {
  const cumulativeKcal = [0];
  days.forEach(({ intakeKcal }) => cumulativeKcal.push(cumulativeKcal.at(-1) + intakeKcal));
  const createPoint = ({ dayIndex, value: weightKg }) => ({
    x: dayIndex,
    y: cumulativeKcal[dayIndex] - KCAL_PER_KG * weightKg,
    weight: calculateRecencyWeight(days.length - 1 - dayIndex),
  });
  return fitCommonSlope(segments.map((segment) => segment.map(createPoint)));
}

/** Returns the sum over all pairs i, j of coefficient(i) × coefficient(j) × their correlation. */
function sumCorrelatedCoefficients(points) {
  let total = 0;
  // The earlier coefficients, each multiplied by its correlation with the current point.
  let earlierSum = 0;
  points.forEach(({ x, coefficient }, index) => {
    earlierSum *= DAILY_NOISE_CORRELATION ** (x - (points[index - 1]?.x ?? x));
    total += coefficient ** 2 + 2 * coefficient * earlierSum;
    earlierSum += coefficient;
  });
  return total;
}

/** Returns the slope's variance from scale noise, which is correlated between nearby days. */
function calculateScaleVariance(points) {
  const noiseVariance =
    (sumBy(points, ({ residual, weight }) => weight * residual ** 2) +
      TYPICAL_NOISE_WEIGHT * (KCAL_PER_KG * TYPICAL_SCALE_NOISE_KG) ** 2) /
    (sumBy(points, 'weight') + TYPICAL_NOISE_WEIGHT);
  return noiseVariance * sumCorrelatedCoefficients(points);
}

/** Returns the slope's variance from imputed days, each of which shifts every later point. */
function calculateImputationVariance(points, days) {
  const intakes = days.filter((day) => !day.isImputed).map((day) => day.intakeKcal);
  const influences = days.map(({ isImputed }, dayIndex) =>
    isImputed ? sumBy(points, ({ x, coefficient }) => (x > dayIndex ? coefficient : 0)) : 0,
  );
  return calculateVariance(intakes) * sumBy(influences, (influence) => influence ** 2);
}

/** estimateMaintenance for the result of createMaintenanceSample. */
export function estimateFromSample(sample, formulaMaintenanceKcal) {
  if (!isSampleSufficient(sample)) {
    return null;
  }
  const { slope, points } = fitExpenditure(sample);
  const slopeVariance =
    calculateScaleVariance(points) + calculateImputationVariance(points, sample.days);
  const formulaVariance = (FORMULA_RELATIVE_ERROR * formulaMaintenanceKcal) ** 2;
  const slopeWeight = formulaVariance / (formulaVariance + slopeVariance);
  return {
    maintenanceKcal: Math.round(slopeWeight * slope + (1 - slopeWeight) * formulaMaintenanceKcal),
    marginOfErrorKcal: Math.round(Z_SCORE_90_PERCENT * Math.sqrt(slopeWeight * slopeVariance)),
  };
}

/**
 * Returns `{ maintenanceKcal, marginOfErrorKcal }`, a 90% interval, or null with too little data.
 * `dailyRecords` are consecutive days, oldest first, as `{ intakeKcal, weightKg }` with null where
 * nothing was logged.
 */
export function estimateMaintenance({ dailyRecords, formulaMaintenanceKcal }) {
  return estimateFromSample(createMaintenanceSample(dailyRecords), formulaMaintenanceKcal);
}
