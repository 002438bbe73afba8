import {toCalendarDate} from '@hitherto/domain/dates/calendarDate';
import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {useJournal, useToday} from '@/context/journal';
import {formatCount, formatShortDate} from '@/lib/formatting';

/** Returns a function that gives "Just now", "2 hours ago", "Yesterday" or "Nov 2". */
export function useFormatAge(): (instant: number) => string {
  const {clock} = useJournal();
  const today = useToday();

  function formatAge(instant: number): string {
    const ageMs = clock.getTime() - instant;
    if (ageMs < millisecondsInMinute) return 'Just now';
    if (ageMs < millisecondsInHour) return `${Math.floor(ageMs / millisecondsInMinute)} min ago`;
    const date = toCalendarDate(instant);
    if (date !== today) return formatShortDate(date, today);
    return `${formatCount(Math.floor(ageMs / millisecondsInHour), 'hour')} ago`;
  }
  // No-break spaces keep the age on one line in a narrow byline.
  return (instant) => formatAge(instant).replaceAll(' ', '\u00a0');
}
