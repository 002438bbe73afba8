import {addMonths} from 'date-fns/addMonths';
import {type CalendarDate, parseCalendarDate, toCalendarDate} from '../dates/calendarDate';

export const CHART_MONTH_COUNT = 12;

export interface MonthBucket {
  /** The first day of the month. */
  monthStart: CalendarDate;
  entryIndexes: number[];
}

export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(`${date.slice(0, 7)}-01`), monthOffset));
}

/** The first page ends `today`, unless that would leave out the theme's latest entry. */
export function getChartEndDate(latestEntryDate: CalendarDate, today: CalendarDate): CalendarDate {
  const firstMonthStart = getMonthStart(today, 1 - CHART_MONTH_COUNT);
  return latestEntryDate >= firstMonthStart && latestEntryDate <= today ? today : latestEntryDate;
}

export function filterByMonth(
  entryIndexes: number[],
  entryDates: CalendarDate[],
  monthStart: CalendarDate,
): number[] {
  const monthPrefix = monthStart.slice(0, 7);
  return entryIndexes.filter((entryIndex) => entryDates[entryIndex]!.startsWith(monthPrefix));
}

/** Groups `entryIndexes` into the CHART_MONTH_COUNT months that end with the month of `endDate`. */
export function groupByMonth(
  entryIndexes: number[],
  entryDates: CalendarDate[],
  endDate: CalendarDate,
): MonthBucket[] {
  return Array.from({length: CHART_MONTH_COUNT}, (_, monthIndex) => {
    const monthStart = getMonthStart(endDate, monthIndex + 1 - CHART_MONTH_COUNT);
    return {monthStart, entryIndexes: filterByMonth(entryIndexes, entryDates, monthStart)};
  });
}
