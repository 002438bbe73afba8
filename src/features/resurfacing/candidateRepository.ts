import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {
  getEligibleDate,
  type ResurfacingCandidate,
} from '@hitherto/domain/resurfacing/selectResurfacedEntry';
import {and, eq, isNull, min, type SQL, sql, type SQLWrapper} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {entries} from '@/lib/database/schema/journal';

export const IS_RESURFACEABLE = and(
  isNull(entries.deletedAt),
  eq(entries.isResurfacingDisabled, false),
);

/** Returns the column's values in a group as one array. */
function selectValues<Value>(column: SQLWrapper): SQL<Value[]> {
  return sql`json_group_array(${column})`.mapWith((json: string): Value[] => JSON.parse(json));
}

/** Reads an index alone, as a few arrays of numbers: mapping a row per entry is many times slower. */
export async function selectCandidates(
  db: Queries,
): Promise<(ResurfacingCandidate & {rowid: number})[]> {
  const groups = await db
    .select({
      kind: entries.kind,
      status: entries.status,
      rowids: selectValues<number>(sql`rowid`),
      creationTimes: selectValues<number>(entries.createdAt),
      resurfacingTimes: selectValues<number | null>(entries.lastResurfacedAt),
    })
    .from(entries)
    .where(IS_RESURFACEABLE)
    .groupBy(entries.kind, entries.status);
  return groups.flatMap(({kind, status, rowids, creationTimes, resurfacingTimes}) =>
    rowids.map((rowid, index) => ({
      rowid,
      kind,
      status,
      createdAt: creationTimes[index] as number,
      lastResurfacedAt: resurfacingTimes[index] ?? null,
    })),
  );
}

/** Returns the first day with an entry to show, possibly past, or null when none will resurface. */
export async function selectNextDate(db: Queries): Promise<CalendarDate | null> {
  const [earliest] = await db
    .select({
      createdAt: sql<
        number | null
      >`min(${entries.createdAt}) filter (where ${isNull(entries.lastResurfacedAt)})`,
      lastResurfacedAt: min(entries.lastResurfacedAt),
      reminderDate: min(entries.reminderDate),
    })
    .from(entries)
    .where(IS_RESURFACEABLE);
  if (!earliest) return null;

  // The first to return is the oldest entry never resurfaced, or the one resurfaced longest ago.
  const {createdAt, lastResurfacedAt, reminderDate} = earliest;
  const dates = [
    createdAt === null ? null : getEligibleDate({createdAt, lastResurfacedAt: null}),
    lastResurfacedAt === null
      ? null
      : getEligibleDate({createdAt: lastResurfacedAt, lastResurfacedAt}),
    reminderDate,
  ];
  return dates.filter((date) => date !== null).sort()[0] ?? null;
}
