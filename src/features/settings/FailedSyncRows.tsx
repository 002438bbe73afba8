import type {ReactElement} from 'react';
import {IconButton} from '@/components/ui/IconButton';
import {ListRow} from '@/components/ui/ListRow';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {syncHandlers} from '@/features/shell/syncHandlers';
import {FailedItemNotices} from '@/features/teams/components/FailedItemNotices';
import {useTeamSyncItems} from '@/features/teams/hooks/localQueries';
import {teamSyncHandlers} from '@/features/teams/teamSyncHandlers';
import type {SyncItem} from '@/lib/database/schema/sync';
import {formatCount} from '@/lib/formatting';
import {retrySyncItems} from '@/lib/sync/syncQueue';

const GROUPED_HANDLERS = syncHandlers.filter((handler) => !teamSyncHandlers.includes(handler));

function FailedGroupRow({
  description,
  items,
}: {
  description: string;
  items: SyncItem[];
}): ReactElement | null {
  const {database} = useJournal();
  const retry = useAction(async () => {
    for (const {orderingKey} of items) await retrySyncItems(database, orderingKey);
  });
  if (items.length === 0) return null;
  return (
    <ListRow
      icon="alert-circle"
      color="error"
      title={`${formatCount(items.length, 'change')} didn’t sync`}
      subtitle={description}
      trailing={<IconButton label="Retry" icon="refresh" color="primary" onPress={retry.run} />}
    />
  );
}

/** Hundreds of uploads can fail at once, so each type has one row. Each team item can be discarded. */
export function FailedSyncRows({failedItems}: {failedItems: SyncItem[]}): ReactElement {
  return (
    <>
      {GROUPED_HANDLERS.map(({type, description}) => (
        <FailedGroupRow
          key={type}
          description={description}
          items={failedItems.filter((item) => item.type === type)}
        />
      ))}
      <FailedItemNotices items={useTeamSyncItems()} />
    </>
  );
}
