import type {EntryKind, EntryStatus} from '@hitherto/domain/entries/entryTypes';
import {
  and,
  between,
  count,
  desc,
  eq,
  isNull,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {entries, type Entry, entryTags} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';

export const ENTRY_PAGE_SIZE = 20;
const EXCERPT_LENGTH = 200;

export interface EntryFilter {
  kind?: EntryKind;
  status?: EntryStatus;
  tag?: string;
  collectionId?: string;
  /** A day (`2026-05-12`) or a month (`2026-05`). */
  datePrefix?: string;
  entryIds?: string[];
}

export function hasActiveFilter(filter: EntryFilter): boolean {
  return Object.values(filter).some(Boolean);
}

/** The last entry of the previous page. */
export type EntryCursor = Pick<Entry, 'occurredAt' | 'createdAt' | 'id'>;

export interface EntrySummary
  extends EntryCursor, Pick<Entry, 'kind' | 'status' | 'title' | 'scriptureRefs'> {
  excerpt: string;
  imageCount: number;
  audioDurationSec: number | null;
}

const SAVED_MEDIA = 'from media where media.entry_id = entries.id and not media.is_draft';

/** One JSON column, because parsing it is several times faster than mapping ten columns a row. */
export const entrySummaryColumn = sql
  .raw(
    `json_object(
      'id', id, 'kind', kind, 'status', status, 'title', title,
      'occurredAt', occurred_at, 'createdAt', created_at,
      'scriptureRefs', json(scripture_refs),
      'excerpt', substr(body, 1, ${EXCERPT_LENGTH}),
      'imageCount', (select count(*) ${SAVED_MEDIA} and media.type = 'image'),
      'audioDurationSec', (select sum(media.duration_sec) ${SAVED_MEDIA}))`,
  )
  .mapWith((json: string): EntrySummary => JSON.parse(json));

interface PageRequest {
  filter: EntryFilter;
  cursor: EntryCursor | null;
  /** Narrows the page further, given the column that holds the entry's id. */
  createCondition?: (entryId: SQLWrapper) => SQL;
}

/** Selects the ids of one page from an index alone: the tag's when there is one, else the entries'. */
function selectPageIds(db: Queries, {filter, cursor, createCondition}: PageRequest): SQL {
  const source = filter.tag ? entryTags : entries;
  const id = filter.tag ? entryTags.entryId : entries.id;
  const conditions = [
    filter.tag ? eq(entryTags.tag, filter.tag) : isNull(entries.deletedAt),
    filter.kind && eq(source.kind, filter.kind),
    filter.status && eq(source.status, filter.status),
    filter.collectionId && eq(source.collectionId, filter.collectionId),
    filter.datePrefix && between(source.occurredAt, filter.datePrefix, `${filter.datePrefix}-31`),
    filter.entryIds &&
      sql`${id} in (select value from json_each(${JSON.stringify(filter.entryIds)}))`,
    cursor &&
      sql`(${source.occurredAt}, ${source.createdAt}, ${id}) < (${cursor.occurredAt}, ${cursor.createdAt}, ${cursor.id})`,
    createCondition?.(id),
  ];
  return db
    .select({id})
    .from(source)
    .where(and(...conditions.map((condition) => condition || undefined)))
    .orderBy(desc(source.occurredAt), desc(source.createdAt), desc(id))
    .limit(ENTRY_PAGE_SIZE)
    .getSQL();
}

export async function selectEntryPage(db: Queries, request: PageRequest): Promise<EntrySummary[]> {
  const rows = await db
    .select({summary: entrySummaryColumn})
    .from(entries)
    .where(sql`${entries.id} in (${selectPageIds(db, request)})`)
    .orderBy(desc(entries.occurredAt), desc(entries.createdAt), desc(entries.id));
  return rows.map(({summary}) => summary);
}

/** Returns one page, newest first. */
export function listEntries(
  journal: Journal,
  filter: EntryFilter = {},
  cursor: EntryCursor | null = null,
): Promise<EntrySummary[]> {
  return journal.database.read((db) => selectEntryPage(db, {filter, cursor}));
}

export interface EntryCounts {
  entryCount: number;
  fulfilledCount: number;
}

export async function countEntries(journal: Journal): Promise<EntryCounts> {
  const [counts] = await journal.database.read((db) =>
    db
      .select({
        entryCount: count(),
        fulfilledCount: sql<number>`count(*) filter (where ${entries.status} = 'fulfilled')`,
      })
      .from(entries)
      .where(isNull(entries.deletedAt)),
  );
  return counts ?? {entryCount: 0, fulfilledCount: 0};
}

/** Returns the user's tags, most used first. */
export function listTags(journal: Journal): Promise<{tag: string; entryCount: number}[]> {
  return journal.database.read((db) =>
    db
      .select({tag: entryTags.tag, entryCount: count()})
      .from(entryTags)
      .groupBy(entryTags.tag)
      .orderBy(desc(count()), entryTags.tag),
  );
}
