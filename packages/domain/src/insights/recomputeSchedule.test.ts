import {getRecomputeDelayMs} from './recomputeSchedule';

const MORNING = new Date(2027, 0, 10, 8).getTime();
const MINUTE_MS = 60_000;

test.each([
  ['before the first run', null, 0],
  ['20 minutes after a run', MORNING - 20 * MINUTE_MS, 40 * MINUTE_MS],
  ['an hour after a run', MORNING - 60 * MINUTE_MS, 0],
  ['after the clock was set back', MORNING + MINUTE_MS, 0],
])('returns the delay %s', (_, lastRunAt, expectedDelayMs) => {
  expect(getRecomputeDelayMs(lastRunAt, MORNING)).toBe(expectedDelayMs);
});
