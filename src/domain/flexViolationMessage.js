import { countDaysBetween, toDateTime } from './dates';
import { MAX_REDUCTION_PERCENT } from './flexAdjustments';
import { formatCompactNumber, formatCount, formatNumber } from './numbers';
import { MIN_TARGET_KCAL } from './targets';

function formatDay(date) {
  return toDateTime(date).toFormat('ccc d MMM');
}

function describeLeadTime(draft, currentDate) {
  const dayCount = countDaysBetween(currentDate, draft.date);
  if (dayCount < 1) {
    return 'Choose a date from tomorrow on, so that there is a day to spread it over.';
  }
  const days = formatCount(dayCount, 'day');
  return `${formatDay(draft.date)} is ${days} away, so it can be spread over ${days} at most.`;
}

function describeDayLimit({ date, rule, baseKcal }) {
  const minimum = `${formatNumber(MIN_TARGET_KCAL)} kcal`;
  if (rule === 'percentLimit') {
    const limit = formatCompactNumber((baseKcal * MAX_REDUCTION_PERCENT) / 100);
    return `${formatDay(date)} can give up ${limit} kcal at most, ${MAX_REDUCTION_PERCENT}% of its target.`;
  }
  return baseKcal === MIN_TARGET_KCAL
    ? `${formatDay(date)} has no room. Its target is already ${minimum}, and no day goes below that.`
    : `${formatDay(date)} can give up ${formatNumber(baseKcal - MIN_TARGET_KCAL)} kcal at most, because no day goes below ${minimum}.`;
}

/** Tells the user which day and limit an item of listViolations concerns. */
export function describeViolation(violation, draft, currentDate) {
  if (violation.rule === 'pastDay') {
    return describeLeadTime(draft, currentDate);
  }
  const { otherEventNames } = violation;
  const overlap =
    otherEventNames.length > 0 ? ` It is already saving for ${otherEventNames.join(' and ')}.` : '';
  return `${describeDayLimit(violation)}${overlap}`;
}
