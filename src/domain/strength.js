const EPLEY_REPS_DIVISOR = 30;

export function isBodyweightSet({ weightKg, reps }) {
  return weightKg === 0 || reps === 0;
}

/** Returns the Epley estimate of the one-repetition maximum, or null for a bodyweight set. */
export function estimateOneRepMaxKg(set) {
  return isBodyweightSet(set) ? null : set.weightKg * (1 + set.reps / EPLEY_REPS_DIVISOR);
}
