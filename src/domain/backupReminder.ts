import dayjs from 'dayjs';
import type { Timestamp } from './dates';

const MAX_BACKUP_AGE_DAYS = 30;
const MAX_CHANGED_ITEM_COUNT = 10;

interface BackupState {
  lastBackupAt: Timestamp | null;
  itemCount: number;
  changedItemCount: number;
}

export function isBackupDue({ lastBackupAt, itemCount, changedItemCount }: BackupState, now: Date): boolean {
  if (itemCount === 0) return false;
  if (lastBackupAt === null) return true;
  return (
    changedItemCount > MAX_CHANGED_ITEM_COUNT &&
    dayjs(lastBackupAt).add(MAX_BACKUP_AGE_DAYS, 'day').isBefore(now)
  );
}
