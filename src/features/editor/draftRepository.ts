import {type EntryFields, getEntryFields} from '@hitherto/domain/entries/entryFields';
import {getChangedFields} from '@hitherto/domain/sync/fieldTimestamps';
import {and, desc, eq, isNull, sql} from 'drizzle-orm/sql';
import {getEntry, saveEntry} from '@/features/entries/entryRepository';
import {deleteMediaRows, removeMediaFiles} from '@/features/media/mediaRepository';
import {type Draft, drafts, entries, media} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';

export interface DraftSummary extends Draft {
  /** The saved entry's title, or null for the draft of a new entry. */
  entryTitle: string | null;
  mediaCount: number;
}

export async function saveDraft(
  journal: Journal,
  entryId: string,
  fields: Partial<EntryFields>,
): Promise<void> {
  const values = {fields, savedAt: journal.clock.getTime()};
  await journal.database.write((db) =>
    db
      .insert(drafts)
      .values({entryId, ...values})
      .onConflictDoUpdate({target: drafts.entryId, set: values}),
  );
}

/** A draft row is also written before a picker or the recorder opens, and may have stayed empty. */
function hasContent({fields, entryTitle, mediaCount}: DraftSummary): boolean {
  if (mediaCount > 0) return true;
  if (entryTitle !== null) return Object.keys(fields).length > 0;
  const {title, body, sourceName, tags, scriptureRefs} = fields;
  return [title?.trim(), body?.trim(), sourceName, tags, scriptureRefs].some(
    (value) => value?.length,
  );
}

/** Returns the drafts worth restoring, newest first. */
export async function listDrafts(journal: Journal): Promise<DraftSummary[]> {
  const rows = await journal.database.read((db) =>
    db
      .select({
        entryId: drafts.entryId,
        fields: drafts.fields,
        savedAt: drafts.savedAt,
        entryTitle: entries.title,
        mediaCount: db.$count(
          media,
          and(eq(media.entryId, drafts.entryId), eq(media.isDraft, true)),
        ),
      })
      .from(drafts)
      .leftJoin(entries, eq(entries.id, drafts.entryId))
      .where(isNull(entries.deletedAt))
      .orderBy(desc(drafts.savedAt)),
  );
  return rows.filter(hasContent);
}

export async function getDraft(journal: Journal, entryId: string): Promise<DraftSummary | null> {
  return (await listDrafts(journal)).find((draft) => draft.entryId === entryId) ?? null;
}

/**
 * Saves the draft as its entry. Of an existing entry it writes only what differs from
 * `savedFields`, because a reminder's screen can change the entry while its editor is open.
 */
export async function commitDraft(
  journal: Journal,
  entryId: string,
  {fields, savedFields}: {fields: EntryFields; savedFields: EntryFields | null},
): Promise<void> {
  const entry = await getEntry(journal, entryId);
  if (!entry || !savedFields) return saveEntry(journal, entryId, fields);
  const changes = getChangedFields(savedFields, fields);
  return saveEntry(journal, entryId, {...getEntryFields(entry), ...changes});
}

/** Removes the draft and the media added to it. A saved entry keeps everything that was saved. */
export async function discardDraft(journal: Journal, entryId: string): Promise<void> {
  const removedPaths = await journal.database.write(async (db) => {
    await db.delete(drafts).where(eq(drafts.entryId, entryId));
    return deleteMediaRows(db, sql`${media.entryId} = ${entryId} and ${media.isDraft}`);
  });
  await removeMediaFiles(journal, removedPaths);
}
