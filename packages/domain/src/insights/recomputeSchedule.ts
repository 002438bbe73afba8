import {MIN_RECOMPUTE_INTERVAL_MS} from './limits';

/** Returns the time until the next computation on demand. A clock that was set back gives 0. */
export function getRecomputeDelayMs(lastRunAt: number | null, now: number): number {
  if (lastRunAt === null || now < lastRunAt) return 0;
  return Math.max(0, lastRunAt + MIN_RECOMPUTE_INTERVAL_MS - now);
}
