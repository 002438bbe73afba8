import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import type {EntryKind} from '@hitherto/domain/entries/entryTypes';
import {and, between, count, desc, isNull, max, sql} from 'drizzle-orm/sql';
import {entries} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';

/** Returns each distinct day and kind that has an entry in the month of `date`. */
export function listDayKinds(
  journal: Journal,
  date: CalendarDate,
): Promise<{occurredAt: CalendarDate; kind: EntryKind}[]> {
  const month = date.slice(0, 7);
  return journal.database.read((db) =>
    db
      .selectDistinct({occurredAt: entries.occurredAt, kind: entries.kind})
      .from(entries)
      .where(
        and(isNull(entries.deletedAt), between(entries.occurredAt, `${month}-01`, `${month}-31`)),
      ),
  );
}

interface JournalYear {
  year: string;
  entryCount: number;
  lastDate: CalendarDate | null;
}

/** Returns the years that have entries, latest first. */
export function listYears(journal: Journal): Promise<JournalYear[]> {
  const year = sql<string>`substr(${entries.occurredAt}, 1, 4)`;
  return journal.database.read((db) =>
    db
      .select({year, entryCount: count(), lastDate: max(entries.occurredAt)})
      .from(entries)
      .where(isNull(entries.deletedAt))
      .groupBy(year)
      .orderBy(desc(year)),
  );
}
