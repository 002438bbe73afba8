import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {selectResurfacedEntry} from '@hitherto/domain/resurfacing/selectResurfacedEntry';
import {and, eq, lte, sql} from 'drizzle-orm/sql';
import {selectEntry, updateEntryRow} from '@/features/entries/entryRepository';
import {applyFollowUp, type FollowUpInput} from '@/features/followUps/followUpRepository';
import type {Queries} from '@/lib/database/database';
import {entries, type Entry} from '@/lib/database/schema/journal';
import {readStoredValue, type StoredValue, writeStoredValue} from '@/lib/database/storedValue';
import {getToday, type Journal} from '@/lib/journal';
import {IS_RESURFACEABLE, selectCandidates, selectNextDate} from './candidateRepository';

interface DailyPick {
  date: CalendarDate | null;
  /** Null once the day's prompt has been answered. */
  entryId: string | null;
  /** Of the latest draw. */
  drawIndex: number;
}

const storedDailyPick: StoredValue<DailyPick> = {
  key: 'resurfacingPick',
  defaultValue: {date: null, entryId: null, drawIndex: -1},
};

export interface IdleResurfacing {
  entry: null;
  isAnswered: boolean;
  /** The first day with an entry to show, possibly past. Null when no entry will resurface. */
  nextDate: CalendarDate | null;
}

export type Resurfacing = {entry: Entry} | IdleResurfacing;

async function drawEntry(
  db: Queries,
  journal: Journal,
  drawIndex: number,
): Promise<Entry | undefined> {
  const candidate = selectResurfacedEntry(await selectCandidates(db), {
    now: journal.clock.getTime(),
    drawIndex,
    randomValue: Math.random(),
  });
  const entry =
    candidate &&
    (await db
      .select()
      .from(entries)
      .where(sql`rowid = ${candidate.rowid}`)
      .get());
  if (!entry) return undefined;
  const pick = {date: getToday(journal), entryId: entry.id, drawIndex};
  await writeStoredValue(db, storedDailyPick, pick);
  return entry;
}

function selectDueEntry(db: Queries, today: CalendarDate): Promise<Entry | undefined> {
  return db
    .select()
    .from(entries)
    .where(and(IS_RESURFACEABLE, lte(entries.reminderDate, today)))
    .orderBy(entries.reminderDate, entries.createdAt)
    .limit(1)
    .get();
}

/** Returns undefined when today's prompt is answered or no entry is eligible. */
async function selectPickedEntry(
  db: Queries,
  journal: Journal,
  {date, entryId, drawIndex}: DailyPick,
): Promise<Entry | undefined> {
  if (date !== getToday(journal)) return drawEntry(db, journal, drawIndex + 1);
  if (entryId === null) return undefined;
  const entry = await db
    .select()
    .from(entries)
    .where(and(IS_RESURFACEABLE, eq(entries.id, entryId)))
    .get();
  // A replacement repeats the draw, so check-ins keep alternating.
  return entry ?? drawEntry(db, journal, drawIndex);
}

/** Returns an entry whose reminder is due, or else today's pick, which the first call stores. */
export function loadResurfacing(journal: Journal): Promise<Resurfacing> {
  return journal.database.write(async (db) => {
    const today = getToday(journal);
    const pick = await readStoredValue(db, storedDailyPick);
    const entry = (await selectDueEntry(db, today)) ?? (await selectPickedEntry(db, journal, pick));
    if (entry) return {entry};
    const isAnswered = pick.date === today && pick.entryId === null;
    return {entry: null, isAnswered, nextDate: await selectNextDate(db)};
  });
}

/** Replaces today's answered pick, if another entry is eligible. */
export function drawNextEntry(journal: Journal): Promise<void> {
  return journal.database.write(async (db) => {
    const {drawIndex} = await readStoredValue(db, storedDailyPick);
    await drawEntry(db, journal, drawIndex + 1);
  });
}

/** Marks the entry resurfaced and today's prompt answered. A null `followUp` is a skip. */
export function answerPrompt(
  journal: Journal,
  entryId: string,
  followUp: FollowUpInput | null,
): Promise<void> {
  return journal.database.write(async (db) => {
    const entry = await selectEntry(db, entryId);
    if (!entry) throw new Error(`entryId ${entryId} does not exist`);
    if (followUp) await applyFollowUp(db, journal, entryId, followUp);

    const now = journal.clock.getTime();
    const today = getToday(journal);
    const isReminderDue = entry.reminderDate !== null && entry.reminderDate <= today;
    const changes = {
      lastResurfacedAt: now,
      resurfaceCount: entry.resurfaceCount + 1,
      reminderDate: isReminderDue ? null : entry.reminderDate,
    };
    await updateEntryRow(db, entryId, changes, now);
    const pick = await readStoredValue(db, storedDailyPick);
    await writeStoredValue(db, storedDailyPick, {...pick, date: today, entryId: null});
  });
}

export type ResurfacingPreference = Pick<Entry, 'isResurfacingDisabled' | 'reminderDate'>;

export async function setResurfacingPreference(
  journal: Journal,
  entryId: string,
  {isResurfacingDisabled, reminderDate}: ResurfacingPreference,
): Promise<void> {
  await journal.database.write((db) =>
    updateEntryRow(db, entryId, {isResurfacingDisabled, reminderDate}, journal.clock.getTime()),
  );
}
