import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {z} from 'zod';

/** A day as `YYYY-MM-DD`. It has no time zone, and sorts chronologically as a string. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso.date('Choose a date.');

/** Returns the day that `instant` falls on in the local time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local midnight of `calendarDate`; `new Date(calendarDate)` would give UTC midnight. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}
