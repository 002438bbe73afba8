import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {and, desc, eq, inArray, isNull, type SQL, sql} from 'drizzle-orm/sql';
import {ENTRY_PAGE_SIZE} from '@/features/entries/entryListRepository';
import {entries, type Entry} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';

const EXCERPT_LENGTH = 400;

export interface FulfilledEntry extends Pick<Entry, 'id' | 'kind' | 'title' | 'occurredAt'> {
  excerpt: string;
  /** Null for an entry with no recorded change to fulfilled, such as an imported one. */
  fulfilledAt: CalendarDate | null;
  /** The text of that change, or else of the first note since. */
  outcome: string | null;
}

/** The literal status lets SQLite use the partial index `follow_ups_by_fulfillment`. */
const LAST_FULFILLMENT = sql.raw(`
  from follow_ups where entry_id = entries.id and to_status = 'fulfilled'
  order by created_at desc, rowid desc limit 1`);
const FULFILLMENT_DATE = sql<CalendarDate | null>`(select occurred_at ${LAST_FULFILLMENT})`;
const FIRST_NOTE_TEXT = sql`(
  select text from follow_ups
  where entry_id = entries.id and kind = 'note' and occurred_at >= ${FULFILLMENT_DATE}
  order by occurred_at, created_at limit 1)`;
const OUTCOME_TEXT = sql`coalesce((select nullif(text, '') ${LAST_FULFILLMENT}), ${FIRST_NOTE_TEXT})`;
const SORT_DATE = sql`coalesce(${FULFILLMENT_DATE}, ${entries.occurredAt})`;

function matchAfterCursor({fulfilledAt, occurredAt, id}: FulfilledEntry): SQL {
  return sql`(${SORT_DATE}, ${entries.id}) < (${fulfilledAt ?? occurredAt}, ${id})`;
}

/** Returns one page of the fulfilled entries, most recently fulfilled first. */
export function listFulfilledEntries(
  journal: Journal,
  cursor: FulfilledEntry | null = null,
): Promise<FulfilledEntry[]> {
  const order = [desc(SORT_DATE), desc(entries.id)];
  return journal.database.read((db) => {
    // Sorting the ids from indexes alone leaves the text of every other entry unread.
    const pageIds = db
      .select({id: entries.id})
      .from(entries)
      .where(
        and(
          eq(entries.status, 'fulfilled'),
          isNull(entries.deletedAt),
          cursor ? matchAfterCursor(cursor) : undefined,
        ),
      )
      .orderBy(...order)
      .limit(ENTRY_PAGE_SIZE);

    return db
      .select({
        id: entries.id,
        kind: entries.kind,
        title: entries.title,
        occurredAt: entries.occurredAt,
        excerpt: sql<string>`substr(${entries.body}, 1, ${EXCERPT_LENGTH})`,
        fulfilledAt: FULFILLMENT_DATE,
        outcome: sql<string | null>`substr(${OUTCOME_TEXT}, 1, ${EXCERPT_LENGTH})`,
      })
      .from(entries)
      .where(inArray(entries.id, pageIds))
      .orderBy(...order);
  });
}
