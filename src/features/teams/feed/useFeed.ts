import {type SharedEntry, sharedEntrySchema} from '@hitherto/domain/teams/sharedEntry';
import {isTeamLeader, type Team} from '@hitherto/domain/teams/team';
import {limit, query} from 'firebase/firestore';
import {useCallback} from 'react';
import {useJournal} from '@/context/journal';
import {listenToFeed} from '../firestore/feedListener';
import {listenToQuery, parseDocuments} from '../firestore/listeners';
import {createFeedQuery, type FeedFilter} from '../firestore/teamQueries';
import {useBlockedUserIds, useCachedFeeds} from '../hooks/localQueries';
import {type ListenerResult, useListener} from '../hooks/useListener';
import {storeFeed} from '../storage/teamRepository';

// More than one, because the newest shares may be the user's own or a blocked member's.
const UNREAD_SCAN_SIZE = 5;

interface LiveFeed {
  sharedEntries: SharedEntry[];
  /** Null at the end of the feed. */
  loadMore: (() => void) | null;
}

function useLiveFeed(team: Team, {kind, status}: FeedFilter): ListenerResult<LiveFeed> {
  const journal = useJournal();
  const teamId = team.id;
  const isLeader = isTeamLeader(team, journal.uid);
  return useListener(
    useCallback(
      (firestore, observer) => {
        const listener = listenToFeed(
          createFeedQuery(firestore, {teamId, uid: journal.uid, isLeader, kind, status}),
          ({documents, hasMore, isFromCache}) => {
            if (isFromCache) return documents.length === 0 ? observer.onUnreachable() : undefined;
            const sharedEntries = parseDocuments(documents, sharedEntrySchema);
            observer.onData({sharedEntries, loadMore: hasMore ? listener.loadMore : null});
            // If caching fails, as on a full disk, the live feed still works.
            if (!kind && !status) storeFeed(journal, teamId, sharedEntries).catch(() => undefined);
          },
          observer.onError,
        );
        return listener.unsubscribe;
      },
      [journal, teamId, isLeader, kind, status],
    ),
  );
}

export interface Feed extends ListenerResult<SharedEntry[]> {
  loadMore: (() => void) | null;
}

/** The live feed, or the cached page until the server answers, without blocked members' shares. */
export function useFeed(team: Team, filter: FeedFilter): Feed {
  const live = useLiveFeed(team, filter);
  const blockedUserIds = useBlockedUserIds();
  const cachedEntries = useCachedFeeds()
    ?.find(({teamId}) => teamId === team.id)
    ?.sharedEntries.filter(
      ({snapshot: {kind, status}}) =>
        (filter.kind ?? kind) === kind && (filter.status ?? status) === status,
    );
  const canUseCache = !live.isError && (live.isOffline || Boolean(cachedEntries?.length));
  const sharedEntries = live.data?.sharedEntries ?? (canUseCache ? cachedEntries : undefined);

  return {
    ...live,
    data:
      blockedUserIds && sharedEntries?.filter(({sharedBy}) => !blockedUserIds.includes(sharedBy)),
    loadMore: live.data?.loadMore ?? null,
  };
}

/** Derived from the user's own feed query, so a share that they cannot read never counts. */
export function useTeamActivity(team: Team): {latestShare?: SharedEntry; hasUnread: boolean} {
  const {uid} = useJournal();
  const teamId = team.id;
  const isLeader = isTeamLeader(team, uid);
  const blockedUserIds = useBlockedUserIds();
  const cachedFeeds = useCachedFeeds();
  const {data: newestShares} = useListener<SharedEntry[]>(
    useCallback(
      (firestore, observer) => {
        const feedQuery = createFeedQuery(firestore, {teamId, uid, isLeader});
        return listenToQuery(
          query(feedQuery, limit(UNREAD_SCAN_SIZE)),
          sharedEntrySchema,
          observer,
        );
      },
      [teamId, uid, isLeader],
    ),
  );
  if (!newestShares || !blockedUserIds || !cachedFeeds) return {hasUnread: false};

  const visibleShares = newestShares.filter(({sharedBy}) => !blockedUserIds.includes(sharedBy));
  const lastReadAt = cachedFeeds.find((feed) => feed.teamId === teamId)?.lastReadAt ?? 0;
  return {
    latestShare: visibleShares[0],
    hasUnread: visibleShares.some(
      ({sharedBy, activityAt}) => sharedBy !== uid && activityAt > lastReadAt,
    ),
  };
}
