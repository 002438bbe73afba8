import {DELETED_ENTRY_RETENTION_DAYS} from '@hitherto/domain/entries/limits';
import {millisecondsInDay} from 'date-fns/constants';
import {and, desc, eq, inArray, isNotNull, lte, type SQL, sql} from 'drizzle-orm/sql';
import {deleteMediaRows, removeMediaFiles} from '@/features/media/mediaRepository';
import {unshareEntryEverywhere} from '@/features/teams/unshareEntryEverywhere';
import {drafts, entries, media} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {updateEntryIndexes} from './entryIndexes';
import {ENTRY_PAGE_SIZE, type EntrySummary, entrySummaryColumn} from './entryListRepository';
import {updateEntryRow} from './entryRepository';

const RETENTION_MS = DELETED_ENTRY_RETENTION_DAYS * millisecondsInDay;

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

export interface DeletedEntry extends EntrySummary {
  deletedAt: number;
}

/** Returns one page of the entries that can still be restored, most recently deleted first. */
export async function listDeletedEntries(
  journal: Journal,
  cursor: DeletedEntry | null = null,
): Promise<DeletedEntry[]> {
  const isAfterCursor = cursor
    ? sql`(${entries.deletedAt}, ${entries.id}) < (${cursor.deletedAt}, ${cursor.id})`
    : undefined;
  const rows = await journal.database.read((db) =>
    db
      .select({summary: entrySummaryColumn, deletedAt: sql<number>`${entries.deletedAt}`})
      .from(entries)
      .where(and(isNotNull(entries.deletedAt), isAfterCursor))
      .orderBy(desc(entries.deletedAt), desc(entries.id))
      .limit(ENTRY_PAGE_SIZE),
  );
  return rows.map(({summary, deletedAt}) => ({...summary, deletedAt}));
}

/** Returns the days until the entry is purged, rounded up and at least 1. */
export function getRemainingDayCount({deletedAt}: DeletedEntry, now: number): number {
  return Math.max(1, Math.ceil((deletedAt + RETENTION_MS - now) / millisecondsInDay));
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
  const cutoff = journal.clock.getTime() - RETENTION_MS;
  return purgeEntries(journal, lte(entries.deletedAt, cutoff));
}
