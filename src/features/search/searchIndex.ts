import type {ScriptureRef} from '@hitherto/domain/scripture/scriptureRef';
import {extractSearchTerms} from '@hitherto/domain/search/searchTerms';
import {inArray, type SQL, sql} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {searchDocuments, searchPostings} from '@/lib/database/schema/search';
import {getSearchTexts, type SearchSource} from './searchSources';

/** Names each verse of a range, so that `3:16` finds John 3:14–18. */
function listVerseNumbers({chapter, verseStart, verseEnd}: ScriptureRef): string[] {
  const verseCount = (verseEnd ?? verseStart) - verseStart + 1;
  return Array.from({length: verseCount}, (_value, index) => `${chapter}:${verseStart + index}`);
}

function extractSourceTerms(source: SearchSource): string[] {
  const verseNumbers = source.scriptureRefs.flatMap(listVerseNumbers);
  return extractSearchTerms([...Object.values(getSearchTexts(source)), ...verseNumbers].join('\n'));
}

/** Selects the `search_postings` rows of the entries' documents, in primary key order. */
function selectPostings(entryIds: string[]): SQL {
  return sql`select distinct value, ${searchDocuments.id}
    from ${searchDocuments}, json_each(${searchDocuments.terms})
    where ${inArray(searchDocuments.entryId, entryIds)} order by 1, 2`;
}

export async function removeFromSearchIndex(db: Queries, entryIds: string[]): Promise<void> {
  const {term, documentId} = searchPostings;
  await db
    .delete(searchPostings)
    .where(sql`(${term}, ${documentId}) in (${selectPostings(entryIds)})`);
  await db.delete(searchDocuments).where(inArray(searchDocuments.entryId, entryIds));
}

/** `sources` must not be empty. */
export async function addToSearchIndex(db: Queries, sources: SearchSource[]): Promise<void> {
  const documents = sources.map((source) => ({
    entryId: source.id,
    terms: extractSourceTerms(source),
  }));
  await db.insert(searchDocuments).values(documents);
  await db.insert(searchPostings).select(selectPostings(sources.map(({id}) => id)));
}
