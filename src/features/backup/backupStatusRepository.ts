import type {BackupStatus, LastBackup} from '@hitherto/domain/backup/backupReminder';
import {and, gt, isNull} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {entries} from '@/lib/database/schema/journal';
import {readStoredValue, type StoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';

const storedLastBackup: StoredValue<LastBackup | null> = {key: 'lastBackup', defaultValue: null};

const storedReminderDismissedAt: StoredValue<number | null> = {
  key: 'backupReminderDismissedAt',
  defaultValue: null,
};

async function countNewEntries(db: Queries, lastBackup: LastBackup | null): Promise<number> {
  const isListed = isNull(entries.deletedAt);
  const entryCount = await db.$count(entries, isListed);
  if (!lastBackup) return entryCount;
  const laterCount = await db.$count(
    entries,
    and(isListed, gt(entries.createdAt, lastBackup.backedUpAt)),
  );
  // Imported entries keep their old dates, so only the total reveals them.
  return Math.max(laterCount, entryCount - lastBackup.entryCount);
}

export function getBackupStatus(journal: Journal): Promise<BackupStatus> {
  return journal.database.read(async (db) => {
    const lastBackup = await readStoredValue(db, storedLastBackup);
    return {
      lastBackup,
      newEntryCount: await countNewEntries(db, lastBackup),
      reminderDismissedAt: await readStoredValue(db, storedReminderDismissedAt),
    };
  });
}

/** Replaces even a later date, which a wrong clock may have written. */
export function recordNewBackup(journal: Journal, backup: LastBackup): Promise<void> {
  return journal.database.write((db) => writeStoredValue(db, storedLastBackup, backup));
}

/** Keeps the later of `backup` and the one already recorded. */
export async function recordRestoredBackup(db: Queries, backup: LastBackup): Promise<void> {
  const lastBackup = await readStoredValue(db, storedLastBackup);
  if (lastBackup && lastBackup.backedUpAt >= backup.backedUpAt) return;
  await writeStoredValue(db, storedLastBackup, backup);
}

export function dismissBackupReminder(journal: Journal): Promise<void> {
  return journal.database.write((db) =>
    writeStoredValue(db, storedReminderDismissedAt, journal.clock.getTime()),
  );
}
