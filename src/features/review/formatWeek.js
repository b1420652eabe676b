import { getWeekEnd } from '@/domain/dates';
import { formatDateRange } from '@/shared/format/dates';

/** "4 – 10 Jan" */
export function formatWeek(weekStart, currentDate) {
  return formatDateRange(weekStart, getWeekEnd(weekStart), currentDate);
}
