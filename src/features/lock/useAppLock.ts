import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useServices} from '@/context/services';
import {useAction} from '@/context/useAction';
import {useAppStateChange} from '@/lib/device/useAppStateChange';
import {isLockDue} from './lockSettings';

interface AppLock {
  /** `away`: unlocked, but not in the foreground, so the app switcher may show the window. */
  status: 'open' | 'away' | 'locked';
  unlock: () => void;
}

/** Starts locked when the lock is on, and prompts once each time that it locks. */
export function useAppLock(delayMs: number | null): AppLock {
  const {deviceLock, clock} = useServices();
  const isEnabled = delayMs !== null;
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isAway, setIsAway] = useState(false);
  const backgroundedAt = useRef<number | null>(null);

  const unlock = useAction(async () => {
    // Removing the phone's passcode takes knowing it, and must not shut the owner out for good.
    if ((await deviceLock.authenticate('Unlock your journal')) !== 'failure') setIsLocked(false);
  }, 'Unlocking didn’t work. Please try again.');

  useAppStateChange((status) => {
    setIsAway(status !== 'active');
    // Android's passcode prompt sends the app to the background, which must not lock it again.
    if (status === 'background' && isEnabled && !isLocked) {
      backgroundedAt.current ??= clock.getTime();
    }
    if (status !== 'active' || backgroundedAt.current === null) return;
    if (isEnabled && isLockDue(clock.getTime() - backgroundedAt.current, delayMs)) {
      setIsLocked(true);
    }
    backgroundedAt.current = null;
  });

  const promptToUnlock = useEffectEvent(unlock.run);
  useEffect(() => {
    if (isLocked) void promptToUnlock();
  }, [isLocked]);

  if (isLocked) return {status: 'locked', unlock: unlock.run};
  return {status: isEnabled && isAway ? 'away' : 'open', unlock: unlock.run};
}
