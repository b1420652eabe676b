import { addDays, DAYS_PER_WEEK } from './dates';
import { allocateEvents, calculateDayTargets, calculateShareKcal } from './flexAdjustments';
import { hasSameSchedule, listReductionDates } from './flexEvent';
import { calculateMaxExtraKcal, excludeEvent, listFixes, listViolations } from './flexLimits';

/** Returns the reduction days, the event day and, if that is under a week, the day before them. */
function listPreviewDays(draft, budget) {
  const startDate = addDays(draft.date, -Math.min(draft.spreadDays + 1, DAYS_PER_WEEK - 1));
  return calculateDayTargets(budget, startDate, draft.date);
}

function previewStoredEvent({ reductions, availableKcal, ...event }, budget) {
  const days = listPreviewDays(event, budget);
  return { days, reductions, availableKcal, violations: [], fixes: [] };
}

// Shows the shares as requested, without clamping, so that a day over its limit is visible.
function previewDraft(draft, budget, currentDate) {
  const reductions = listReductionDates(draft).map((date, dayIndex) => ({
    date,
    kcal: calculateShareKcal({ event: draft, dayIndex }),
  }));
  const days = listPreviewDays(draft, budget).map((day) => {
    const reductionKcal = reductions.find(({ date }) => date === day.date)?.kcal ?? 0;
    const extraKcal = day.date === draft.date ? draft.extraKcal : 0;
    return { ...day, targetKcal: Math.max(0, day.targetKcal + extraKcal - reductionKcal) };
  });

  // Before an amount is typed, the smallest one shows whether these days have any room.
  const checkedDraft = { ...draft, extraKcal: Math.max(1, draft.extraKcal) };
  const violations = listViolations(checkedDraft, budget, currentDate);
  const fixes = violations.length > 0 ? listFixes(checkedDraft, budget, currentDate) : [];
  return { days, reductions, availableKcal: draft.extraKcal, violations, fixes };
}

/**
 * Returns what saving `draft` would do: `{ days, reductions, availableKcal, maxExtraKcal,
 * violations, fixes }`. `draft.extraKcal` is 0 until an amount is typed. `eventId` is the stored
 * event that it replaces, which is not checked again while its schedule is unchanged.
 */
export function createFlexPreview({ draft, eventId, budget, currentDate }) {
  const storedEvent = allocateEvents(budget).find((event) => event.id === eventId);
  const remainingBudget = excludeEvent(budget, eventId);
  const preview =
    storedEvent && hasSameSchedule(storedEvent, draft)
      ? previewStoredEvent(storedEvent, budget)
      : previewDraft(draft, remainingBudget, currentDate);
  return { ...preview, maxExtraKcal: calculateMaxExtraKcal(draft, remainingBudget) };
}
