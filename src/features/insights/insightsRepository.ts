import {type CalendarDate, toCalendarDate} from '@hitherto/domain/dates/calendarDate';
import type {EntryStatus} from '@hitherto/domain/entries/entryTypes';
import type {Theme} from '@hitherto/domain/insights/computePatterns';
import type {HiddenTheme} from '@hitherto/domain/insights/hiddenTheme';
import {MIN_PATTERN_ENTRY_COUNT} from '@hitherto/domain/insights/limits';
import {
  selectVisiblePatterns,
  type VisiblePatterns,
} from '@hitherto/domain/insights/visiblePatterns';
import {isNull, sql} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {entries} from '@/lib/database/schema/journal';
import {readStoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';
import {storedHiddenThemes, storedInsightsResult} from './storedValues';

export interface Insights {
  entryCount: number;
  statusCounts: Record<EntryStatus, number>;
  hiddenThemes: HiddenTheme[];
  /** Null until a computation has counted enough of the existing entries. */
  result: {patterns: VisiblePatterns; computedAt: number} | null;
}

/** One JSON array per status, which is several times faster to read than one row per entry. */
async function listEntryIdsByStatus(db: Queries): Promise<Record<EntryStatus, string[]>> {
  const rows = await db
    .select({
      status: entries.status,
      entryIds: sql`json_group_array(${entries.id})`.mapWith((json): string[] => JSON.parse(json)),
    })
    .from(entries)
    .where(isNull(entries.deletedAt))
    .groupBy(entries.status);
  const storedIds = Object.fromEntries(rows.map(({status, entryIds}) => [status, entryIds]));
  return {needs_prayer: [], in_progress: [], fulfilled: [], ...storedIds};
}

/** Reads the stored result, less deleted entries and hidden themes. It never recomputes. */
export async function loadInsights(journal: Journal): Promise<Insights> {
  const {idsByStatus, hiddenThemes, stored} = await journal.database.read(async (db) => ({
    idsByStatus: await listEntryIdsByStatus(db),
    hiddenThemes: await readStoredValue(db, storedHiddenThemes),
    stored: await readStoredValue(db, storedInsightsResult),
  }));
  const existingEntryIds = new Set(Object.values(idsByStatus).flat());
  const hiddenTermKeys = new Set(hiddenThemes.flatMap(({termKeys}) => termKeys));
  const result = stored && {
    patterns: selectVisiblePatterns(stored.patterns, {existingEntryIds, hiddenTermKeys}),
    computedAt: stored.computedAt,
  };

  return {
    entryCount: existingEntryIds.size,
    statusCounts: {
      needs_prayer: idsByStatus.needs_prayer.length,
      in_progress: idsByStatus.in_progress.length,
      fulfilled: idsByStatus.fulfilled.length,
    },
    hiddenThemes,
    result: result && result.patterns.entryCount >= MIN_PATTERN_ENTRY_COUNT ? result : null,
  };
}

/** A visit recomputes when the journal has enough entries and no result from `today`. */
export function isRecomputeDue({entryCount, result}: Insights, today: CalendarDate): boolean {
  if (entryCount < MIN_PATTERN_ENTRY_COUNT) return false;
  return !result || toCalendarDate(result.computedAt) !== today;
}

function replaceHiddenTheme(
  journal: Journal,
  themeKey: string,
  replacements: HiddenTheme[],
): Promise<void> {
  return journal.database.write(async (db) => {
    const hiddenThemes = await readStoredValue(db, storedHiddenThemes);
    const otherThemes = hiddenThemes.filter(({key}) => key !== themeKey);
    await writeStoredValue(db, storedHiddenThemes, [...otherThemes, ...replacements]);
  });
}

export function hideTheme(journal: Journal, {key, label, terms}: Theme): Promise<void> {
  return replaceHiddenTheme(journal, key, [{key, label, termKeys: terms.map((term) => term.key)}]);
}

export function unhideTheme(journal: Journal, themeKey: string): Promise<void> {
  return replaceHiddenTheme(journal, themeKey, []);
}
