import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {and, desc, eq, isNull, sql} from 'drizzle-orm/sql';
import {alias} from 'drizzle-orm/sqlite-core';
import {entries, type Entry, followUps} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';

const EXCERPT_LENGTH = 400;

export interface FulfilledEntry extends Pick<Entry, 'id' | 'kind' | 'title' | 'occurredAt'> {
  excerpt: string;
  /** Null for an entry with no recorded change to fulfilled, such as an imported one. */
  fulfilledAt: CalendarDate | null;
  /** The text of that change, or else of the first note since. */
  outcome: string | null;
}

const fulfillment = alias(followUps, 'fulfillment');

/** Returns the fulfilled entries, most recently fulfilled first. */
export function listFulfilledEntries(journal: Journal): Promise<FulfilledEntry[]> {
  return journal.database.read((db) => {
    const lastFulfillmentId = db
      .select({id: followUps.id})
      .from(followUps)
      .where(and(eq(followUps.entryId, entries.id), eq(followUps.toStatus, 'fulfilled')))
      .orderBy(desc(followUps.createdAt), desc(sql`${followUps}.rowid`))
      .limit(1);
    const firstNoteText = sql`(
      select text from follow_ups
      where entry_id = entries.id and kind = 'note' and occurred_at >= fulfillment.occurred_at
      order by occurred_at, created_at limit 1)`;
    const outcomeText = sql`coalesce(nullif(${fulfillment.text}, ''), ${firstNoteText})`;

    return db
      .select({
        id: entries.id,
        kind: entries.kind,
        title: entries.title,
        occurredAt: entries.occurredAt,
        excerpt: sql<string>`substr(${entries.body}, 1, ${EXCERPT_LENGTH})`,
        fulfilledAt: fulfillment.occurredAt,
        outcome: sql<string | null>`substr(${outcomeText}, 1, ${EXCERPT_LENGTH})`,
      })
      .from(entries)
      .leftJoin(fulfillment, eq(fulfillment.id, lastFulfillmentId))
      .where(and(eq(entries.status, 'fulfilled'), isNull(entries.deletedAt)))
      .orderBy(desc(sql`coalesce(${fulfillment.occurredAt}, ${entries.occurredAt})`), entries.id);
  });
}
