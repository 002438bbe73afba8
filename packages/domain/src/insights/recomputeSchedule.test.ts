import {getRecomputeDelayMs, isRecomputeDue} from './recomputeSchedule';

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

test('is not due again on the same day', () => {
  expect(isRecomputeDue(MORNING, 5, new Date(2027, 0, 10, 23, 59).getTime())).toBe(false);
});

test('is due just after local midnight', () => {
  expect(isRecomputeDue(MORNING, 5, new Date(2027, 0, 11, 0, 1).getTime())).toBe(true);
});

test('is due when fewer than five counted entries remain', () => {
  expect(isRecomputeDue(MORNING, 4, MORNING)).toBe(true);
});
