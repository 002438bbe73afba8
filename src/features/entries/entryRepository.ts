import {
  type EntryContent,
  type EntryFields,
  entryFieldsSchema,
} from '@hitherto/domain/entries/entryFields';
import {getChangedFields, stampFields} from '@hitherto/domain/sync/fieldTimestamps';
import {and, eq, inArray, isNull} from 'drizzle-orm/sql';
import {insertFollowUp} from '@/features/followUps/insertFollowUp';
import {
  attachDraftMedia,
  deleteMediaRows,
  removeMediaFiles,
} from '@/features/media/mediaRepository';
import type {Queries} from '@/lib/database/database';
import {collections, drafts, entries, type Entry, media} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {updateEntryIndexes} from './entryIndexes';

type EntryChanges = Partial<Omit<Entry, 'id' | 'createdAt' | 'updatedAt' | 'fieldUpdatedAt'>>;

/** Finds deleted entries too. */
export function selectEntry(db: Queries, entryId: string): Promise<Entry | undefined> {
  return db.select().from(entries).where(eq(entries.id, entryId)).get();
}

/** Returns null for an unknown or deleted entry. */
export async function getEntry(journal: Journal, entryId: string): Promise<Entry | null> {
  const entry = await journal.database.read((db) =>
    db
      .select()
      .from(entries)
      .where(and(eq(entries.id, entryId), isNull(entries.deletedAt)))
      .get(),
  );
  return entry ?? null;
}

async function writeChangedFields(
  db: Queries,
  entry: Entry,
  changes: EntryChanges,
  now: number,
): Promise<void> {
  const changedFields = getChangedFields(entry, changes);
  if (Object.keys(changedFields).length === 0) return;
  const fieldUpdatedAt = stampFields(entry.fieldUpdatedAt, changedFields, now);
  await db
    .update(entries)
    .set({...changedFields, fieldUpdatedAt, updatedAt: now})
    .where(eq(entries.id, entry.id));
}

/**
 * Writes and stamps the fields that differ, and returns the entry as it was.
 * The caller runs `updateEntryIndexes` if a listed or searchable field may have changed.
 */
export async function updateEntryRow(
  db: Queries,
  entryId: string,
  changes: EntryChanges,
  now: number,
): Promise<Entry> {
  const entry = await selectEntry(db, entryId);
  if (!entry) throw new Error(`entryId ${entryId} does not exist`);
  await writeChangedFields(db, entry, changes, now);
  return entry;
}

export async function insertEntryRow(
  db: Queries,
  entryId: string,
  content: EntryContent,
  createdAt: number,
): Promise<void> {
  await db.insert(entries).values({
    ...content,
    id: entryId,
    createdAt,
    updatedAt: createdAt,
    fieldUpdatedAt: stampFields({}, content, createdAt),
  });
}

/** A draft can outlive the collection that it names. */
async function resolveCollectionId(
  db: Queries,
  collectionId: string | null,
): Promise<string | null> {
  if (collectionId === null) return null;
  const collection = await db
    .select({id: collections.id})
    .from(collections)
    .where(eq(collections.id, collectionId))
    .get();
  return collection?.id ?? null;
}

/** Creates or updates the entry, attaches its draft's media and removes the draft, all at once. */
export async function saveEntry(
  journal: Journal,
  entryId: string,
  fields: EntryFields,
): Promise<void> {
  const {removedMediaIds, ...parsedContent} = entryFieldsSchema.parse(fields);
  const now = journal.clock.getTime();

  const removedPaths = await journal.database.write(async (db) => {
    const content = {
      ...parsedContent,
      collectionId: await resolveCollectionId(db, parsedContent.collectionId),
    };
    const previous = await selectEntry(db, entryId);
    if (previous) await writeChangedFields(db, previous, content, now);
    else await insertEntryRow(db, entryId, content, now);

    const fromStatus = previous?.status ?? 'needs_prayer';
    if (content.status !== fromStatus) {
      await insertFollowUp(db, journal, {
        entryId,
        kind: 'status_change',
        fromStatus,
        toStatus: content.status,
      });
    }

    const paths = await deleteMediaRows(db, inArray(media.id, removedMediaIds));
    await attachDraftMedia(db, journal, entryId);
    await db.delete(drafts).where(eq(drafts.entryId, entryId));
    await updateEntryIndexes(db, entryId);
    return paths;
  });
  await removeMediaFiles(journal, removedPaths);
}
