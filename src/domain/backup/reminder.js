import { countDaysBetween } from '../dates';

const REMINDER_INTERVAL_DAYS = 30;

/** Due more than REMINDER_INTERVAL_DAYS after onboarding, or after it was last postponed. */
export function isBackupReminderDue({ backupReminderDate, disclaimerAcceptedAt }, currentDate) {
  const startDate = backupReminderDate ?? disclaimerAcceptedAt.slice(0, 10);
  return countDaysBetween(startDate, currentDate) > REMINDER_INTERVAL_DAYS;
}
