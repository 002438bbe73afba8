import {sharedFollowUpSchema} from '@hitherto/domain/teams/shareChildren';
import type {ReactElement} from 'react';
import {Badge} from '@/components/ui/Badge';
import {Section} from '@/components/ui/Section';
import {useJournal} from '@/context/journal';
import {LoadFailureNotice} from '../components/LoadFailureNotice';
import {createConfirmedAction, MenuButton} from '../components/MenuButton';
import {SharedFollowUpCard} from '../components/SharedFollowUpCard';
import {useShareChildren} from '../hooks/serverQueries';
import {unshareFollowUp} from '../storage/shareRepository';
import type {TeamSyncItem} from '../storage/teamOperations';

interface SharedFollowUpListProps {
  shareId: string;
  queuedItems: TeamSyncItem[];
}

export function SharedFollowUpList({
  shareId,
  queuedItems,
}: SharedFollowUpListProps): ReactElement | null {
  const journal = useJournal();
  const result = useShareChildren(shareId, 'followUps', sharedFollowUpSchema);
  // The sort is stable, so follow-ups of one day keep the query's order by createdAt.
  const followUps = [...(result.data ?? [])].sort((left, right) =>
    left.occurredAt.localeCompare(right.occurredAt),
  );
  if (result.isError) return <LoadFailureNotice subject="Updates" onRetry={result.refetch} />;
  if (followUps.length === 0) return null;

  function renderAuthorControl(followUpId: string): ReactElement {
    const isUnsharing = queuedItems.some(
      ({type, payload}) => type === 'share.deleteFollowUp' && payload.followUpId === followUpId,
    );
    if (isUnsharing) return <Badge text="Still visible" icon="time" color="word" />;
    const action = createConfirmedAction('Unshare this update', {
      icon: 'eye-off-outline',
      title: 'Unshare this update?',
      message: 'The team keeps the entry. Your journal doesn’t change.',
      confirmLabel: 'Unshare',
      isDestructive: true,
      run: () => unshareFollowUp(journal, shareId, followUpId),
    });
    return <MenuButton label="Update actions" title="This update" actions={[action]} />;
  }

  return (
    <Section title="Updates">
      {followUps.map((followUp) => (
        <SharedFollowUpCard
          key={followUp.id}
          followUp={followUp}
          trailing={followUp.authorId === journal.uid && renderAuthorControl(followUp.id)}
        />
      ))}
    </Section>
  );
}
