import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Column, Row} from '@/components/ui/Layout';
import {Notice} from '@/components/ui/Notice';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {retrySyncItems} from '@/lib/sync/syncQueue';
import {discardSyncItem} from '../storage/shareReconciliation';
import type {TeamSyncItem} from '../storage/teamOperations';
import {OPERATION_DESCRIPTIONS} from '../teamSyncHandlers';

function getMessage({type, payload}: TeamSyncItem): string {
  if (type === 'share.delete') return 'The team can still see this entry.';
  if (type === 'share.deleteFollowUp') return 'The team can still see this follow-up.';
  const cause = 'The post may be gone, or you may no longer be in the team.';
  if ('text' in payload && payload.text !== '') return `“${payload.text}”\n${cause}`;
  return 'snapshot' in payload ? `“${payload.snapshot.title}”\n${cause}` : cause;
}

function FailedItemNotice({item}: {item: TeamSyncItem}): ReactElement {
  const journal = useJournal();
  const retry = useAction(() => retrySyncItems(journal.database, item.orderingKey));
  const discard = useAction(() => discardSyncItem(journal, item));
  const isUnshare = item.type === 'share.delete' || item.type === 'share.deleteFollowUp';
  return (
    <Column gap="none">
      <Notice
        icon="alert-circle"
        color="error"
        title={`${OPERATION_DESCRIPTIONS[item.type]} didn’t work`}
        message={getMessage(item)}
      />
      <Row style={{justifyContent: 'flex-end'}}>
        {!isUnshare && <Button label="Discard" variant="text" isCompact onPress={discard.run} />}
        <Button label="Retry" variant="text" isCompact onPress={retry.run} />
      </Row>
    </Column>
  );
}

export function FailedItemNotices({items}: {items: TeamSyncItem[]}): ReactElement[] {
  return items
    .filter(({state}) => state === 'failed')
    .map((item) => <FailedItemNotice key={item.id} item={item} />);
}
