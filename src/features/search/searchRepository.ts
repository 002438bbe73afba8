import {
  createMatchFinder,
  type MatchRange,
  parseSearchQuery,
} from '@hitherto/domain/search/searchTerms';
import {inArray, type SQL, sql, type SQLWrapper} from 'drizzle-orm/sql';
import {
  type EntryCursor,
  type EntryFilter,
  type EntrySummary,
  hasActiveFilter,
  listEntries,
  selectEntryPage,
} from '@/features/entries/entryListRepository';
import type {Queries} from '@/lib/database/database';
import {entries} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {
  getSearchTexts,
  type SearchField,
  type SearchSource,
  searchSourceColumns,
} from './searchSources';

/** A longer query is pasted text, and its first terms already identify the entry. */
const MAX_QUERY_TERM_COUNT = 50;
/** A term with this many postings is common enough that reading newest first fills a page sooner. */
const COMMON_POSTING_COUNT = 400;
const LAST_CODE_POINT = '\u{10ffff}';
const SNIPPET_LEAD_LENGTH = 30;
const SNIPPET_LENGTH = 200;
const SNIPPET_FIELDS = [
  'body',
  'transcripts',
  'followUps',
  'tags',
  'sourceName',
  'references',
] as const;

export interface SearchResult extends EntrySummary {
  /** Where `excerpt` comes from. */
  matchedField: SearchField;
}

function selectPostings(term: string): SQL {
  return sql`select document_id from search_postings where term >= ${term} and term < ${term + LAST_CODE_POINT}`;
}

async function findRareTerm(db: Queries, terms: string[]): Promise<string | undefined> {
  const countQueries = terms.map(
    (term) => sql`(select count(*) from (${selectPostings(term)} limit ${COMMON_POSTING_COUNT}))`,
  );
  const [counts = []] = await db.values<number[]>(sql`select ${sql.join(countQueries, sql`, `)}`);
  const lowestCount = Math.min(...counts);
  return lowestCount < COMMON_POSTING_COUNT ? terms[counts.indexOf(lowestCount)] : undefined;
}

function createSearchCondition(
  entryId: SQLWrapper,
  terms: string[],
  rareTerm: string | undefined,
): SQL {
  // In the JSON array, a term's prefix follows an opening quote, which follows "[" or ",".
  const hasEveryTerm = sql.join(
    terms.map(
      (term) => sql`instr(',' || substr(terms, 2), ${`,${JSON.stringify(term).slice(0, -1)}`})`,
    ),
    sql` and `,
  );
  return rareTerm === undefined
    ? sql`exists (select 1 from search_documents where search_documents.entry_id = ${entryId} and ${hasEveryTerm})`
    : sql`${entryId} in (select entry_id from search_documents where id in (${selectPostings(rareTerm)}) and ${hasEveryTerm})`;
}

function cutSnippet(text: string, matchStart: number): string {
  if (matchStart <= SNIPPET_LEAD_LENGTH) return text.slice(0, SNIPPET_LENGTH);
  const lead = text.slice(matchStart - SNIPPET_LEAD_LENGTH, matchStart);
  return `…${lead.slice(lead.indexOf(' ') + 1)}${text.slice(matchStart, matchStart + SNIPPET_LENGTH)}`;
}

function createResult(
  entry: EntrySummary,
  source: SearchSource | undefined,
  findMatches: (text: string) => MatchRange[],
): SearchResult {
  const texts = source && getSearchTexts(source);
  for (const field of SNIPPET_FIELDS) {
    const text = texts?.[field].normalize('NFC');
    const [match] = text ? findMatches(text) : [];
    if (text && match)
      return {...entry, matchedField: field, excerpt: cutSnippet(text, match.start)};
  }
  return {...entry, matchedField: 'title'};
}

/**
 * Returns one page of the entries that match `filter` and every word of `queryText`, newest first.
 * With neither a word nor a filter, it returns none.
 */
export async function searchEntries(
  journal: Journal,
  queryText: string,
  filter: EntryFilter = {},
  cursor: EntryCursor | null = null,
): Promise<SearchResult[]> {
  const terms = parseSearchQuery(queryText).slice(0, MAX_QUERY_TERM_COUNT);
  if (terms.length === 0) {
    const page = hasActiveFilter(filter) ? await listEntries(journal, filter, cursor) : [];
    return page.map((entry) => ({...entry, matchedField: 'body'}));
  }

  return journal.database.read(async (db) => {
    const rareTerm = await findRareTerm(db, terms);
    const page = await selectEntryPage(db, {
      filter,
      cursor,
      createCondition: (entryId) => createSearchCondition(entryId, terms, rareTerm),
    });
    const pageIds = page.map(({id}) => id);
    const sources = await db
      .select(searchSourceColumns)
      .from(entries)
      .where(inArray(entries.id, pageIds));
    const findMatches = createMatchFinder(queryText);
    return page.map((entry) =>
      createResult(
        entry,
        sources.find(({id}) => id === entry.id),
        findMatches,
      ),
    );
  });
}
