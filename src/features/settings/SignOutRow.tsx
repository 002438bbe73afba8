import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Dialog} from '@/components/ui/Dialog';
import {ListRow} from '@/components/ui/ListRow';
import {useSession} from '@/context/session';
import {useAction} from '@/context/useAction';
import {formatCount} from '@/lib/formatting';
import {useSyncStatus} from './useSyncStatus';

function SignOutWarning(): ReactElement | null {
  const {items = [], isSignInRequired} = useSyncStatus();
  if (!isSignInRequired && items.length === 0) return null;
  return (
    <AppText variant="detailStrong" color="word" isCentered>
      {isSignInRequired
        ? 'If you may not be able to sign in again, back up your journal first.'
        : `${formatCount(items.length, 'change')} won’t sync until then.`}
    </AppText>
  );
}

export function SignOutRow(): ReactElement {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(async () => {
    router.navigate('/');
    await session.end();
  }, 'Signing out didn’t work. Please try again.');

  return (
    <>
      <ListRow
        icon="log-out"
        title="Sign out"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="log-out"
          title="Sign out?"
          message="Your journal stays on this phone, and opens again when you sign back in."
          confirmLabel="Yes, sign out"
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        >
          <SignOutWarning />
        </Dialog>
      )}
    </>
  );
}
