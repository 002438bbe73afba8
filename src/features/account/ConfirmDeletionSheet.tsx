import {zodResolver} from '@hookform/resolvers/zod';
import type {User} from 'firebase/auth';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Notice, OfflineNotice} from '@/components/ui/Notice';
import {Sheet} from '@/components/ui/Sheet';
import {useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {showToast} from '@/context/toast';
import {CREDENTIAL_SCHEMAS, requestPasswordReset} from '@/features/auth/authService';
import {PasswordField} from '@/features/auth/PasswordField';
import {useAuthAttempt} from '@/features/auth/useAuthAttempt';
import {deleteServerAccount} from './accountDeletion';
import {
  hasPassword,
  reauthenticateWithGoogle,
  reauthenticateWithPassword,
} from './reauthentication';
import {useEraseJournal} from './useEraseJournal';

interface ConfirmDeletionSheetProps {
  user: User;
  onClose: () => void;
}

export function ConfirmDeletionSheet({
  user,
  onClose,
}: ConfirmDeletionSheetProps): ReactElement | null {
  const {firebase, googleSignIn} = useServices();
  const journal = useJournal();
  const eraseJournal = useEraseJournal('Your account has been deleted');
  const {run, isRunning, failure} = useAuthAttempt();
  const [isGooglePromptOpen, setIsGooglePromptOpen] = useState(false);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(CREDENTIAL_SCHEMAS.signIn),
    defaultValues: {email: journal.email, password: ''},
  });

  function deleteAccount(reauthenticate: () => Promise<void>): Promise<void> {
    return run(async () => {
      await reauthenticate();
      try {
        await deleteServerAccount(journal, firebase.functions);
        await eraseJournal.run();
      } catch {
        showToast({message: 'Deleting your account didn’t finish.', tone: 'error'});
      }
      // After a failure the screen offers to finish, because reauthenticating may no longer work.
      onClose();
    });
  }

  function sendResetLink(): Promise<void> {
    return run(async () => {
      await requestPasswordReset(firebase.auth, journal.email);
      showToast({message: 'A reset link is on its way to your email'});
    });
  }

  function showGooglePrompt(): Promise<void> {
    setIsGooglePromptOpen(true);
    return reauthenticateWithGoogle(user, googleSignIn).finally(() => setIsGooglePromptOpen(false));
  }

  const confirm = hasPassword(user)
    ? handleSubmit(({password}) => deleteAccount(() => reauthenticateWithPassword(user, password)))
    : () => deleteAccount(showGooglePrompt);

  // iOS presents the prompt behind an open Sheet.
  if (isGooglePromptOpen) return null;
  return (
    <Sheet
      title="Confirm it’s you"
      onClose={() => {
        if (!isRunning) onClose();
      }}
      footer={
        <Button
          label="Delete forever"
          variant="destructive"
          isLoading={isRunning}
          onPress={confirm}
        />
      }
    >
      <AppText color="textSecondary">
        {hasPassword(user)
          ? `Enter the password for ${journal.email}. This can’t be undone.`
          : `Google will ask you to sign in as ${journal.email}. This can’t be undone.`}
      </AppText>
      {hasPassword(user) && (
        <>
          <PasswordField control={control} onSubmit={confirm} />
          <Button label="Forgot password?" variant="text" isCompact onPress={sendResetLink} />
        </>
      )}
      {failure?.reason === 'offline' && <OfflineNotice message="Connect to delete your account." />}
      {failure?.reason === 'refused' && (
        <Notice icon="alert-circle" color="error" title={failure.message} />
      )}
    </Sheet>
  );
}
