import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

let requestCount = 0;

/** Stops the screen from locking by itself, if the system allows it, until the result is called. */
export function keepScreenAwake(): () => void {
  const tag = `keepScreenAwake-${++requestCount}`;
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
