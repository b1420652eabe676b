import { isBackupReminderDue } from './reminder';

test.each([
  ['30 days after onboarding', null, '2027-01-31', false],
  ['31 days after onboarding', null, '2027-02-01', true],
  ['30 days after it was postponed', '2027-03-01', '2027-03-31', false],
  ['31 days after it was postponed', '2027-03-01', '2027-04-01', true],
])('the reminder %s', (_, backupReminderDate, currentDate, isDue) => {
  const profile = { disclaimerAcceptedAt: '2027-01-01T12:00:00.000Z', backupReminderDate };

  expect(isBackupReminderDue(profile, currentDate)).toBe(isDue);
});
