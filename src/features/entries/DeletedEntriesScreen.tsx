import {DELETED_ENTRY_RETENTION_DAYS} from '@hitherto/domain/entries/limits';
import {millisecondsInDay} from 'date-fns/constants';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Dialog} from '@/components/ui/Dialog';
import {EmptyState} from '@/components/ui/EmptyState';
import {Row} from '@/components/ui/Layout';
import {QueryContent} from '@/components/ui/QueryContent';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useJournal, useJournalQuery} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {entries} from '@/lib/database/schema/journal';
import {formatCount} from '@/lib/formatting';
import {KindLabel} from './EntryBadges';
import {
  type DeletedEntry,
  listDeletedEntries,
  purgeEntry,
  restoreEntry,
} from './entryDeletionRepository';

function DeletedEntryCard({entry}: {entry: DeletedEntry}): ReactElement {
  const journal = useJournal();
  const [isConfirming, setIsConfirming] = useState(false);
  const purge = useAction(() => purgeEntry(journal, entry.id));
  const restore = useAction(async () => {
    await restoreEntry(journal, entry.id);
    showToast({message: 'Entry restored to your journal'});
  });
  const remainingDayCount = Math.max(
    1,
    Math.ceil((entry.purgeAt - journal.clock.getTime()) / millisecondsInDay),
  );

  return (
    <Card>
      <Row isSpaceBetween>
        <KindLabel kind={entry.kind} />
        <AppText variant="captionStrong" color="textTertiary" style={{flexShrink: 0}}>
          {formatCount(remainingDayCount, 'day')} left
        </AppText>
      </Row>
      <AppText variant="cardTitle">{entry.title}</AppText>
      {entry.excerpt !== '' && (
        <AppText variant="detail" color="textSecondary" numberOfLines={2}>
          {entry.excerpt}
        </AppText>
      )}
      <Row isWrapping>
        <Button
          label="Delete for good"
          variant="neutral"
          isCompact
          isFlexible
          onPress={() => setIsConfirming(true)}
        />
        <Button label="Restore" icon="arrow-undo" isCompact isFlexible onPress={restore.run} />
      </Row>
      {isConfirming && (
        <Dialog
          icon="trash"
          title="Delete for good?"
          message={`“${entry.title}” is erased with its follow-ups, photos and recordings. This can’t be undone.`}
          confirmLabel="Delete"
          isDestructive
          isLoading={purge.isRunning}
          onConfirm={purge.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

export function DeletedEntriesScreen(): ReactElement {
  const query = useJournalQuery(['deletedEntries'], [entries], listDeletedEntries);
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon="trash"
        overline={`Kept for ${DELETED_ENTRY_RETENTION_DAYS} days`}
        title="Recently deleted"
      />
      <ScreenScrollView>
        <QueryContent query={query}>
          {(deletedEntries) =>
            deletedEntries.length === 0 ? (
              <EmptyState
                icon="trash"
                title="Nothing deleted"
                message="An entry that you delete waits here, in case you change your mind."
              />
            ) : (
              <>
                <AppText variant="detail" color="textSecondary">
                  Restoring an entry doesn’t share it with a team again.
                </AppText>
                {deletedEntries.map((entry) => (
                  <DeletedEntryCard key={entry.id} entry={entry} />
                ))}
              </>
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
