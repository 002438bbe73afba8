import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {ListRow} from '@/components/ui/ListRow';
import {useIsAuthenticated, useJournal, useJournalQuery} from '@/context/journal';
import {useIsOnline} from '@/context/services';
import {useSession} from '@/context/session';
import {useAction} from '@/context/useAction';
import {syncHandlers} from '@/features/shell/syncHandlers';
import {syncItems} from '@/lib/database/schema/sync';
import {formatCount} from '@/lib/formatting';
import {listSyncItems, retrySyncItems} from '@/lib/sync/syncQueue';

export function SyncStatusRows(): ReactElement {
  const {database} = useJournal();
  const isOnline = useIsOnline();
  const isAuthenticated = useIsAuthenticated();
  const signOut = useAction(useSession().end);
  const retry = useAction((orderingKey: string) => retrySyncItems(database, orderingKey));
  const {data: items} = useJournalQuery(['syncItems'], [syncItems], () => listSyncItems(database));

  if (!items) return <ListRow icon="sync" title="Checking sync…" />;
  if (!isAuthenticated && isOnline) {
    return (
      <ListRow
        icon="key"
        color="word"
        title="Sign in again to sync"
        subtitle="Your journal is safe on this phone."
        onPress={signOut.run}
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
          subtitle={isOnline ? 'Sending…' : "You're offline. They’ll go when you reconnect."}
        />
      )}
      {failedItems.map(({id, type, orderingKey}) => (
        <ListRow
          key={id}
          icon="alert-circle"
          color="error"
          title="Didn’t sync"
          subtitle={syncHandlers.find((handler) => handler.type === type)?.description}
          trailing={
            <Button label="Retry" variant="text" isCompact onPress={() => retry.run(orderingKey)} />
          }
        />
      ))}
    </>
  );
}
