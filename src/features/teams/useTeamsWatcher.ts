import {useEffect} from 'react';
import {create} from 'zustand';
import {useIsAuthenticated, useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {useOnForeground} from '@/lib/device/useAppStateChange';
import {startTeamMirror} from './teamMirror';

export const useTeamsWatcherStore = create(() => ({hasFailed: false}));

export function restartTeamsWatcher(): void {
  useTeamsWatcherStore.setState({hasFailed: false});
}

/** Runs the team mirror while the user is signed in. */
export function useTeamsWatcher(): void {
  const {firestore} = useServices().firebase;
  const journal = useJournal();
  const isAuthenticated = useIsAuthenticated();
  const {hasFailed} = useTeamsWatcherStore();

  useEffect(() => {
    if (!isAuthenticated || hasFailed) return;
    return startTeamMirror(journal, firestore, () =>
      useTeamsWatcherStore.setState({hasFailed: true}),
    );
  }, [journal, firestore, isAuthenticated, hasFailed]);

  // A listener ends at its first error. A failure must not carry over to the next account either.
  useOnForeground(restartTeamsWatcher);
  useEffect(restartTeamsWatcher, [journal, isAuthenticated]);
}
