import {shareRequestSchema} from '@hitherto/domain/teams/requests';
import type {SharedEntry} from '@hitherto/domain/teams/sharedEntry';
import {getMemberName, type Team} from '@hitherto/domain/teams/team';
import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {PendingScreen} from '@/components/PendingScreen';
import {Row} from '@/components/ui/Layout';
import {OfflineNotice} from '@/components/ui/Notice';
import {Screen, ScreenFooter, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {KIND_APPEARANCE} from '@/features/entries/entryAppearance';
import {StatusBadge} from '@/features/entries/EntryBadges';
import {ScriptureCards} from '@/features/scripture/ScriptureCards';
import {formatLongDate} from '@/lib/formatting';
import {Byline} from '../components/Byline';
import {ContentMenuButton} from '../components/ContentMenuButton';
import {FailedItemNotices} from '../components/FailedItemNotices';
import {SnapshotContent} from '../components/SnapshotContent';
import {OfflineScreen, UnavailableScreen} from '../components/UnavailableScreen';
import {LeadersOnlyBadge} from '../feed/SharedEntryCard';
import {useCachedFeeds, useOwnShares, useTeam, useTeamSyncItems} from '../hooks/localQueries';
import {useSharedEntry} from '../hooks/serverQueries';
import {useFormatAge} from '../hooks/useFormatAge';
import {UnshareNotice} from '../sharing/UnshareNotice';
import {CommentButton} from './CommentButton';
import {CommentList} from './CommentList';
import {PrayerButton, PrayerSummary, usePrayers} from './Prayers';
import {SharedFollowUpList} from './SharedFollowUpList';

interface SharedEntryDetailProps {
  team: Team;
  sharedEntry: SharedEntry;
  isOffline: boolean;
}

function SharedEntryDetail({team, sharedEntry, isOffline}: SharedEntryDetailProps): ReactElement {
  const {id: shareId, entryId, sharedBy, sharedAt, audience, snapshot} = sharedEntry;
  const kind = KIND_APPEARANCE[snapshot.kind];
  const formatAge = useFormatAge();
  const {data: ownShares = []} = useOwnShares(entryId);
  const queuedItems = useTeamSyncItems().filter(
    ({payload}) => 'shareId' in payload && payload.shareId === shareId,
  );
  const prayers = usePrayers(shareId, queuedItems);

  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        overline={`${kind.label} · ${formatLongDate(snapshot.occurredAt)}`}
        overlineIcon={kind.icon}
        title={snapshot.title}
        actions={
          <ContentMenuButton
            label="Post actions"
            color="onHeader"
            team={team}
            target={{shareId, commentId: null, authorId: sharedBy}}
          />
        }
      />
      <ScreenScrollView>
        {isOffline && (
          <OfflineNotice message="Your prayer and comments are sent when you reconnect." />
        )}
        <UnshareNotice ownShares={ownShares.filter(({id}) => id === shareId)} />
        <Byline
          name={getMemberName(team, sharedBy)}
          detail={`${team.name} · ${formatAge(sharedAt)}`}
        />
        <Row isWrapping>
          <StatusBadge status={snapshot.status} />
          {audience === 'leaders' && <LeadersOnlyBadge />}
        </Row>
        <SnapshotContent snapshot={snapshot}>
          <ScriptureCards scriptureRefs={snapshot.scriptureRefs} />
        </SnapshotContent>
        <SharedFollowUpList shareId={shareId} queuedItems={queuedItems} />
        <PrayerSummary team={team} prayers={prayers} queuedItems={queuedItems} />
        <CommentList team={team} shareId={shareId} queuedItems={queuedItems} />
        <FailedItemNotices items={queuedItems} />
      </ScreenScrollView>
      <ScreenFooter>
        <Row isWrapping>
          <PrayerButton shareId={shareId} authorIds={prayers.authorIds} />
          <CommentButton shareId={shareId} audience={audience} />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

function SharedEntryContent({shareId}: {shareId: string}): ReactElement {
  const live = useSharedEntry(shareId);
  const cachedFeeds = useCachedFeeds();
  const cachedEntry = cachedFeeds
    ?.flatMap(({sharedEntries}) => sharedEntries)
    .find(({id}) => id === shareId);
  const sharedEntry = live.data === undefined ? cachedEntry : live.data;
  const team = useTeam(sharedEntry?.teamId);
  const isUnsharing = useTeamSyncItems().some(
    ({type, payload}) => type === 'share.delete' && payload.shareId === shareId,
  );

  if (live.isDenied || sharedEntry === null || (sharedEntry && team === null)) {
    // The SDK hides a share as soon as its delete starts, before the server has applied it.
    return isUnsharing ? (
      <UnavailableScreen
        icon="time"
        title="Unsharing…"
        message="The team can still see this entry until that goes through."
      />
    ) : (
      <UnavailableScreen
        icon="eye-off"
        title="This is no longer shared"
        message="It was unshared or removed, or you’re no longer in its team."
      />
    );
  }
  if (sharedEntry && team)
    return <SharedEntryDetail team={team} sharedEntry={sharedEntry} isOffline={live.isOffline} />;
  if (live.isOffline && cachedFeeds && !sharedEntry)
    return <OfflineScreen message="This post will load when you reconnect." />;
  return <PendingScreen title="Shared entry" query={live} />;
}

export function SharedEntryScreen(): ReactElement {
  // The SDK throws for a shareId that is not one path segment.
  const {data: params} = shareRequestSchema.safeParse(useLocalSearchParams());
  return params ? <SharedEntryContent shareId={params.shareId} /> : <NotFoundScreen />;
}
