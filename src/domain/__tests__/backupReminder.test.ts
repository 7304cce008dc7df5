import { isBackupDue } from '../backupReminder';

const NOW = new Date('2027-01-31T12:00:00Z');
const THIRTY_DAYS_AGO = '2027-01-01T12:00:00Z';
const THIRTY_ONE_DAYS_AGO = '2026-12-31T12:00:00Z';

test.each([
  ['there are items and no backup', null, 1, 1, true],
  ['there are no items', null, 0, 20, false],
  ['31 days and 11 changes have passed', THIRTY_ONE_DAYS_AGO, 50, 11, true],
  ['31 days and 10 changes have passed', THIRTY_ONE_DAYS_AGO, 50, 10, false],
  ['30 days and 11 changes have passed', THIRTY_DAYS_AGO, 50, 11, false],
])('the reminder when %s', (_description, lastBackupAt, itemCount, changedItemCount, expected) => {
  expect(isBackupDue({ lastBackupAt, itemCount, changedItemCount }, NOW)).toBe(expected);
});
