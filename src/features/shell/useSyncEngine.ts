import {onIdTokenChanged} from 'firebase/auth';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {showToast} from '@/context/toast';
import {startSyncEngine} from '@/lib/sync/syncEngine';
import {syncHandlers} from './syncHandlers';

export function useSyncEngine(): void {
  const {firebase, connectivity} = useServices();
  const journal = useJournal();

  useEffect(() => {
    const engine = startSyncEngine({
      context: {journal, firebase},
      handlers: syncHandlers,
      canSend: () => connectivity.isOnline() && firebase.auth.currentUser?.uid === journal.uid,
      onItemFailed: ({description}) =>
        showToast({
          message: `${description} didn’t work. You can retry in Settings.`,
          tone: 'error',
        }),
    });
    const unsubscribeFromConnectivity = connectivity.subscribe(engine.resume);
    const unsubscribeFromAuth = onIdTokenChanged(firebase.auth, engine.resume);
    const appStateSubscription = AppState.addEventListener('change', engine.resume);

    return () => {
      engine.stop();
      unsubscribeFromConnectivity();
      unsubscribeFromAuth();
      appStateSubscription.remove();
    };
  }, [journal, firebase, connectivity]);
}
