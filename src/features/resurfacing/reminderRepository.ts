import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {and, gte, sql} from 'drizzle-orm/sql';
import {entries} from '@/lib/database/schema/journal';
import {type StoredValue, writeStoredValue} from '@/lib/database/storedValue';
import {getToday, type Journal} from '@/lib/journal';
import {IS_RESURFACEABLE} from './candidateRepository';
import type {ReminderTime} from './reminderScheduler';

export const storedReminderTime: StoredValue<ReminderTime> = {
  key: 'reminderTime',
  defaultValue: {weekday: 0, hour: 8, minute: 0},
};

export function saveReminderTime(journal: Journal, reminderTime: ReminderTime): Promise<void> {
  return journal.database.write((db) => writeStoredValue(db, storedReminderTime, reminderTime));
}

/** Returns each day, from today on, that has a "Remind me on…" date, soonest first. */
export async function listReminderDates(journal: Journal): Promise<CalendarDate[]> {
  const rows = await journal.database.read((db) =>
    db
      .selectDistinct({date: sql<CalendarDate>`${entries.reminderDate}`})
      .from(entries)
      .where(and(IS_RESURFACEABLE, gte(entries.reminderDate, getToday(journal))))
      .orderBy(entries.reminderDate),
  );
  return rows.map(({date}) => date);
}
