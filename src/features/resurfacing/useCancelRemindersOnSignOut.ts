import {useEffect} from 'react';
import {useServices} from '@/context/services';
import {useSessionState} from '@/context/session';
import {cancelReminders} from './reminderScheduler';

/** Call it above the journal, so that it also covers a sign-out from a locked or failed session. */
export function useCancelRemindersOnSignOut(): void {
  const {notifications} = useServices();
  const isSignedOut = useSessionState().status === 'signedOut';
  useEffect(() => {
    // After a failure, the next launch or sign-in cancels again.
    if (isSignedOut) cancelReminders(notifications).catch(() => undefined);
  }, [isSignedOut, notifications]);
}
