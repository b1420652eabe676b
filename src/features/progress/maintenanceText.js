import round from 'lodash/round';
import { MAX_MAINTENANCE_STEP_KCAL } from '@/domain/maintenanceOffer';
import { formatCount, formatNumber } from '@/domain/numbers';
import { formatWeekdayDate } from '@/shared/format/dates';

/** Maintenance is shown to the nearest 10 kcal, which is finer than its margin. */
export function formatMaintenance(kcal) {
  return formatNumber(round(kcal, -1));
}

export function describeBasis({ counts, formulaMaintenanceKcal }) {
  const dayText = formatCount(counts.dayCount, 'logged day');
  const weightText = formatCount(counts.weightCount, 'weigh-in');
  return `From ${dayText} and ${weightText}. The formula says ${formatMaintenance(formulaMaintenanceKcal)}.`;
}

/** Says what a change of maintenance that results in `targetKcal` does to the `profile`'s target. */
export function describeTargetEffect(targetKcal, profile) {
  const targetText = `${formatNumber(targetKcal)} kcal`;
  if (targetKcal !== profile.targetKcal) {
    return `Your target becomes ${targetText} from today.`;
  }
  return targetKcal === profile.customKcal
    ? `Your own target of ${targetText} still applies.`
    : `Your target stays at ${targetText}.`;
}

/** Says what the user can do with the estimate of a getMaintenance result. */
export function describeNextStep({ estimate, offer, nextAcceptanceDate }, profile, currentDate) {
  if (nextAcceptanceDate) {
    const dateText = formatWeekdayDate(nextAcceptanceDate, currentDate);
    return `Maintenance changes once a week at most. You can update it on ${dateText}.`;
  }
  if (!offer) {
    return 'There is nothing to change in your plan.';
  }
  const effect =
    offer.targetKcal === profile.targetKcal
      ? describeTargetEffect(offer.targetKcal, profile)
      : `Using it makes your target ${formatNumber(offer.targetKcal)} kcal.`;
  return offer.maintenanceKcal === round(estimate.maintenanceKcal, -1)
    ? effect
    : `Your plan moves by up to ${MAX_MAINTENANCE_STEP_KCAL} a week, so this step is to ${formatMaintenance(offer.maintenanceKcal)}. ${effect}`;
}
