import { formatNumber } from '@/domain/numbers';
import { RECALCULATION_THRESHOLD_KG, UNDERWEIGHT_BMI } from '@/domain/targets';
import { formatMeasure } from './measures';

/** "2,210 kcal and 176 g protein" */
export function formatTargets({ targetKcal, targetProteinG }) {
  return `${formatNumber(targetKcal)} kcal and ${formatNumber(targetProteinG)} g protein`;
}

/** Tells the user the result of recomputeTargetsIfNeeded: the new targets and why. */
export function describeTargetChange(targetChange, units) {
  const threshold = formatMeasure(RECALCULATION_THRESHOLD_KG, 'weight', units);
  const cause = {
    weightChanged: `Your weight has moved more than ${threshold}`,
    enteredUnderweight: `Your BMI is now under ${UNDERWEIGHT_BMI}, where Leeway plans no deficit`,
    leftUnderweight: `Your BMI is ${UNDERWEIGHT_BMI} or more again`,
  }[targetChange.reason];
  return `${cause}, so your targets are now ${formatTargets(targetChange)}.`;
}
