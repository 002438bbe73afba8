import type {ScriptureRef} from '@hitherto/domain/scripture/scriptureRef';
import {extractSearchTerms} from '@hitherto/domain/search/searchTerms';
import {and, eq, sql} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {searchDocuments, searchPostings} from '@/lib/database/schema/search';
import {getSearchTexts, type SearchSource} from './searchSources';

/** Names each verse of a range, so that `3:16` finds John 3:14–18. */
function listVerseNumbers({chapter, verseStart, verseEnd}: ScriptureRef): string[] {
  const verseCount = (verseEnd ?? verseStart) - verseStart + 1;
  return Array.from({length: verseCount}, (_value, index) => `${chapter}:${verseStart + index}`);
}

export async function removeFromSearchIndex(db: Queries, entryId: string): Promise<void> {
  const [document] = await db
    .delete(searchDocuments)
    .where(eq(searchDocuments.entryId, entryId))
    .returning();
  if (!document) return;
  const isOwnTerm = sql`${searchPostings.term} in (select value from json_each(${JSON.stringify(document.terms)}))`;
  await db.delete(searchPostings).where(and(isOwnTerm, eq(searchPostings.documentId, document.id)));
}

export async function addToSearchIndex(db: Queries, source: SearchSource): Promise<void> {
  const terms = extractSearchTerms(
    [
      ...Object.values(getSearchTexts(source)),
      ...source.scriptureRefs.flatMap(listVerseNumbers),
    ].join('\n'),
  );
  const {id} = await db
    .insert(searchDocuments)
    .values({entryId: source.id, terms})
    .returning({id: searchDocuments.id})
    .get();
  await db
    .insert(searchPostings)
    .select(sql`select distinct value, ${id} from json_each(${JSON.stringify(terms)})`);
}
