import type {User} from 'firebase/auth';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Dialog} from '@/components/ui/Dialog';
import {useIsAuthenticated, useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {isAuthNetworkError} from '@/features/auth/authService';
import {getRefusalReason} from '@/lib/firebase/callFunction';
import {cancelDeletion, deleteServerAccount} from './accountDeletion';
import {useEraseJournal} from './useEraseJournal';

const UNREACHABLE_MESSAGE = 'We can’t reach the server. Please try again.';

function KeepAccountButton({user}: {user: User}): ReactElement {
  const journal = useJournal();
  const keepAccount = useAction(
    async () => {
      await cancelDeletion(journal, user);
      showToast({message: 'Your account wasn’t deleted'});
    },
    (error) => {
      const message = isAuthNetworkError(error)
        ? UNREACHABLE_MESSAGE
        : 'Your account is already gone. You can still save a backup of your journal.';
      showToast({message, tone: 'error'});
    },
  );
  return (
    <Button
      label="Keep my account"
      variant="text"
      isLoading={keepAccount.isRunning}
      onPress={keepAccount.run}
    />
  );
}

/** A deleted account cannot reauthenticate, so finishing uses the ID token that is left, if any. */
export function InterruptedDeletionCard(): ReactElement {
  const {auth, functions} = useServices().firebase;
  const journal = useJournal();
  const isAuthenticated = useIsAuthenticated();
  const [isConfirming, setIsConfirming] = useState(false);
  const eraseJournal = useEraseJournal(
    isAuthenticated ? 'Your account has been deleted' : 'Your journal has been erased',
  );

  const finishDeletion = useAction(
    async () => {
      if (isAuthenticated) await deleteServerAccount(journal, functions);
      await eraseJournal.run();
    },
    (error) => {
      const message = getRefusalReason(error)
        ? 'Your account wasn’t deleted. Choose “Delete my account” to start again.'
        : UNREACHABLE_MESSAGE;
      showToast({message, tone: 'error'});
    },
  );

  return (
    <Card isFeatured>
      <AppText role="heading" variant="cardTitle">
        Deletion was interrupted
      </AppText>
      <AppText color="textSecondary">
        {isAuthenticated
          ? 'Your account may already be gone, and your journal is still on this phone.'
          : 'Your account seems to be gone, and your journal is still on this phone. If you can still sign in afterward, delete the account again.'}
      </AppText>
      <Button label="Finish deleting" variant="destructive" onPress={() => setIsConfirming(true)} />
      {isAuthenticated && auth.currentUser && <KeepAccountButton user={auth.currentUser} />}
      {isConfirming && (
        <Dialog
          icon="trash"
          title="Finish deleting?"
          message="Your journal will be erased from this phone. This can’t be undone."
          confirmLabel="Delete forever"
          isDestructive
          isLoading={finishDeletion.isRunning}
          onConfirm={finishDeletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
