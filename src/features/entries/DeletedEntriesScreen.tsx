import {DELETED_ENTRY_RETENTION_DAYS} from '@hitherto/domain/entries/limits';
import {normalizeLine} from '@hitherto/domain/text/textSchemas';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Dialog} from '@/components/ui/Dialog';
import {EmptyState} from '@/components/ui/EmptyState';
import {Row} from '@/components/ui/Layout';
import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {entries} from '@/lib/database/schema/journal';
import {formatCount} from '@/lib/formatting';
import {spacing} from '@/styles/tokens';
import {EntryCardHeading} from './EntryBadges';
import {
  type DeletedEntry,
  getRemainingDayCount,
  listDeletedEntries,
  purgeEntry,
  restoreEntry,
} from './entryDeletionRepository';
import {useEntryPages} from './entryQueries';
import {PagedCardList} from './PagedCardList';

interface DeletedEntryCardProps {
  entry: DeletedEntry;
  onRestore: () => void;
  onPurge: () => void;
}

function DeletedEntryCard({entry, onRestore, onPurge}: DeletedEntryCardProps): ReactElement {
  const remainingDayCount = getRemainingDayCount(entry, useJournal().clock.getTime());
  return (
    <Card>
      <EntryCardHeading
        kind={entry.kind}
        caption={`${formatCount(remainingDayCount, 'day')} left`}
      />
      <AppText variant="cardTitle">{entry.title}</AppText>
      {entry.excerpt !== '' && (
        <AppText variant="detail" color="textSecondary" numberOfLines={2}>
          {normalizeLine(entry.excerpt)}
        </AppText>
      )}
      <Row isWrapping>
        <Button label="Delete for good" variant="neutral" isCompact isFlexible onPress={onPurge} />
        <Button label="Restore" icon="arrow-undo" isCompact isFlexible onPress={onRestore} />
      </Row>
    </Card>
  );
}

function PurgeDialog({entry, onClose}: {entry: DeletedEntry; onClose: () => void}): ReactElement {
  const journal = useJournal();
  const purge = useAction(() => purgeEntry(journal, entry.id).then(onClose));
  return (
    <Dialog
      icon="trash"
      title="Delete for good?"
      message={`“${entry.title}” is erased with its follow-ups, photos and recordings. This can’t be undone.`}
      confirmLabel="Delete"
      isDestructive
      isLoading={purge.isRunning}
      onConfirm={purge.run}
      onClose={onClose}
    />
  );
}

export function DeletedEntriesScreen(): ReactElement {
  const journal = useJournal();
  const query = useEntryPages(['deletedEntries'], [entries], listDeletedEntries);
  const [entryToPurge, setEntryToPurge] = useState<DeletedEntry | null>(null);
  const restore = useAction(async (entryId: string) => {
    await restoreEntry(journal, entryId);
    showToast({message: 'Entry restored to your journal'});
  });

  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon="trash"
        overline={`Kept for ${DELETED_ENTRY_RETENTION_DAYS} days`}
        title="Recently deleted"
      />
      <PagedCardList
        query={query}
        header={
          Boolean(query.data?.length) && (
            <AppText variant="detail" color="textSecondary" style={{paddingVertical: spacing.sm}}>
              Restoring an entry doesn’t share it with a team again.
            </AppText>
          )
        }
        renderCard={(entry) => (
          <DeletedEntryCard
            entry={entry}
            onRestore={() => restore.run(entry.id)}
            onPurge={() => setEntryToPurge(entry)}
          />
        )}
        emptyState={
          <EmptyState
            icon="trash"
            title="Nothing deleted"
            message="An entry that you delete waits here, in case you change your mind."
          />
        }
      />
      {entryToPurge && <PurgeDialog entry={entryToPurge} onClose={() => setEntryToPurge(null)} />}
    </Screen>
  );
}
