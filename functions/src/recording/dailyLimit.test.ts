import {MAX_DAILY_TRANSCRIPTION_SEC} from '@hitherto/domain/recording/limits';
import {millisecondsInHour} from 'date-fns/constants';
import {randomUUID} from 'node:crypto';
import {firestore} from '../lib/firestore';
import {expectRefusal} from '../lib/testing/callableHelpers';
import {runWithinDailyLimit} from './dailyLimit';

const START_TIME = Date.UTC(2027, 0, 10, 23, 30);

function charge(uid, durationSec, elapsedHours = 0, task = async () => 'done') {
  const now = START_TIME + elapsedHours * millisecondsInHour;
  return runWithinDailyLimit({uid, durationSec, now}, task);
}

async function createExhaustedUser() {
  const uid = randomUUID();
  await charge(uid, MAX_DAILY_TRANSCRIPTION_SEC);
  return uid;
}

afterAll(() => firestore.terminate());

test('refuses one second over the limit without running the task', async () => {
  const task = jest.fn();
  await expectRefusal(charge(await createExhaustedUser(), 1, 0, task), 'rate_limited');
  expect(task).not.toHaveBeenCalled();
});

test('does not reset at midnight', async () => {
  await expectRefusal(charge(await createExhaustedUser(), 1, 23), 'rate_limited');
});

test('allows the full limit again 24 hours later', async () => {
  expect(await charge(await createExhaustedUser(), MAX_DAILY_TRANSCRIPTION_SEC, 24)).toBe('done');
});

test('refunds a task that fails', async () => {
  const uid = randomUUID();
  const failTask = () => Promise.reject(new Error('engine crashed'));
  await expect(charge(uid, MAX_DAILY_TRANSCRIPTION_SEC, 0, failTask)).rejects.toThrow('crashed');
  expect(await charge(uid, MAX_DAILY_TRANSCRIPTION_SEC)).toBe('done');
});

test('lets only one of two concurrent calls take the remaining time', async () => {
  const uid = randomUUID();
  const results = await Promise.allSettled(
    [1, 2].map(() => charge(uid, MAX_DAILY_TRANSCRIPTION_SEC)),
  );
  expect(results.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
