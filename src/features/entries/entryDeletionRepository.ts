import {DELETED_ENTRY_RETENTION_DAYS} from '@hitherto/domain/entries/limits';
import {millisecondsInDay} from 'date-fns/constants';
import {and, eq, inArray, isNotNull, lte, type SQL} from 'drizzle-orm/sql';
import {deleteMediaRows, removeMediaFiles} from '@/features/media/mediaRepository';
import {unshareEntryEverywhere} from '@/features/teams/unshareEntryEverywhere';
import {drafts, entries, media} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {updateEntryIndexes} from './entryIndexes';
import {updateEntryRow} from './entryRepository';

/** Hides the entry until it is restored or purged, and removes its shares. */
export function deleteEntry(journal: Journal, entryId: string): Promise<void> {
  const now = journal.clock.getTime();
  return journal.database.write(async (db) => {
    await updateEntryRow(db, entryId, {deletedAt: now}, now);
    await updateEntryIndexes(db, entryId);
    await unshareEntryEverywhere(db, entryId);
  });
}

/** Restoring does not share the entry again. */
export function restoreEntry(journal: Journal, entryId: string): Promise<void> {
  return journal.database.write(async (db) => {
    await updateEntryRow(db, entryId, {deletedAt: null}, journal.clock.getTime());
    await updateEntryIndexes(db, entryId);
  });
}

async function purgeEntries(journal: Journal, condition: SQL): Promise<void> {
  const isPurged = and(isNotNull(entries.deletedAt), condition);
  const removedPaths = await journal.database.write(async (db) => {
    const entryIds = db.select({id: entries.id}).from(entries).where(isPurged);
    const paths = await deleteMediaRows(db, inArray(media.entryId, entryIds));
    await db.delete(drafts).where(inArray(drafts.entryId, entryIds));
    await db.delete(entries).where(isPurged);
    return paths;
  });
  await removeMediaFiles(journal, removedPaths);
}

/** Erases one deleted entry for good, with its media. */
export function purgeEntry(journal: Journal, entryId: string): Promise<void> {
  return purgeEntries(journal, eq(entries.id, entryId));
}

/** Erases the entries whose retention period has ended. */
export function purgeDeletedEntries(journal: Journal): Promise<void> {
  const cutoff = journal.clock.getTime() - DELETED_ENTRY_RETENTION_DAYS * millisecondsInDay;
  return purgeEntries(journal, lte(entries.deletedAt, cutoff));
}
