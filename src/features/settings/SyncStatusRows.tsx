import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {ListRow} from '@/components/ui/ListRow';
import {useIsOnline} from '@/context/services';
import {formatCount} from '@/lib/formatting';
import {FailedSyncRows} from './FailedSyncRows';
import {useSyncStatus} from './useSyncStatus';

export function SyncStatusRows(): ReactElement {
  const isOnline = useIsOnline();
  const {items, isSignInRequired} = useSyncStatus();

  if (!items) return <ListRow icon="sync" title="Checking sync…" />;
  if (isSignInRequired) {
    return (
      <ListRow
        icon="key"
        color="word"
        title="Sign in again to sync"
        subtitle="Your journal is safe on this phone."
        onPress={() => router.navigate('/sign-in-again')}
      />
    );
  }
  if (items.length === 0) {
    return (
      <ListRow
        icon="cloud-done"
        color="fulfilled"
        title="Synced"
        subtitle="Your profile and shares are up to date. Entries stay on this phone."
      />
    );
  }

  const failedItems = items.filter(({state}) => state === 'failed');
  const pendingCount = items.length - failedItems.length;
  return (
    <>
      {pendingCount > 0 && (
        <ListRow
          icon={isOnline ? 'sync' : 'cloud-offline'}
          color="word"
          title={`${formatCount(pendingCount, 'change')} waiting to sync`}
          subtitle={isOnline ? 'Sending…' : "You're offline. Sync resumes when you reconnect."}
        />
      )}
      {failedItems.length > 0 && <FailedSyncRows failedItems={failedItems} />}
    </>
  );
}
