import mapValues from 'lodash/mapValues';
import { roundWeightKg } from './units';

const EPLEY_REPS_DIVISOR = 30;

function isBodyweightSet({ weightKg, reps }) {
  return weightKg === 0 || reps === 0;
}

/** Returns the Epley estimate of the one-repetition maximum, or null for a bodyweight set. */
export function estimateOneRepMaxKg(set) {
  return isBodyweightSet(set) ? null : set.weightKg * (1 + set.reps / EPLEY_REPS_DIVISOR);
}

// Each metric returns a set's value, or null for a set that it does not apply to.
const METRICS = {
  oneRepMaxKg: estimateOneRepMaxKg,
  heaviestWeightKg: (set) => (isBodyweightSet(set) ? null : set.weightKg),
  bodyweightReps: (set) => (set.weightKg === 0 && set.reps > 0 ? set.reps : null),
};

/** Compares two values of a metric to 0.01, so that floating-point error decides nothing. */
function compareValues(value, otherValue) {
  const difference = value - otherValue;
  // Rounding is slow, and can change the result only for values that are nearly equal.
  const isNearlyEqual = difference !== 0 && Math.abs(difference) < 1;
  return isNearlyEqual ? roundWeightKg(value) - roundWeightKg(otherValue) : difference;
}

/** Returns the set with the highest value of a metric, then the most reps, then the lowest index. */
export function findBestSet(sets, metricName) {
  const measureSet = METRICS[metricName];
  const isBetter = (set, otherSet) =>
    (compareValues(measureSet(set), measureSet(otherSet)) || set.reps - otherSet.reps) > 0;
  return sets
    .filter((set) => measureSet(set) !== null)
    .reduce((bestSet, set) => (!bestSet || isBetter(set, bestSet) ? set : bestSet), null);
}

/** Returns the heaviest set, with ties broken by reps, or null if all are bodyweight sets. */
export function findTopSet(sets) {
  return findBestSet(sets, 'heaviestWeightKg');
}

/** Returns `{ oneRepMaxKg, heaviestWeightKg, bodyweightReps }`: each metric's maximum, or null. */
export function calculateBests(sets) {
  return mapValues(METRICS, (measureSet, metricName) => {
    const bestSet = findBestSet(sets, metricName);
    return bestSet && measureSet(bestSet);
  });
}

/**
 * Returns `{ set, metricNames }` for each of one exercise's `sets` in a workout that is the best of
 * a metric and exceeds every one of `earlierSets`. A metric with no earlier value has no best.
 */
export function findPersonalBests(sets, earlierSets) {
  const earlierBests = calculateBests(earlierSets);
  const bests = calculateBests(sets);
  const exceededMetrics = Object.keys(METRICS)
    .filter((metricName) => bests[metricName] !== null && earlierBests[metricName] !== null)
    .filter((metricName) => compareValues(bests[metricName], earlierBests[metricName]) > 0)
    .map((metricName) => ({ metricName, bestSet: findBestSet(sets, metricName) }));

  return sets
    .map((set) => ({
      set,
      metricNames: exceededMetrics
        .filter(({ bestSet }) => bestSet === set)
        .map(({ metricName }) => metricName),
    }))
    .filter(({ metricNames }) => metricNames.length > 0);
}

export function calculateVolumeKg(sets) {
  return sets.reduce((volumeKg, set) => volumeKg + set.weightKg * set.reps, 0);
}
