import {millisecondsInMinute, minutesInHour} from 'date-fns/constants';
import {type CalendarDate, toCalendarDate} from '../../dates/calendarDate';

// Apple names a zone without a region like this, and Intl does not accept the name.
const FIXED_ZONE_PATTERN = /^(?:GMT|UTC)([+-])(\d{1,2}):?(\d{2})?$/;

// Creating a formatter costs far more than using it. Null marks a zone that Intl rejected.
const formatters = new Map<string, Intl.DateTimeFormat | null>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    const fields = {year: 'numeric', month: '2-digit', day: '2-digit'} as const;
    return new Intl.DateTimeFormat('en-US', {timeZone, ...fields});
  } catch {
    return null;
  }
}

function getDateInZone(instant: number, timeZone: string): CalendarDate | null {
  const [, sign, hours, minutes = '0'] = FIXED_ZONE_PATTERN.exec(timeZone) ?? [];
  if (sign) {
    const offsetMinutes = (Number(hours) * minutesInHour + Number(minutes)) * Number(`${sign}1`);
    return new Date(instant + offsetMinutes * millisecondsInMinute).toISOString().slice(0, 10);
  }

  if (!formatters.has(timeZone)) formatters.set(timeZone, createFormatter(timeZone));
  const [month, day, year] = formatters.get(timeZone)?.format(instant).split('/') ?? [];
  return year ? `${year.padStart(4, '0')}-${month}-${day}` : null;
}

/** Returns the day that the writer saw: in the entry's zone, else at its offset, else on this phone. */
export function getEntryDate({
  creationDate,
  timeZone,
}: {
  creationDate: string;
  timeZone?: string;
}): CalendarDate {
  const instant = Date.parse(creationDate);
  const dateInZone = timeZone ? getDateInZone(instant, timeZone) : null;
  if (dateInZone) return dateInZone;
  return creationDate.endsWith('Z') ? toCalendarDate(instant) : creationDate.slice(0, 10);
}
