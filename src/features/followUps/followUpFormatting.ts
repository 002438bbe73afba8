import {type CalendarDate, parseCalendarDate} from '@hitherto/domain/dates/calendarDate';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMonths} from 'date-fns/differenceInMonths';
import {format} from 'date-fns/format';
import {formatCount, formatShortDate} from '@/lib/formatting';

/** "5 days", "3 weeks", "8 months", "2 years, 1 month", rounded down. Null when no day has passed. */
export function formatElapsedTime(startDate: CalendarDate, endDate: CalendarDate): string | null {
  const start = parseCalendarDate(startDate);
  const end = parseCalendarDate(endDate);
  const dayCount = differenceInCalendarDays(end, start);
  const monthCount = differenceInMonths(end, start);

  if (dayCount < 1) return null;
  if (dayCount < 21) return formatCount(dayCount, 'day');
  if (monthCount < 2) return formatCount(Math.floor(dayCount / 7), 'week');
  if (monthCount < 12) return formatCount(monthCount, 'month');
  const years = formatCount(Math.floor(monthCount / 12), 'year');
  return monthCount % 12 === 0 ? years : `${years}, ${formatCount(monthCount % 12, 'month')}`;
}

/** "8 months ago", or "today". */
export function formatTimeAgo(date: CalendarDate, today: CalendarDate): string {
  const elapsedTime = formatElapsedTime(date, today);
  return elapsedTime ? `${elapsedTime} ago` : 'today';
}

/** "Oct 19", "Oct 3 – 19", "Jun – Oct", "Jun – Oct 2025" or "2025 – 2026". */
export function formatDateRange(
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  today: CalendarDate,
): string {
  if (firstDate === lastDate) return formatShortDate(lastDate, today);
  const first = parseCalendarDate(firstDate);
  const last = parseCalendarDate(lastDate);
  const year = last.getFullYear();
  if (first.getFullYear() !== year) return `${first.getFullYear()} – ${year}`;

  const isCurrentYear = year === parseCalendarDate(today).getFullYear();
  if (first.getMonth() !== last.getMonth())
    return `${format(first, 'MMM')} – ${format(last, isCurrentYear ? 'MMM' : 'MMM yyyy')}`;
  return `${format(first, 'MMM d')} – ${format(last, isCurrentYear ? 'd' : 'd, yyyy')}`;
}

/** "Prayed once", "Prayed 6 times" */
export function formatPrayerCount(prayerCount: number): string {
  return prayerCount === 1 ? 'Prayed once' : `Prayed ${formatCount(prayerCount, 'time')}`;
}
