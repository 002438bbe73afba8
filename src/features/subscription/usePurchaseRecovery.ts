import {getAccessExpiry} from '@hitherto/domain/subscription/entitlement';
import {type QueryKey, useQuery} from '@tanstack/react-query';
import {useIsAuthenticated} from '@/context/journal';
import {useIsOnline, useServices} from '@/context/services';
import {useServerAccount} from '@/features/profile/useProfile';
import {useOnForeground} from '@/lib/device/useAppStateChange';
import {recoverPurchases, requestVerification} from './purchaseService';
import {useHasPremiumAccess} from './usePremiumGate';

const RETRY_INTERVAL_MS = 60_000;

/** Runs `task` once it is needed and can be sent, on each foreground, and again after a failure. */
function useServerTask(queryKey: QueryKey, isNeeded: boolean, task: () => Promise<unknown>): void {
  const isOnline = useIsOnline();
  const isEnabled = useIsAuthenticated() && isOnline && isNeeded;
  const {refetch} = useQuery({
    queryKey,
    queryFn: () => task().then(() => null),
    enabled: isEnabled,
    refetchInterval: ({state}) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
  useOnForeground(() => {
    if (isEnabled) void refetch({cancelRefetch: false});
  });
}

/** Keeps the entitlement true to the store when the Paywall is not involved. */
export function usePurchaseRecovery(): void {
  const {firebase, billing} = useServices();
  const expiresAt = getAccessExpiry(useServerAccount().entitlement);
  const isPremium = useHasPremiumAccess();

  useServerTask(['entitlementRefresh', expiresAt], expiresAt !== null && !isPremium, () =>
    requestVerification(firebase.functions),
  );
  useServerTask(['purchaseRecovery'], billing !== null, async () => {
    if (billing) await recoverPurchases(firebase.functions, billing, isPremium);
  });
}
