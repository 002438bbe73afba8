import type {Team} from '@hitherto/domain/teams/team';
import type {UseQueryResult} from '@tanstack/react-query';
import {useJournalQuery, useStoredValue} from '@/context/journal';
import {useIsOnline} from '@/context/services';
import {storedValues} from '@/lib/database/schema/storedValues';
import {syncItems} from '@/lib/database/schema/sync';
import {shares, teamFeeds} from '@/lib/database/schema/teams';
import {readStoredValue} from '@/lib/database/storedValue';
import {applyQueuedBlocks, storedBlockedUserIds} from '../storage/responseRepository';
import {listOwnShares, type OwnShare} from '../storage/shareRepository';
import {selectTeamSyncItems, type TeamSyncItem} from '../storage/teamOperations';
import {type CachedFeed, listCachedFeeds, storedTeams} from '../storage/teamRepository';
import {restartTeamsWatcher, useTeamsWatcherStore} from '../useTeamsWatcher';

interface TeamsResult {
  /** Sorted by name. Undefined until the server has answered once on this phone. */
  data: Team[] | undefined;
  isPending: boolean;
  isOffline: boolean;
  isError: boolean;
  refetch: () => void;
}

export function useTeams(): TeamsResult {
  const {data: teams, isPending, isError, refetch} = useStoredValue(storedTeams);
  const {hasFailed} = useTeamsWatcherStore();
  const isOnline = useIsOnline();
  return {
    data: teams ? [...teams].sort((left, right) => left.name.localeCompare(right.name)) : undefined,
    isPending,
    isOffline: !isPending && !isOnline,
    isError: isError || hasFailed,
    refetch() {
      restartTeamsWatcher();
      void refetch();
    },
  };
}

/** Undefined while loading, and null when the user is not a member. */
export function useTeam(teamId: string | undefined): Team | null | undefined {
  const teams = useTeams().data;
  return teams && (teams.find(({id}) => id === teamId) ?? null);
}

export function useOwnShares(entryId?: string): UseQueryResult<OwnShare[]> {
  return useJournalQuery(['ownShares', entryId], [shares, syncItems], (journal) =>
    listOwnShares(journal, entryId),
  );
}

export function useTeamSyncItems(): TeamSyncItem[] {
  const query = useJournalQuery(['teamSyncItems'], [syncItems], ({database}) =>
    database.read(selectTeamSyncItems),
  );
  return query.data ?? [];
}

export function useCachedFeeds(): CachedFeed[] | undefined {
  return useJournalQuery(['cachedFeeds'], [teamFeeds], listCachedFeeds).data;
}

/** Undefined while loading, so that blocked content never shows briefly. */
export function useBlockedUserIds(): string[] | undefined {
  return useJournalQuery(['blockedUserIds'], [storedValues, syncItems], ({database}) =>
    database.read(async (db) =>
      applyQueuedBlocks(
        await readStoredValue(db, storedBlockedUserIds),
        await selectTeamSyncItems(db),
      ),
    ),
  ).data;
}
