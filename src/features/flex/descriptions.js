// `event` is an item of allocateEvents.
import { formatCount, formatNumber } from '@/domain/numbers';

/** "250 kcal less on 4 days", "166–167 kcal less on 6 days" */
export function describeReductions(reductions) {
  const amountsKcal = reductions.map((reduction) => reduction.kcal);
  const bounds = new Set([Math.min(...amountsKcal), Math.max(...amountsKcal)]);
  const range = [...bounds].map((kcal) => formatNumber(kcal)).join('–');
  return `${range} kcal less on ${formatCount(reductions.length, 'day')}`;
}

/** Explains why `event` has less than its planned extra, or returns null when it has all of it. */
export function describeShortfall({ name, extraKcal, availableKcal }) {
  return availableKcal < extraKcal
    ? `Your target dropped, so ${name} now has ${formatNumber(availableKcal)} extra kcal instead of ${formatNumber(extraKcal)}.`
    : null;
}

/** The label of the button that applies an item of listFixes. */
export function describeFix({ extraKcal, spreadDays }) {
  if (extraKcal === undefined) {
    return `Spread over ${formatCount(spreadDays, 'day')}`;
  }
  const spread = spreadDays === undefined ? '' : ` over ${formatCount(spreadDays, 'day')}`;
  return `Use ${formatNumber(extraKcal)} kcal${spread}`;
}
