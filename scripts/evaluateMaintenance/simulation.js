import meanBy from 'lodash/meanBy';
import { estimateMaintenance, KCAL_PER_KG } from '@/domain/maintenance';
import { calculateMedian } from '@/domain/statistics';
import { createRandom } from '../../dev/sampleData/random';
import { calculateFormulaKcal } from './formula';

const PERSON_COUNT = 1000;
const SEED = 1;
const START_WEIGHT_KG = 80;
const FORMULA_ERROR_KCAL = 330;
const MEAN_INTAKE_KCAL = 2200;
const INTAKE_DEVIATION_KCAL = 300;
const SCALE_NOISE_KG = 0.5;
const NOISE_CORRELATION = 0.5;
const MISSED_LOG_PROBABILITY = 1 / 7;
const PARTIAL_DAY_PROBABILITY = 1 / 10;
const PARTIAL_DAY_FRACTION = 1 / 3;
const MISTYPED_WEIGHT_ERROR_KG = 10;

function simulateRecords(random, trueKcal, dayCount) {
  const innovationKg = SCALE_NOISE_KG * Math.sqrt(1 - NOISE_CORRELATION ** 2);
  let trueWeightKg = START_WEIGHT_KG;
  let noiseKg = random.getNormal(0, SCALE_NOISE_KG);

  return Array.from({ length: dayCount }, () => {
    const intakeKcal = random.getNormal(MEAN_INTAKE_KCAL, INTAKE_DEVIATION_KCAL);
    const record = {
      intakeKcal: random.isDrawn(MISSED_LOG_PROBABILITY) ? null : intakeKcal,
      weightKg: random.isDrawn(MISSED_LOG_PROBABILITY) ? null : trueWeightKg + noiseKg,
    };
    trueWeightKg += (intakeKcal - trueKcal) / KCAL_PER_KG;
    noiseKg = random.getNormal(NOISE_CORRELATION * noiseKg, innovationKg);
    return record;
  });
}

function addLoggingErrors(random, records) {
  const mistypedRecord = random.pickItem(records.filter((record) => record.weightKg !== null));
  const errorKg = random.pickItem([-1, 1]) * MISTYPED_WEIGHT_ERROR_KG;
  return records.map((record) => {
    const isPartial = record.intakeKcal !== null && random.isDrawn(PARTIAL_DAY_PROBABILITY);
    return {
      intakeKcal: isPartial ? record.intakeKcal * PARTIAL_DAY_FRACTION : record.intakeKcal,
      weightKg: record === mistypedRecord ? record.weightKg + errorKg : record.weightKg,
    };
  });
}

/**
 * Scores the estimate for PERSON_COUNT simulated people after `dayCount` days.
 * A null estimate is scored as the formula's value, and as not covering the true value.
 */
export function scoreSimulation({ dayCount, hasLoggingErrors }) {
  const random = createRandom(SEED);
  // A generator of its own, so that both variants simulate the same people.
  const errorRandom = createRandom(SEED + 1);
  const formulaMaintenanceKcal = calculateFormulaKcal(START_WEIGHT_KG);

  const results = Array.from({ length: PERSON_COUNT }, () => {
    const trueKcal = random.getNormal(formulaMaintenanceKcal, FORMULA_ERROR_KCAL);
    const records = simulateRecords(random, trueKcal, dayCount);
    const dailyRecords = hasLoggingErrors ? addLoggingErrors(errorRandom, records) : records;
    const estimate = estimateMaintenance({ dailyRecords, formulaMaintenanceKcal });
    const errorKcal = Math.abs((estimate?.maintenanceKcal ?? formulaMaintenanceKcal) - trueKcal);
    return {
      errorKcal,
      formulaErrorKcal: Math.abs(formulaMaintenanceKcal - trueKcal),
      isCovered: estimate !== null && errorKcal <= estimate.marginOfErrorKcal,
    };
  });

  return {
    medianErrorKcal: calculateMedian(results.map((result) => result.errorKcal)),
    formulaErrorKcal: calculateMedian(results.map((result) => result.formulaErrorKcal)),
    coverage: meanBy(results, (result) => Number(result.isCovered)),
  };
}
