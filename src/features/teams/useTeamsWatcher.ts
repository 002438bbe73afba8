import {sharedEntrySchema} from '@hitherto/domain/teams/sharedEntry';
import {blockedUserSchema, teamSchema} from '@hitherto/domain/teams/team';
import type {Firestore, Unsubscribe} from 'firebase/firestore';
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
  createTeamsQuery,
} from './firestore/teamQueries';
import {storeBlockedUserIds} from './storage/responseRepository';
import {reconcileShares} from './storage/shareReconciliation';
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
      createStoringObserver((serverShares) => reconcileShares(journal, serverShares)),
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
