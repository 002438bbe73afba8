import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
} from '@hitherto/domain/dates/calendarDate';
import {format} from 'date-fns/format';

/** "May 12, 2026" */
export function formatLongDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'MMMM d, yyyy');
}

/** "May 2026" */
export function formatMonth(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'MMMM yyyy');
}

/** "Today", "Yesterday", "Nov 2", or "Nov 2, 2025" outside the current year. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseCalendarDate(date), isCurrentYear ? 'MMM d' : 'MMM d, yyyy');
}

/** "1:07" */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** "1 entry", "1,200 entries" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}
