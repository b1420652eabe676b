// Steps that other services run inside their own transaction.
import { calculatePlan, getRecalculationReason } from '@/domain/targets';
import { findLatestMeasurement } from '@/storage/repositories/measurements';
import { findProfile, updateProfile } from '@/storage/repositories/profile';
import { findLatestTarget, replaceTargetsFromDate } from '@/storage/repositories/targetHistory';

/** Returns the latest weight, or the last one used for targets when no measurement is left. */
export async function readCurrentWeightKg(connection) {
  const measurement = await findLatestMeasurement(connection);
  return measurement?.weightKg ?? (await findLatestTarget(connection)).referenceWeightKg;
}

/**
 * Calculates the targets of `profile` at `weightKg`, and adds them to targetHistory from
 * `currentDate`. Returns `{ targetKcal, targetProteinG }`, which the caller stores in the profile.
 */
export async function recordTargets(transaction, { profile, weightKg, currentDate }) {
  const { targetKcal, targetProteinG } = calculatePlan({ profile, weightKg, currentDate });
  await replaceTargetsFromDate(transaction, {
    effectiveDate: currentDate,
    targetKcal,
    targetProteinG,
    goal: profile.goal,
    referenceWeightKg: weightKg,
  });
  return { targetKcal, targetProteinG };
}

/**
 * Stores `profileChanges` and the targets that result from them, effective from today.
 * Returns `{ targetKcal, targetProteinG }` when either differs from before, otherwise null.
 */
export async function applyTargets(transaction, clock, profileChanges = {}) {
  const profile = await findProfile(transaction);
  const targets = await recordTargets(transaction, {
    profile: { ...profile, ...profileChanges },
    weightKg: await readCurrentWeightKg(transaction),
    currentDate: clock.getCurrentDate(),
  });
  await updateProfile(transaction, profile.id, {
    ...profileChanges,
    ...targets,
    updatedAt: clock.getCurrentTimestamp(),
  });

  const isUnchanged =
    targets.targetKcal === profile.targetKcal && targets.targetProteinG === profile.targetProteinG;
  return isUnchanged ? null : targets;
}

/**
 * Applies the 2 kg and BMI rules. Call it after every change to measurements.
 * Returns `{ reason, targetKcal, targetProteinG }` when the targets changed, otherwise null.
 */
export async function recomputeTargetsIfNeeded(transaction, clock) {
  const { heightCm } = await findProfile(transaction);
  const { referenceWeightKg } = await findLatestTarget(transaction);
  const weightKg = await readCurrentWeightKg(transaction);
  const reason = getRecalculationReason({ weightKg, referenceWeightKg, heightCm });
  const targets = reason && (await applyTargets(transaction, clock));
  return targets && { reason, ...targets };
}
