import {router} from 'expo-router';
import type {User} from 'firebase/auth';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {ListRow} from '@/components/ui/ListRow';
import {Notice, OfflineNotice} from '@/components/ui/Notice';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {ListGroup} from '@/components/ui/Section';
import {useIsAuthenticated, useStoredValue} from '@/context/journal';
import {useIsOnline, useServices} from '@/context/services';
import {BackupOverlay} from '@/features/backup/BackupOverlay';
import {useCreateBackup} from '@/features/backup/useCreateBackup';
import {openStoreSubscriptions} from '@/features/subscription/openStoreSubscriptions';
import {storedIsDeletionRequested} from './accountDeletion';
import {ConfirmDeletionSheet} from './ConfirmDeletionSheet';
import {InterruptedDeletionCard} from './InterruptedDeletionCard';

function DeletionScope(): ReactElement {
  return (
    <ListGroup title="What is erased">
      <ListRow
        icon="journal"
        title="Your journal on this phone"
        subtitle="Every entry, follow-up, photo and recording. We have no copy of your entries."
      />
      <ListRow
        icon="people"
        title="Your part in every team"
        subtitle="Your shared entries, comments and prayers. A team that only you lead passes to its longest-standing member."
      />
      <ListRow icon="person" title="Your account" subtitle="Your name, email and sign-in." />
    </ListGroup>
  );
}

function PreparationSteps(): ReactElement {
  const backup = useCreateBackup();
  return (
    <>
      <ListGroup title="Before you go">
        <ListRow
          icon="archive"
          color="fulfilled"
          title="Save a backup"
          subtitle="One file with everything, to keep or restore later."
          onPress={backup.run}
        />
        <ListRow
          icon="card"
          color="word"
          title="Cancel any subscription"
          subtitle="The store keeps billing until you cancel there. A running subscription can be restored on a new account."
          onPress={openStoreSubscriptions}
        />
      </ListGroup>
      <BackupOverlay backup={backup} />
    </>
  );
}

function DeletionAction({onStart}: {onStart: (user: User) => void}): ReactElement {
  const user = useServices().firebase.auth.currentUser;
  const isAuthenticated = useIsAuthenticated();
  const isOnline = useIsOnline();

  if (!isAuthenticated || !user) {
    return (
      <Notice
        icon="key"
        color="word"
        title="Sign in again to delete your account"
        action={{label: 'Sign in', onPress: () => router.navigate('/sign-in-again')}}
      />
    );
  }
  return (
    <>
      {!isOnline && <OfflineNotice message="Connect to delete your account." />}
      <Button
        label="Delete my account"
        variant="destructive"
        isDisabled={!isOnline}
        onPress={() => onStart(user)}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const isDeletionRequested = useStoredValue(storedIsDeletionRequested).data;
  const [confirmingUser, setConfirmingUser] = useState<User | null>(null);
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon="trash"
        overline="This can’t be undone"
        title="Delete account"
      />
      <ScreenScrollView>
        {isDeletionRequested && !confirmingUser && <InterruptedDeletionCard />}
        <DeletionScope />
        <PreparationSteps />
        {/* Not pinned, so that a small phone shows the backup and billing rows first. */}
        <DeletionAction onStart={setConfirmingUser} />
      </ScreenScrollView>
      {confirmingUser && (
        <ConfirmDeletionSheet user={confirmingUser} onClose={() => setConfirmingUser(null)} />
      )}
    </Screen>
  );
}
