import { formatCount, formatNumber } from '@/domain/numbers';
import { formatQuantityInput, QUANTITIES } from '@/domain/quantities';
import { convertFromMetric, getUnitSymbol } from '@/domain/units';
import { joinParts, NO_BREAK_SPACE, preventLineBreaks } from '@/shared/format/text';

export const PHASE_LABELS = {
  logged: 'Logged',
  planned: 'Planned',
  inProgress: 'In progress',
  unfinished: 'Draft',
};

/** joinParts for short `parts`, none of which may break inside. */
export function joinUnbrokenParts(parts) {
  return joinParts(parts.filter(Boolean).map(preventLineBreaks));
}

export function formatSetWeight(weightKg, units) {
  return formatQuantityInput(weightKg, QUANTITIES.setWeightKg, units);
}

/** "97.5 × 5", or "9 reps" without weight. */
export function formatSet({ weightKg, reps }, units) {
  return weightKg === 0
    ? formatCount(reps, 'rep')
    : `${formatSetWeight(weightKg, units)} ×${NO_BREAK_SPACE}${reps}`;
}

/** "100 × 5 · 97.5 × 5" */
export function formatSets(sets, units) {
  return joinUnbrokenParts(sets.map((set) => formatSet(set, units)));
}

/** "116.7", in the user's unit and without its symbol. */
export function formatWeightFigure(weightKg, units, decimalCount = 1) {
  return formatNumber(convertFromMetric(weightKg, 'weight', units), decimalCount);
}

/** "17 sets", or "3 of 17 sets" for a draft that is partly done. */
export function formatSetProgress({ setCount, completedSetCount }) {
  const setCountText = formatCount(setCount, 'set');
  const isPartlyDone = completedSetCount > 0 && completedSetCount < setCount;
  return isPartlyDone ? `${completedSetCount} of ${setCountText}` : setCountText;
}

/** "5 exercises · 17 sets · 6,840 kg", for a workout summary. A draft has no volume yet. */
export function describeWorkout(summary, { units, isNarrow }) {
  const { status, exerciseCount, volumeKg } = summary;
  if (exerciseCount === 0) {
    return 'No exercises yet';
  }
  const volumeText = `${formatWeightFigure(volumeKg, units, 0)} ${getUnitSymbol('weight', units)}`;
  return joinUnbrokenParts([
    !isNarrow && formatCount(exerciseCount, 'exercise'),
    formatSetProgress(summary),
    status === 'completed' && volumeKg > 0 && volumeText,
  ]);
}
