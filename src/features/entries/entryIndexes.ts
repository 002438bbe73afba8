import {extractEntryTerms} from '@hitherto/domain/insights/extractEntryTerms';
import {inArray} from 'drizzle-orm/sql';
import {getTableColumns} from 'drizzle-orm/utils';
import {addToSearchIndex, removeFromSearchIndex} from '@/features/search/searchIndex';
import {type SearchSource, searchSourceColumns} from '@/features/search/searchSources';
import type {Queries} from '@/lib/database/database';
import {entryTerms} from '@/lib/database/schema/insights';
import {entries, type Entry, entryTags} from '@/lib/database/schema/journal';

async function insertTags(db: Queries, rows: Entry[]): Promise<void> {
  const tagRows = rows.flatMap(({id, tags, occurredAt, createdAt, kind, status, collectionId}) =>
    tags.map((tag) => ({entryId: id, tag, occurredAt, createdAt, kind, status, collectionId})),
  );
  if (tagRows.length > 0) await db.insert(entryTags).values(tagRows);
}

async function insertTerms(db: Queries, sources: SearchSource[]): Promise<void> {
  const termRows = sources.map((source) => ({
    entryId: source.id,
    terms: extractEntryTerms({...source, transcripts: [source.transcripts]}),
  }));
  await db.insert(entryTerms).values(termRows);
}

/**
 * Rebuilds every row derived from the entries; a deleted entry has none. Call it in the transaction
 * that changes an entry's content, status, transcripts or follow-up text.
 */
export async function updateEntryIndexes(db: Queries, ...entryIds: string[]): Promise<void> {
  await db.delete(entryTags).where(inArray(entryTags.entryId, entryIds));
  await db.delete(entryTerms).where(inArray(entryTerms.entryId, entryIds));
  await removeFromSearchIndex(db, entryIds);

  // With `deletedAt` in the condition, SQLite would scan an index instead of seeking by id.
  const allRows = await db
    .select({...getTableColumns(entries), ...searchSourceColumns})
    .from(entries)
    .where(inArray(entries.id, entryIds));
  const rows = allRows.filter(({deletedAt}) => deletedAt === null);
  if (rows.length === 0) return;

  await insertTags(db, rows);
  await insertTerms(db, rows);
  await addToSearchIndex(db, rows);
}
