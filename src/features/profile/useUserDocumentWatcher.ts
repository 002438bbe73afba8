import {useEffect, useState} from 'react';
import {useIsAuthenticated, useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {useOnForeground} from '@/lib/device/useAppStateChange';
import {watchUserDocument} from './profileSync';

/** A Firestore listener ends at its first error, so it restarts on request and on foreground. */
export function useUserDocumentWatcher(): {hasFailed: boolean; restart: () => void} {
  const {firestore} = useServices().firebase;
  const journal = useJournal();
  const isAuthenticated = useIsAuthenticated();
  const [hasFailed, setHasFailed] = useState(false);
  const restart = (): void => setHasFailed(false);

  useEffect(() => {
    if (!isAuthenticated || hasFailed) return;
    return watchUserDocument(journal, firestore, () => setHasFailed(true));
  }, [journal, firestore, isAuthenticated, hasFailed]);
  useOnForeground(restart);

  return {hasFailed, restart};
}
