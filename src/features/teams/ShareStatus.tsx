import {isCopyOutdated} from '@hitherto/domain/teams/entrySnapshot';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Column} from '@/components/ui/Layout';
import {Notice} from '@/components/ui/Notice';
import {ListGroup} from '@/components/ui/Section';
import {useJournalQuery} from '@/context/journal';
import {listFollowUps} from '@/features/followUps/followUpRepository';
import {type Entry, followUps as followUpsTable} from '@/lib/database/schema/journal';
import {spacing} from '@/styles/tokens';
import type {MenuAction} from './components/MenuButton';
import {useOwnShares} from './hooks/localQueries';
import {OwnShareRow} from './sharing/OwnShareRow';
import {ShareFollowUpSheet, UpdateCopySheet} from './sharing/ShareUpdateSheets';
import {
  getShareableFollowUps,
  hasQueuedItem,
  isCurrentFulfillment,
  type OwnShare,
} from './storage/shareRepository';

interface EntryShareProps {
  entry: Entry;
  share: OwnShare;
}

function EntryShare({entry, share}: EntryShareProps): ReactElement {
  const {data: followUps = []} = useJournalQuery(
    ['shareableFollowUps', entry.id],
    [followUpsTable],
    (journal) => listFollowUps(journal, entry.id),
  );
  const [openSheet, setOpenSheet] = useState<'copy' | 'followUp' | null>(null);
  const sheetProps = {entry, share, onClose: () => setOpenSheet(null)};
  const shareableFollowUps = hasQueuedItem(share, 'share.delete')
    ? []
    : getShareableFollowUps(share, followUps);
  const hasFulfillment = shareableFollowUps.some((followUp) =>
    isCurrentFulfillment(entry, followUp),
  );
  const isOutdated =
    share.queuedItems.every(({type}) => type === 'share.create') && isCopyOutdated(entry, share);
  const updateAction: MenuAction = {
    label: 'Update shared copy',
    icon: 'sync-outline',
    renderOverlay: (onClose) => <UpdateCopySheet {...sheetProps} onClose={onClose} />,
  };

  return (
    <Column gap="none">
      <OwnShareRow share={share} actions={[updateAction]} />
      {isOutdated && (
        <Column style={{paddingBottom: spacing.sm}}>
          <Notice
            icon="sync"
            color="word"
            title="The shared copy is out of date"
            action={{label: 'Update', onPress: () => setOpenSheet('copy')}}
          />
        </Column>
      )}
      {shareableFollowUps.length > 0 && (
        <Button
          label={hasFulfillment ? 'Tell them it’s fulfilled' : 'Share a follow-up'}
          icon="paper-plane-outline"
          variant="text"
          isCompact
          onPress={() => setOpenSheet('followUp')}
        />
      )}
      {openSheet === 'copy' && <UpdateCopySheet {...sheetProps} />}
      {openSheet === 'followUp' && (
        <ShareFollowUpSheet {...sheetProps} followUps={shareableFollowUps} />
      )}
    </Column>
  );
}

export function ShareStatus({entry}: {entry: Entry}): ReactElement | null {
  const {data: ownShares = []} = useOwnShares(entry.id);
  if (ownShares.length === 0) return null;
  return (
    <ListGroup title="Shared with">
      {ownShares.map((share) => (
        <EntryShare key={share.id} entry={entry} share={share} />
      ))}
    </ListGroup>
  );
}
