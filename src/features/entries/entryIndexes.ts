import {extractEntryTerms} from '@hitherto/domain/insights/extractEntryTerms';
import {and, eq} from 'drizzle-orm/sql';
import {addToSearchIndex, removeFromSearchIndex} from '@/features/search/searchIndex';
import type {Queries} from '@/lib/database/database';
import {entryTerms} from '@/lib/database/schema/insights';
import {entries, entryTags, media} from '@/lib/database/schema/journal';

async function listTranscripts(db: Queries, entryId: string): Promise<string[]> {
  const rows = await db
    .select({transcript: media.transcript})
    .from(media)
    .where(and(eq(media.entryId, entryId), eq(media.isDraft, false)));
  return rows.flatMap(({transcript}) => transcript ?? []);
}

/**
 * Rebuilds every row derived from an entry; a deleted entry has none. Call it in the transaction
 * that changes the entry's content, status, transcripts or follow-up text.
 */
export async function updateEntryIndexes(db: Queries, entryId: string): Promise<void> {
  await db.delete(entryTags).where(eq(entryTags.entryId, entryId));
  await db.delete(entryTerms).where(eq(entryTerms.entryId, entryId));
  await removeFromSearchIndex(db, entryId);

  const entry = await db.select().from(entries).where(eq(entries.id, entryId)).get();
  if (!entry || entry.deletedAt !== null) return;

  const {tags, occurredAt, createdAt, kind, status, collectionId} = entry;
  if (tags.length > 0) {
    await db
      .insert(entryTags)
      .values(
        tags.map((tag) => ({entryId, tag, occurredAt, createdAt, kind, status, collectionId})),
      );
  }
  await addToSearchIndex(db, entryId);
  const transcripts = await listTranscripts(db, entryId);
  await db.insert(entryTerms).values({entryId, terms: extractEntryTerms({...entry, transcripts})});
}
