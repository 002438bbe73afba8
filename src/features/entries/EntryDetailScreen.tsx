import {router, useLocalSearchParams} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {PendingScreen} from '@/components/PendingScreen';
import {AppText} from '@/components/ui/AppText';
import {BadgeButton} from '@/components/ui/Badge';
import {Row} from '@/components/ui/Layout';
import {Screen, ScreenFooter, ScreenScrollView} from '@/components/ui/Screen';
import {HeaderButton, ScreenHeader} from '@/components/ui/ScreenHeader';
import {useCollections} from '@/features/collections/useCollections';
import {FollowUpActions} from '@/features/followUps/FollowUpActions';
import {FollowUpTimeline} from '@/features/followUps/FollowUpTimeline';
import {StatusButton} from '@/features/followUps/StatusButton';
import {ImageGrid} from '@/features/media/ImageGrid';
import {useMedia} from '@/features/media/useMedia';
import {EntryClips} from '@/features/recording/EntryClips';
import {ResurfacingBadge} from '@/features/resurfacing/ResurfacingBadge';
import {ScriptureCards} from '@/features/scripture/ScriptureCards';
import {ShareButton} from '@/features/teams/ShareButton';
import {ShareStatus} from '@/features/teams/ShareStatus';
import type {Entry} from '@/lib/database/schema/journal';
import {formatLongDate} from '@/lib/formatting';
import {spacing} from '@/styles/tokens';
import {KIND_APPEARANCE} from './entryAppearance';
import {SourceNameLine} from './EntryBadges';
import {EntryMenuButton} from './EntryMenuButton';
import {useEntry} from './entryQueries';

interface EntryDetailProps {
  entry: Entry;
  onDeletingChange: (isDeleting: boolean) => void;
}

function EntryDetail({entry, onDeletingChange}: EntryDetailProps): ReactElement {
  const collection = useCollections().data?.find(({id}) => id === entry.collectionId);
  const images = useMedia(entry.id, 'image').filter(({isDraft}) => !isDraft);

  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        overline={`${KIND_APPEARANCE[entry.kind].label} · ${formatLongDate(entry.occurredAt)}`}
        overlineIcon={KIND_APPEARANCE[entry.kind].icon}
        title={entry.title}
        actions={
          <>
            <ShareButton entry={entry} />
            <HeaderButton
              label="Edit entry"
              icon="create-outline"
              onPress={() => router.navigate(`/entries/${entry.id}/edit`)}
            />
            <EntryMenuButton entry={entry} onDeletingChange={onDeletingChange} />
          </>
        }
      />
      <ScreenScrollView>
        <Row isWrapping style={styles.badgeRow}>
          <StatusButton entry={entry} />
          {collection && (
            <BadgeButton
              label={`Open collection ${collection.name}`}
              text={collection.name}
              icon="albums"
              onPress={() => router.navigate(`/collections/${collection.id}`)}
            />
          )}
          <ResurfacingBadge entry={entry} />
        </Row>
        <SourceNameLine sourceName={entry.sourceName} />
        {entry.body !== '' && (
          <AppText variant="entryBody" selectable>
            {entry.body}
          </AppText>
        )}
        <EntryClips entryId={entry.id} />
        <ImageGrid images={images} />
        <ScriptureCards scriptureRefs={entry.scriptureRefs} />
        {entry.tags.length > 0 && (
          <Row isWrapping style={styles.badgeRow}>
            {entry.tags.map((tag) => (
              <BadgeButton
                key={tag}
                label={`Entries tagged ${tag}`}
                text={tag}
                icon="pricetag"
                onPress={() => router.navigate({pathname: '/search', params: {tag}})}
              />
            ))}
          </Row>
        )}
        <ShareStatus entry={entry} />
        <FollowUpTimeline entry={entry} />
      </ScreenScrollView>
      <ScreenFooter>
        <FollowUpActions entry={entry} />
      </ScreenFooter>
    </Screen>
  );
}

export function EntryDetailScreen(): ReactElement {
  const {entryId} = useLocalSearchParams<{entryId: string}>();
  const query = useEntry(entryId);
  // The query turns null on deletion, while the screen is still animating out.
  const [deletingEntry, setDeletingEntry] = useState<Entry | null>(null);
  const entry = deletingEntry ?? query.data;

  if (entry === undefined) return <PendingScreen title="Entry" query={query} />;
  if (entry === null) return <NotFoundScreen />;
  return (
    <EntryDetail
      entry={entry}
      onDeletingChange={(isDeleting) => setDeletingEntry(isDeleting ? entry : null)}
    />
  );
}

const styles = StyleSheet.create({
  // The badges' touch targets supply the space between rows.
  badgeRow: {marginVertical: -spacing.sm, rowGap: 0},
});
