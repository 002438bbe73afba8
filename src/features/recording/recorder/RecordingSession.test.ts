import {FakeRecorder} from '../../../../dev/testing/audio/FakeRecorder';
import {RecordingSession} from './RecordingSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startInterval(callback, intervalMs) {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}

async function createSession({isAndroid = false} = {}) {
  const recorder = new FakeRecorder();
  await recorder.prepareToRecordAsync();
  const clock = {getTime: () => Date.now()};
  const session = new RecordingSession(recorder as never, {
    maxDurationSec: 180,
    clock,
    isAndroid,
    startInterval,
  });

  async function advanceTime(elapsedSec) {
    for (let second = 0; second < elapsedSec; second++) {
      recorder.advanceTime(1);
      await jest.advanceTimersByTimeAsync(1000);
    }
  }
  return {recorder, session, advanceTime};
}

async function startSession(options?) {
  const context = await createSession(options);
  return {...context, result: context.session.record({isForegroundOnly: false})};
}

test('reports the duration that the recorder had before it stopped', async () => {
  const {recorder, session, advanceTime, result} = await startSession();
  await advanceTime(12);

  session.stop('user');

  expect(await result).toMatchObject({stopReason: 'user', durationSec: 12, uri: recorder.uri});
});

test('keeps the clip when a call pauses the recorder at 40 s', async () => {
  const {recorder, advanceTime, result} = await startSession();
  await advanceTime(40);

  recorder.pause();
  await advanceTime(5);

  expect(await result).toMatchObject({
    stopReason: 'interruption',
    durationSec: 40,
    uri: recorder.uri,
  });
});

describe.each([false, true])('isAndroid %s', (isAndroid) => {
  test('stops at the cap and keeps the clip', async () => {
    const {recorder, advanceTime, result} = await startSession({isAndroid});

    await advanceTime(185);

    expect(await result).toMatchObject({stopReason: 'cap', uri: recorder.uri});
  });

  test('pausing and resuming neither lifts nor lowers the cap', async () => {
    const {recorder, session, advanceTime} = await startSession({isAndroid});
    await advanceTime(100);
    session.pause();
    await advanceTime(30);
    session.resume();

    await advanceTime(79);
    expect(recorder.isRecording).toBe(true);
    await advanceTime(1);
    expect(recorder.isRecording).toBe(false);
  });

  test('resumes after a pause that is longer than the remaining time', async () => {
    const {recorder, session, advanceTime} = await startSession({isAndroid});
    await advanceTime(165);
    session.pause();
    await advanceTime(30);

    session.resume();

    expect(recorder.isRecording).toBe(true);
  });
});

test('closes the file when the app leaves the foreground during a pause', async () => {
  const {recorder, session, advanceTime, result} = await startSession();
  await advanceTime(40);
  session.pause();

  session.setIsInBackground(true);

  expect(await result).toMatchObject({
    stopReason: 'background',
    durationSec: 40,
    uri: recorder.uri,
  });
});

test('publishes no live levels in the background', async () => {
  const {session, advanceTime} = await startSession();

  session.setIsInBackground(true);
  await advanceTime(5);

  expect(session.store.getState()).toMatchObject({durationSec: 5, liveLevels: []});
});

test('stops at the cap on Android while JavaScript timers are suspended', async () => {
  const {recorder, session, advanceTime, result} = await startSession({isAndroid: true});
  await advanceTime(10);
  session.pause();
  session.resume();

  jest.setSystemTime(Date.now() + 170_000);
  recorder.advanceTime(170);

  expect(await result).toMatchObject({stopReason: 'cap', durationSec: 180});
});

test("counts the unpolled time when Android's notification stops the recording", async () => {
  const {recorder, advanceTime, result} = await startSession({isAndroid: true});
  await advanceTime(10);

  jest.setSystemTime(Date.now() + 50_000);
  await recorder.stop();

  expect(await result).toMatchObject({stopReason: 'interruption', durationSec: 60});
});

test('stops when a call mutes the microphone on Android, in the background too', async () => {
  const {recorder, session, advanceTime, result} = await startSession({isAndroid: true});
  session.setIsInBackground(true);
  await advanceTime(40);

  recorder.meteringDb = -160;
  await advanceTime(15);

  expect(await result).toMatchObject({stopReason: 'interruption', durationSec: 50});
});

test('keeps recording in a quiet room', async () => {
  const {recorder, advanceTime} = await startSession({isAndroid: true});

  recorder.meteringDb = -85;
  await advanceTime(60);

  expect(recorder.isRecording).toBe(true);
});

test('pauses again when the system resumes a recording that the user had paused', async () => {
  const {recorder, session, advanceTime} = await startSession();
  session.pause();

  recorder.record();
  await advanceTime(1);

  expect(recorder.isRecording).toBe(false);
});

test('reports no file after an encoder error', async () => {
  const {recorder, result} = await startSession();

  recorder.fail();

  expect(await result).toMatchObject({stopReason: 'interruption', uri: null});
});

test('ends without a file, and waits for no timer, when the recorder was released', async () => {
  const {recorder, session, result} = await startSession();

  recorder.release();
  session.stop('interruption');

  expect((await result).uri).toBeNull();
});

test('never starts after a stop that came while the recorder was being prepared', async () => {
  const {recorder, session} = await createSession();
  session.stop('user');

  const {stopReason} = await session.record({isForegroundOnly: false});

  expect(stopReason).toBe('discard');
  expect(recorder.isRecording).toBe(false);
});
