import {router} from 'expo-router';
import {useJournal} from '@/context/journal';
import {useSession} from '@/context/session';
import {showToast} from '@/context/toast';
import {type Action, useAction} from '@/context/useAction';
import {eraseJournal} from './accountDeletion';

/** Ends on Sign-in, and shows `successMessage` there. */
export function useEraseJournal(successMessage: string): Action<[]> {
  const journal = useJournal();
  const session = useSession();

  function endSession(): Promise<void> {
    // The next account to sign in must not land on this screen.
    router.dismissTo('/');
    return session.end();
  }

  return useAction(async () => {
    await eraseJournal(journal, {end: endSession});
    showToast({message: successMessage});
  }, 'Your journal wasn’t fully erased from this phone. Please try again.');
}
