import type {Clock} from '@/lib/services';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `time`, until the app restarts. */
  setTime(time: number): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    setTime(time) {
      offsetMs = time - Date.now();
    },
  };
}
