import {toCalendarDate} from '../dates/calendarDate';
import {MIN_PATTERN_ENTRY_COUNT, MIN_RECOMPUTE_INTERVAL_MS} from './limits';

/** Returns the time until the next computation on demand. A clock that was set back gives 0. */
export function getRecomputeDelayMs(lastRunAt: number | null, now: number): number {
  if (lastRunAt === null || now < lastRunAt) return 0;
  return Math.max(0, lastRunAt + MIN_RECOMPUTE_INTERVAL_MS - now);
}

/** `countedEntryCount` is the number of the result's entries that still exist. */
export function isRecomputeDue(
  computedAt: number,
  countedEntryCount: number,
  now: number,
): boolean {
  return (
    countedEntryCount < MIN_PATTERN_ENTRY_COUNT ||
    toCalendarDate(computedAt) !== toCalendarDate(now)
  );
}
