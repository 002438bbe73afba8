import {
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@hitherto/domain/dates/calendarDate';
import {MIN_PATTERN_ENTRY_COUNT} from '@hitherto/domain/insights/limits';
import {millisecondsInMinute} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {formatCount, formatShortDate} from '@/lib/formatting';

const MAX_DAY_PRECISION_DAYS = 45;

/** "2 more entries" */
export function formatMissingEntryCount(entryCount: number): string {
  return formatCount(MIN_PATTERN_ENTRY_COUNT - entryCount, 'more entry', 'more entries');
}

export function describeMissingEntries(entryCount: number): string {
  return `Add ${formatMissingEntryCount(entryCount)} to see patterns.`;
}

export function describeRefreshDelay(delayMs: number): string {
  const minuteCount = Math.ceil(delayMs / millisecondsInMinute);
  return `You can refresh again in ${formatCount(minuteCount, 'minute')}.`;
}

/** "Updated today at 8:05 AM" */
export function describeComputedAt(computedAt: number, today: CalendarDate): string {
  const day = formatShortDate(toCalendarDate(computedAt), today);
  const isRelative = !/\d/.test(day);
  return `Updated ${isRelative ? day.toLowerCase() : day} at ${format(computedAt, 'h:mm a')}`;
}

/** "May – July 2026", or "May 3 – May 21, 2026" for a short range. */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  const [start, end] = [parseCalendarDate(startDate), parseCalendarDate(endDate)];
  const isShort = differenceInCalendarDays(end, start) <= MAX_DAY_PRECISION_DAYS;
  const [pattern, patternWithYear] = isShort ? ['MMM d', 'MMM d, yyyy'] : ['MMMM', 'MMMM yyyy'];
  const isOneYear = start.getFullYear() === end.getFullYear();
  return `${format(start, isOneYear ? pattern : patternWithYear)} – ${format(end, patternWithYear)}`;
}

/** "Entries with “door” or “keys” in their words or tags." */
export function describeCountedWords(words: string[]): string {
  const quotedWords = words.map((word) => `“${word}”`);
  const alternatives = [quotedWords.slice(0, -1).join(', '), quotedWords.at(-1)].filter(Boolean);
  return `Entries with ${alternatives.join(' or ')} in their words or tags.`;
}

export function formatPersonCount(personCount: number): string {
  return formatCount(personCount, 'person', 'people');
}

/** "with river, boat", for the words of a theme that its label does not name. */
export function describeOtherWords(label: string, words: string[]): string | undefined {
  const otherWords = words.slice(1).filter((word) => !label.endsWith(` and ${word}`));
  return otherWords.length > 0 ? `with ${otherWords.join(', ')}` : undefined;
}
