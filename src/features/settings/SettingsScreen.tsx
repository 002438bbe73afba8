import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {ListRow} from '@/components/ui/ListRow';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {ListGroup} from '@/components/ui/Section';
import {useStoredValue} from '@/context/journal';
import {useServices} from '@/context/services';
import {storedIsDeletionRequested} from '@/features/account/accountDeletion';
import {DataSettings} from '@/features/backup/DataSettings';
import {LockSettingsRow} from '@/features/lock/LockSettingsRow';
import {DisclaimerCard} from '@/features/profile/DisclaimerCard';
import {ReminderSettings} from '@/features/resurfacing/ReminderSettings';
import {SubscriptionSettings} from '@/features/subscription/SubscriptionSettings';
import {AppearanceRow} from './AppearanceRow';
import {DisplayNameRow} from './DisplayNameRow';
import {SignOutRow} from './SignOutRow';
import {SupportRow} from './SupportRow';
import {SyncStatusRows} from './SyncStatusRows';

function AccountSettings(): ReactElement {
  const isDeletionRequested = useStoredValue(storedIsDeletionRequested).data;
  return (
    <ListGroup title="Account">
      <DisplayNameRow />
      {isDeletionRequested && (
        <ListRow
          icon="alert-circle"
          color="error"
          title="Finish deleting your account"
          subtitle="It was interrupted. Your journal is still on this phone."
          onPress={() => router.navigate('/delete-account')}
        />
      )}
      <SyncStatusRows />
    </ListGroup>
  );
}

function AboutSettings(): ReactElement {
  return (
    <ListGroup title="About">
      <ListRow
        icon="shield-checkmark"
        title="Privacy policy"
        onPress={() => router.navigate('/privacy')}
      />
      <ListRow
        icon="document-text"
        title="Terms of use"
        onPress={() => router.navigate('/terms')}
      />
      <ListRow
        icon="information-circle"
        title="About Hitherto"
        onPress={() => router.navigate('/about')}
      />
      <SupportRow />
    </ListGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const {FooterExtension} = useServices();
  return (
    <Screen>
      <ScreenHeader icon="settings" overline="Your account and journal" title="Settings" />
      <ScreenScrollView>
        <AccountSettings />
        <SubscriptionSettings />
        <ReminderSettings />
        <ListGroup title="On this phone">
          <AppearanceRow />
          <LockSettingsRow />
          <ListRow
            icon="trash-bin"
            title="Recently deleted"
            onPress={() => router.navigate('/recently-deleted')}
          />
        </ListGroup>
        <DataSettings />
        <AboutSettings />
        <DisclaimerCard />
        <ListGroup>
          <SignOutRow />
          <ListRow
            icon="trash"
            color="error"
            title="Delete account"
            onPress={() => router.navigate('/delete-account')}
          />
        </ListGroup>
        {FooterExtension && <FooterExtension />}
      </ScreenScrollView>
    </Screen>
  );
}
