import {extractEntryTerms} from '@hitherto/domain/insights/extractEntryTerms';
import {and, eq, isNull} from 'drizzle-orm/sql';
import {getTableColumns} from 'drizzle-orm/utils';
import {addToSearchIndex, removeFromSearchIndex} from '@/features/search/searchIndex';
import {searchSourceColumns} from '@/features/search/searchSources';
import type {Queries} from '@/lib/database/database';
import {entryTerms} from '@/lib/database/schema/insights';
import {entries, entryTags} from '@/lib/database/schema/journal';

/**
 * Rebuilds every row derived from an entry; a deleted entry has none. Call it in the transaction
 * that changes the entry's content, status, transcripts or follow-up text.
 */
export async function updateEntryIndexes(db: Queries, entryId: string): Promise<void> {
  await db.delete(entryTags).where(eq(entryTags.entryId, entryId));
  await db.delete(entryTerms).where(eq(entryTerms.entryId, entryId));
  await removeFromSearchIndex(db, entryId);

  const entry = await db
    .select({...getTableColumns(entries), ...searchSourceColumns})
    .from(entries)
    .where(and(eq(entries.id, entryId), isNull(entries.deletedAt)))
    .get();
  if (!entry) return;

  const {tags, occurredAt, createdAt, kind, status, collectionId} = entry;
  if (tags.length > 0) {
    await db
      .insert(entryTags)
      .values(
        tags.map((tag) => ({entryId, tag, occurredAt, createdAt, kind, status, collectionId})),
      );
  }
  await addToSearchIndex(db, entry);
  const terms = extractEntryTerms({...entry, transcripts: [entry.transcripts]});
  await db.insert(entryTerms).values({entryId, terms});
}
