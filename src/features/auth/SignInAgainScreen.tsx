import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {showToast} from '@/context/toast';
import type {Account} from '@/lib/journal';
import {navigateBack} from '@/lib/navigation';
import {AuthForm} from './AuthForm';
import {requireAccount} from './authService';

/** The journal stays open: if the account is gone, closing it would leave no way to open it again. */
export function SignInAgainScreen(): ReactElement {
  const {auth} = useServices().firebase;
  const {uid, email} = useJournal();

  async function handleAuthenticated(account: Account): Promise<void> {
    await requireAccount(auth, account, uid);
    navigateBack();
    showToast({message: 'You’re signed in', tone: 'success'});
  }

  return (
    <Screen>
      <ScreenHeader navigation="back" title="Sign in" isCompact />
      <ScreenScrollView>
        <AppText color="textSecondary">
          Your journal is safe on this phone. Teams and Premium need you to be signed in.
        </AppText>
        <Card>
          <AuthForm
            otherModes={['resetPassword']}
            initialEmail={email}
            onAuthenticated={handleAuthenticated}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
