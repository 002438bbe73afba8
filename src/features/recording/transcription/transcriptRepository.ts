import {eq} from 'drizzle-orm/sql';
import {updateEntryIndexes} from '@/features/entries/entryIndexes';
import {selectEntry, updateEntryRow} from '@/features/entries/entryRepository';
import {drafts, media} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import type {BodyChange} from './transcriptText';

/** Resolves to false when the clip has been deleted. */
export function saveTranscript(
  journal: Journal,
  clipId: string,
  transcript: string,
): Promise<boolean> {
  return journal.database.write(async (db) => {
    const [clip] = await db
      .update(media)
      .set({transcript})
      .where(eq(media.id, clipId))
      .returning({entryId: media.entryId});
    if (clip) await updateEntryIndexes(db, clip.entryId);
    return clip !== undefined;
  });
}

/** Changes the saved entry's body for a saved clip, and the draft's body for a draft's clip. */
export function updateStoredBody<Change extends BodyChange>(
  journal: Journal,
  clipId: string,
  change: (body: string) => Change,
): Promise<Change> {
  return journal.database.write(async (db) => {
    const clip = await db.select().from(media).where(eq(media.id, clipId)).get();
    if (!clip) throw new Error(`clipId ${clipId} does not exist`);
    const {entryId, isDraft} = clip;
    const savedBody = (await selectEntry(db, entryId))?.body ?? '';
    const draft = await db.select().from(drafts).where(eq(drafts.entryId, entryId)).get();

    // A draft's own body changes in both cases, or restoring it would undo the change.
    const draftChange = change(draft?.fields.body ?? savedBody);
    if (isDraft || draft?.fields.body !== undefined) {
      await db
        .update(drafts)
        .set({fields: {...draft?.fields, body: draftChange.body}})
        .where(eq(drafts.entryId, entryId));
    }
    if (isDraft) return draftChange;

    const savedChange = change(savedBody);
    await updateEntryRow(db, entryId, {body: savedChange.body}, journal.clock.getTime());
    await updateEntryIndexes(db, entryId);
    return savedChange;
  });
}
