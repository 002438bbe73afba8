import {type SharedEntry, sharedEntrySchema} from '@hitherto/domain/teams/sharedEntry';
import {blockedUserSchema, teamSchema} from '@hitherto/domain/teams/team';
import {type Firestore, getDocsFromServer, type Unsubscribe} from 'firebase/firestore';
import {useEffect} from 'react';
import {create} from 'zustand';
import {useIsAuthenticated, useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {useOnForeground} from '@/lib/device/useAppStateChange';
import type {Journal} from '@/lib/journal';
import {listenToQuery, type Observer} from './firestore/listeners';
import {
  createBlockedUsersQuery,
  createOwnSharesQuery,
  createShareChildrenQuery,
  createTeamsQuery,
} from './firestore/teamQueries';
import {storeBlockedUserIds} from './storage/responseRepository';
import {reconcileFollowUpIds, reconcileShares} from './storage/shareReconciliation';
import {storeTeams} from './storage/teamRepository';

export const useTeamsWatcherStore = create(() => ({hasFailed: false}));

export function restartTeamsWatcher(): void {
  useTeamsWatcherStore.setState({hasFailed: false});
}

function createStoringObserver<Data>(store: (data: Data) => Promise<void>): Observer<Data> {
  const onError = (): void => useTeamsWatcherStore.setState({hasFailed: true});
  return {
    onData: (data) => void store(data).catch(onError),
    onUnreachable: () => undefined,
    onError,
  };
}

async function storeOwnShares(
  journal: Journal,
  firestore: Firestore,
  serverShares: SharedEntry[],
): Promise<void> {
  await reconcileShares(journal, serverShares);
  // A read fails if the connection drops or the share is deleted. The next snapshot repeats it.
  await reconcileFollowUpIds(journal, serverShares, async (shareId) => {
    const {docs} = await getDocsFromServer(
      createShareChildrenQuery(firestore, shareId, 'followUps'),
    );
    return docs.map(({id}) => id);
  }).catch(() => undefined);
}

function startListeners(journal: Journal, firestore: Firestore): Unsubscribe[] {
  return [
    listenToQuery(
      createTeamsQuery(firestore, journal.uid),
      teamSchema,
      createStoringObserver((teams) => storeTeams(journal, teams)),
    ),
    listenToQuery(
      createOwnSharesQuery(firestore, journal.uid),
      sharedEntrySchema,
      createStoringObserver((serverShares) => storeOwnShares(journal, firestore, serverShares)),
    ),
    listenToQuery(
      createBlockedUsersQuery(firestore, journal.uid),
      blockedUserSchema,
      createStoringObserver((blocks) =>
        storeBlockedUserIds(
          journal,
          blocks.map(({userId}) => userId),
        ),
      ),
    ),
  ];
}

/** Mirrors the user's teams, shares and blocks into SQLite, which is what screens read. */
export function useTeamsWatcher(): void {
  const {firestore} = useServices().firebase;
  const journal = useJournal();
  const isAuthenticated = useIsAuthenticated();
  const {hasFailed} = useTeamsWatcherStore();

  useEffect(() => {
    if (!isAuthenticated || hasFailed) return;
    const listeners = startListeners(journal, firestore);
    return () => listeners.forEach((unsubscribe) => unsubscribe());
  }, [journal, firestore, isAuthenticated, hasFailed]);

  // A listener ends at its first error. A failure must not carry over to the next account either.
  useOnForeground(restartTeamsWatcher);
  useEffect(restartTeamsWatcher, [journal, isAuthenticated]);
}
