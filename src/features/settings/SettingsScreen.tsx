import type {ReactElement} from 'react';
import {ListRow} from '@/components/ui/ListRow';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {ListGroup} from '@/components/ui/Section';
import {useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {DataSettings} from '@/features/backup/DataSettings';
import {useProfile} from '@/features/profile/useProfile';
import {ReminderSettings} from '@/features/resurfacing/ReminderSettings';
import {SubscriptionSettings} from '@/features/subscription/SubscriptionSettings';
import {SignOutRow} from './SignOutRow';
import {SyncStatusRows} from './SyncStatusRows';

export function SettingsScreen(): ReactElement {
  const {FooterExtension} = useServices();
  const {email} = useJournal();
  const {displayName} = useProfile();

  return (
    <Screen>
      <ScreenHeader icon="settings" overline="Your account and journal" title="Settings" />
      <ScreenScrollView>
        <ListGroup title="Account">
          <ListRow icon="person" title={displayName} subtitle={email} />
          <SyncStatusRows />
        </ListGroup>
        <ReminderSettings />
        <SubscriptionSettings />
        <DataSettings />
        <ListGroup>
          <SignOutRow />
        </ListGroup>
        {FooterExtension && <FooterExtension />}
      </ScreenScrollView>
    </Screen>
  );
}
