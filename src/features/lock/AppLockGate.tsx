import {type ReactElement, type ReactNode, useEffect} from 'react';
import {BackHandler, Keyboard} from 'react-native';
import {CoverableWindow, WindowCoverContext} from '@/components/ui/WindowCover';
import {useStoredValue} from '@/context/journal';
import {useServices} from '@/context/services';
import {hideToast, showToast} from '@/context/toast';
import {useAndroidBack} from '@/lib/device/useAndroidBack';
import {LockScreen} from './LockScreen';
import {storedLockDelayMs} from './lockSettings';
import {useAppLock} from './useAppLock';

function usePreviewHiding(isHidden: boolean): void {
  const {deviceLock} = useServices();
  useEffect(() => {
    if (!isHidden) return;
    deviceLock
      .setIsPreviewHidden(true)
      .catch(() => showToast({message: 'The app switcher may show your journal.', tone: 'error'}));
    // A failure here leaves the preview hidden, which is the safe state.
    return () => void deviceLock.setIsPreviewHidden(false).catch(() => undefined);
  }, [deviceLock, isHidden]);
}

interface LockableWindowProps {
  delayMs: number | null;
  children: ReactNode;
}

function LockableWindow({delayMs, children}: LockableWindowProps): ReactElement {
  const {status, unlock} = useAppLock(delayMs);
  const isLocked = status === 'locked';
  usePreviewHiding(delayMs !== null);
  useAndroidBack(isLocked, BackHandler.exitApp);
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    hideToast();
  }, [isLocked]);

  const cover = status === 'open' ? null : <LockScreen onUnlock={isLocked ? unlock : undefined} />;
  return (
    <WindowCoverContext value={cover}>
      <CoverableWindow>{children}</CoverableWindow>
    </WindowCoverContext>
  );
}

/** Covers `children` without unmounting them, so a draft, a picker or a recording goes on. */
export function AppLockGate({children}: {children: ReactNode}): ReactElement | null {
  const delay = useStoredValue(storedLockDelayMs);
  if (delay.isLoadingError) throw delay.error;
  if (delay.isPending) return null;
  return <LockableWindow delayMs={delay.data}>{children}</LockableWindow>;
}
