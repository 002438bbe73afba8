import {type Prayer, prayerSchema} from '@hitherto/domain/teams/shareChildren';
import {getMemberName, type Team} from '@hitherto/domain/teams/team';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {ListRow} from '@/components/ui/ListRow';
import {ListGroup} from '@/components/ui/Section';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {LoadFailureNotice} from '../components/LoadFailureNotice';
import {useBlockedUserIds} from '../hooks/localQueries';
import {useShareChildren} from '../hooks/serverQueries';
import type {ListenerResult} from '../hooks/useListener';
import {applyQueuedPrayers, setHasPrayed} from '../storage/responseRepository';
import type {TeamSyncItem} from '../storage/teamOperations';

interface Prayers extends ListenerResult<Prayer[]> {
  /** With the queued change applied. Until `data` has loaded, it holds at most the user. */
  authorIds: string[];
}

export function usePrayers(shareId: string, queuedItems: TeamSyncItem[]): Prayers {
  const result = useShareChildren(shareId, 'prayers', prayerSchema);
  const serverIds = result.data?.map(({authorId}) => authorId) ?? [];
  return {...result, authorIds: applyQueuedPrayers(serverIds, queuedItems)};
}

interface PrayerSummaryProps {
  team: Team;
  prayers: Prayers;
  queuedItems: TeamSyncItem[];
}

export function PrayerSummary({
  team,
  prayers: {authorIds, data, isError, refetch},
  queuedItems,
}: PrayerSummaryProps): ReactElement | null {
  const {uid} = useJournal();
  const blockedUserIds = useBlockedUserIds();
  if (isError) return <LoadFailureNotice subject="Prayers" onRetry={refetch} />;
  if (authorIds.length === 0 || !blockedUserIds) return null;

  const ownName = queuedItems.some(({type}) => type === 'prayer.set')
    ? 'You (waiting to send)'
    : 'You';
  const otherNames = authorIds
    .filter((authorId) => authorId !== uid && !blockedUserIds.includes(authorId))
    .map((authorId) => getMemberName(team, authorId));
  const names = authorIds.includes(uid) ? [ownName, ...otherNames] : otherNames;
  return (
    <ListGroup>
      <ListRow
        icon="heart"
        color="needsPrayer"
        title={data ? `${authorIds.length} prayed` : 'Prayed'}
        subtitle={names.join(', ') || undefined}
      />
    </ListGroup>
  );
}

export function PrayerButton({
  shareId,
  authorIds,
}: {
  shareId: string;
  authorIds: string[];
}): ReactElement {
  const journal = useJournal();
  const undo = useAction(() => setHasPrayed(journal, shareId, false));
  const pray = useAction(async () => {
    await setHasPrayed(journal, shareId, true);
    playSuccessHaptic();
  });
  // A second tap only offers to undo, so that a double tap does not take the prayer back.
  const offerUndo = (): void =>
    showToast({message: 'You prayed for this', action: {label: 'Undo', onPress: undo.run}});

  return authorIds.includes(journal.uid) ? (
    <Button label="Prayed" icon="checkmark" variant="neutral" isFlexible onPress={offerUndo} />
  ) : (
    <Button label="I prayed" icon="heart" isFlexible onPress={pray.run} />
  );
}
