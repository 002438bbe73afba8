import {setTimeout as setWorkerTimeout} from 'node:timers';
import {setTimeout as sleep} from 'node:timers/promises';

let startBackgroundInterval;

// The app's own timers are fake and never advance, as in Android's background.
beforeEach(() => {
  jest.useFakeTimers();
  jest.doMock('react-native', () => ({Platform: {OS: 'android'}}));
  jest.doMock('react-native-worklets', () => ({
    createWorkletRuntime: () => ({}),
    scheduleOnRN: (callback) => callback(),
    scheduleOnRuntime(_runtime, worklet) {
      const appSetTimeout = globalThis.setTimeout;
      globalThis.setTimeout = setWorkerTimeout;
      worklet();
      globalThis.setTimeout = appSetTimeout;
    },
  }));
  ({startBackgroundInterval} = require('./backgroundInterval'));
});
afterEach(() => jest.useRealTimers());

test('repeats until it is stopped, while the timers of the app are suspended', async () => {
  let callCount = 0;

  await new Promise<void>((resolve) => {
    const stopInterval = startBackgroundInterval(() => {
      if (++callCount < 3) return;
      stopInterval();
      resolve();
    }, 1);
  });
  await sleep(20);

  expect(callCount).toBe(3);
});
