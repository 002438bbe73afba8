import {millisecondsInDay} from 'date-fns/constants';
import type {JournalContent} from './backupFormat';

const REMINDER_ENTRY_COUNT = 10;
const REMINDER_SNOOZE_DAYS = 30;

export interface LastBackup {
  backedUpAt: number;
  entryCount: number;
}

export interface BackupStatus {
  lastBackup: LastBackup | null;
  /** Entries that the last backup does not hold. */
  newEntryCount: number;
  reminderDismissedAt: number | null;
}

export function isBackupReminderDue(
  {newEntryCount, reminderDismissedAt}: BackupStatus,
  now: number,
): boolean {
  const isSnoozed =
    reminderDismissedAt !== null &&
    now - reminderDismissedAt < REMINDER_SNOOZE_DAYS * millisecondsInDay;
  return newEntryCount >= REMINDER_ENTRY_COUNT && !isSnoozed;
}

export function describeBackup({entries}: JournalContent, backedUpAt: number): LastBackup {
  return {backedUpAt, entryCount: entries.filter(({deletedAt}) => deletedAt === null).length};
}
