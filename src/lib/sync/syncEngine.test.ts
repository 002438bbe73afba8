import {FirebaseError} from 'firebase/app';
import {createTestJournal} from '../../../dev/testing/testJournal';
import {startSyncEngine} from './syncEngine';
import {appendSyncItem, listSyncItems, replaceSyncItems, retrySyncItems} from './syncQueue';

const REFUSAL = new FirebaseError('permission-denied', 'refused');

let journal, engine, send, onItemFailed, canSend;

beforeEach(async () => {
  journal = await createTestJournal();
  jest.useFakeTimers();
  send = jest.fn().mockResolvedValue(undefined);
  onItemFailed = jest.fn();
  canSend = true;
  const handlers = [
    {type: 'write', send},
    {type: 'upload', send, maxAttemptCount: 5},
  ];
  engine = startSyncEngine({context: {journal}, handlers, canSend: () => canSend, onItemFailed});
});

afterEach(() => {
  engine.stop();
  jest.useRealTimers();
});

async function enqueue(
  payload,
  {orderingKey = 'key', type = 'write', write = appendSyncItem} = {},
) {
  await journal.database.write((db) => write(db, {orderingKey, type, payload}));
  await jest.advanceTimersByTimeAsync(0);
}

const getSentPayloads = () => send.mock.calls.map(([payload]) => payload);
const listItems = () => listSyncItems(journal.database);

test('sends an item and dequeues it', async () => {
  await enqueue('a');
  expect(getSentPayloads()).toEqual(['a']);
  expect(await listItems()).toEqual([]);
});

test('sends nothing while paused, then replays in order', async () => {
  canSend = false;
  await enqueue('a');
  await enqueue('b');
  expect(send).not.toHaveBeenCalled();

  canSend = true;
  engine.resume();
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentPayloads()).toEqual(['a', 'b']);
});

test('times out after 10 s, keeps the item and sends it again', async () => {
  send.mockReturnValueOnce(new Promise(() => {}));
  await enqueue('a');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await listItems()).toMatchObject([{state: 'pending', attemptCount: 1}]);

  await jest.advanceTimersByTimeAsync(1_000);

  expect(getSentPayloads()).toEqual(['a', 'a']);
});

test('doubles the delay between attempts', async () => {
  send.mockRejectedValue(new Error('unavailable'));
  await enqueue('a');
  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 3_999);
  expect(send).toHaveBeenCalledTimes(3);
});

test('still sends an edit that was made during the upload of the previous one', async () => {
  let acknowledge;
  send.mockReturnValueOnce(new Promise((resolve) => (acknowledge = resolve)));
  await enqueue('old');
  await enqueue('new', {write: replaceSyncItems});

  acknowledge();
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentPayloads()).toEqual(['old', 'new']);
});

test('marks a refused item failed and reports it', async () => {
  send.mockRejectedValueOnce(REFUSAL);
  await enqueue('a');
  expect(await listItems()).toMatchObject([{state: 'failed'}]);
  expect(onItemFailed).toHaveBeenCalledTimes(1);
});

test('holds back the items behind a failed one, but no others', async () => {
  send.mockRejectedValueOnce(REFUSAL);
  await enqueue('refused');
  await enqueue('dependent');
  await enqueue('unrelated', {orderingKey: 'other'});
  expect(getSentPayloads()).toEqual(['refused', 'unrelated']);
});

test('sends a failed item again on Retry', async () => {
  send.mockRejectedValueOnce(REFUSAL);
  await enqueue('a');
  await retrySyncItems(journal.database, 'key');
  await jest.advanceTimersByTimeAsync(0);
  expect(await listItems()).toEqual([]);
});

test('fails an item after its maximum number of attempts', async () => {
  send.mockRejectedValue(new Error('unavailable'));
  await enqueue('a', {type: 'upload'});
  await jest.advanceTimersByTimeAsync(600_000);
  expect(await listItems()).toMatchObject([{state: 'failed', attemptCount: 5}]);
});

test('uses no attempt when the connection drops in mid-flight', async () => {
  send.mockImplementationOnce(async () => {
    canSend = false;
    throw new Error('offline');
  });
  await enqueue('a', {type: 'upload'});
  expect(await listItems()).toMatchObject([{state: 'pending', attemptCount: 0}]);
});

test('does not let a slow upload delay another type', async () => {
  send.mockReturnValueOnce(new Promise(() => {}));
  await enqueue('upload', {type: 'upload', orderingKey: 'media'});
  await enqueue('unshare');
  expect(getSentPayloads()).toEqual(['upload', 'unshare']);
});
