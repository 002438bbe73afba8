import {Platform} from 'react-native';
import {
  createWorkletRuntime,
  scheduleOnRN,
  scheduleOnRuntime,
  type WorkletRuntime,
} from 'react-native-worklets';

let timerRuntime: WorkletRuntime | undefined;

/** A worker runtime times its timeouts on its own thread, and not by the activity's frames. */
function setWorkerTimeout(callback: () => void, delayMs: number): void {
  timerRuntime ??= createWorkletRuntime({name: 'backgroundInterval'});
  scheduleOnRuntime(timerRuntime, () => {
    'worklet';
    setTimeout(() => scheduleOnRN(callback), delayMs);
  });
}

/**
 * Like `setInterval`, which Android suspends while the app is in the background. This one runs for
 * as long as the process does. Returns the function that stops it.
 */
export function startBackgroundInterval(callback: () => void, intervalMs: number): () => void {
  const scheduleTimeout = Platform.OS === 'android' ? setWorkerTimeout : setTimeout;
  let isStopped = false;

  function handleTimeout(): void {
    if (isStopped) return;
    scheduleTimeout(handleTimeout, intervalMs);
    callback();
  }

  scheduleTimeout(handleTimeout, intervalMs);
  return () => void (isStopped = true);
}
