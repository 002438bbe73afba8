import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {and, count, desc, eq, max, ne, type SQL, sql} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {type FollowUp, followUps} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {NEWEST_FIRST} from './followUpRepository';

export const TIMELINE_PAGE_SIZE = 10;

type SortKey = Pick<FollowUp, 'occurredAt' | 'createdAt'>;

/** From `start`, inclusive, to `end`, exclusive. */
interface SortKeyRange {
  start: SortKey;
  end: SortKey;
}

/** Consecutive prayers, with no note or status change between them. */
export interface PrayerRun {
  kind: 'prayer_run';
  id: string;
  range: SortKeyRange;
  prayerCount: number;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface Timeline {
  /** Newest first. */
  items: (FollowUp | PrayerRun)[];
  hasMore: boolean;
}

const MIN_SORT_KEY: SortKey = {occurredAt: '0000-01-01', createdAt: 0};
const MAX_SORT_KEY: SortKey = {occurredAt: '9999-12-31', createdAt: Number.MAX_SAFE_INTEGER};

function matchPrayers(entryId: string): SQL | undefined {
  return and(eq(followUps.entryId, entryId), eq(followUps.kind, 'prayed'));
}

/** Summarizes the prayers of each range from the index alone. The dates of an empty range are null. */
function selectPrayerSummaries(
  db: Queries,
  entryId: string,
  ranges: SortKeyRange[],
): Promise<[prayerCount: number, firstDate: CalendarDate | null, lastDate: CalendarDate | null][]> {
  const bounds = ranges.map(({start, end}) => [
    start.occurredAt,
    start.createdAt,
    end.occurredAt,
    end.createdAt,
  ]);
  const prayersInRange = sql`
    from follow_ups where entry_id = ${entryId} and kind = 'prayed'
      and (occurred_at, created_at) >= (start_date, start_time)
      and (occurred_at, created_at) < (end_date, end_time)`;
  // Materializing parses each bound once, not once per prayer. Each date is one index seek.
  return db.values(sql`
    with bounds as materialized (
      select key, value ->> 0 as start_date, value ->> 1 as start_time,
        value ->> 2 as end_date, value ->> 3 as end_time
      from json_each(${JSON.stringify(bounds)})
    )
    select (select count(*) ${prayersInRange}),
      (select occurred_at ${prayersInRange} order by occurred_at limit 1),
      (select occurred_at ${prayersInRange} order by occurred_at desc limit 1)
    from bounds order by key`);
}

/** Loads the newest `eventLimit` notes and status changes, and the prayer runs around them. */
export function loadTimeline(
  journal: Journal,
  entryId: string,
  eventLimit = TIMELINE_PAGE_SIZE,
): Promise<Timeline> {
  return journal.database.read(async (db) => {
    const events = await db
      .select()
      .from(followUps)
      .where(and(eq(followUps.entryId, entryId), ne(followUps.kind, 'prayed')))
      .orderBy(...NEWEST_FIRST)
      .limit(eventLimit + 1);
    const hasMore = events.length > eventLimit;

    // Range N holds what is newer than event N and older than event N - 1.
    const starts = hasMore ? events : [...events, MIN_SORT_KEY];
    const ranges = starts.map((start, index) => ({start, end: events[index - 1] ?? MAX_SORT_KEY}));
    const summaries = await selectPrayerSummaries(db, entryId, ranges);

    const items: Timeline['items'] = [];
    ranges.forEach((range, index) => {
      const [prayerCount = 0, firstDate, lastDate] = summaries[index] ?? [];
      const event = events[index];
      if (firstDate && lastDate) {
        const id = `after/${event?.id ?? entryId}`;
        items.push({kind: 'prayer_run', id, range, prayerCount, firstDate, lastDate});
      }
      if (event && index < eventLimit) items.push(event);
    });
    return {items, hasMore};
  });
}

/** Returns the days of a run, newest first. */
export function listPrayerDays(
  journal: Journal,
  entryId: string,
  {start, end}: SortKeyRange,
): Promise<{date: CalendarDate; prayerCount: number}[]> {
  const sortKey = sql`(${followUps.occurredAt}, ${followUps.createdAt})`;
  return journal.database.read((db) =>
    db
      .select({date: followUps.occurredAt, prayerCount: count()})
      .from(followUps)
      .where(
        and(
          matchPrayers(entryId),
          sql`${sortKey} >= (${start.occurredAt}, ${start.createdAt})`,
          sql`${sortKey} < (${end.occurredAt}, ${end.createdAt})`,
        ),
      )
      .groupBy(followUps.occurredAt)
      .orderBy(desc(followUps.occurredAt)),
  );
}

export interface PrayerHistory {
  prayerCount: number;
  lastDate: CalendarDate | null;
}

export async function getPrayerHistory(journal: Journal, entryId: string): Promise<PrayerHistory> {
  const [history] = await journal.database.read((db) =>
    db
      .select({prayerCount: count(), lastDate: max(followUps.occurredAt)})
      .from(followUps)
      .where(matchPrayers(entryId)),
  );
  return history ?? {prayerCount: 0, lastDate: null};
}
