import {useQuery} from '@tanstack/react-query';
import {useIsAuthenticated, useJournalQuery} from '@/context/journal';
import {useServices} from '@/context/services';
import {type SyncItem, syncItems} from '@/lib/database/schema/sync';
import {listSyncItems} from '@/lib/sync/syncQueue';

interface SyncStatus {
  /** Undefined until loaded. */
  items: SyncItem[] | undefined;
  /** False while Firebase Auth is still restoring its user, which a slow network delays. */
  isSignInRequired: boolean;
}

export function useSyncStatus(): SyncStatus {
  const {auth} = useServices().firebase;
  const isAuthenticated = useIsAuthenticated();
  const {isSuccess: isAuthReady} = useQuery({
    queryKey: ['authStateReady'],
    queryFn: () => auth.authStateReady().then(() => null),
  });
  const {data: items} = useJournalQuery(['syncItems'], [syncItems], ({database}) =>
    listSyncItems(database),
  );
  return {items, isSignInRequired: isAuthReady && !isAuthenticated};
}
