import {
  type GetAccountTokenResponse,
  verifyEntitlementRequestSchema,
  type VerifyEntitlementResponse,
} from '@hitherto/domain/subscription/contracts';
import type {CallableFunction, CallableOptions} from 'firebase-functions/https';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {z} from 'zod';
import {defineCallable} from '../lib/callable';
import {getOrCreateAccountToken} from './accountTokens';
import {settleEntitlement} from './entitlementRepository';
import {refreshDuePurchases} from './refreshDuePurchases';
import type {StoreClients} from './stores/storeClient';
import {refreshAccountPurchases, verifyPurchase} from './verifyPurchase';

interface SubscriptionFunctions {
  getAccountToken: CallableFunction<unknown, Promise<GetAccountTokenResponse>>;
  verifyEntitlement: CallableFunction<unknown, Promise<VerifyEntitlementResponse>>;
  refreshEntitlements: ScheduleFunction;
}

/** `secrets` are those that the store clients read their credentials from. */
export function createSubscriptionFunctions(
  getStores: () => StoreClients,
  secrets: CallableOptions['secrets'] = [],
): SubscriptionFunctions {
  return {
    getAccountToken: defineCallable(z.object({}), async (_request, uid) => ({
      accountToken: await getOrCreateAccountToken(uid),
    })),

    verifyEntitlement: defineCallable(
      verifyEntitlementRequestSchema,
      async (purchase, uid) => {
        if (purchase) await verifyPurchase(getStores(), purchase, uid);
        else await refreshAccountPurchases(getStores(), uid);
        return {premiumState: (await settleEntitlement(uid)).premiumState};
      },
      {secrets},
    ),

    refreshEntitlements: onSchedule(
      {schedule: 'every 15 minutes', region: 'us-central1', timeoutSeconds: 840, secrets},
      () => refreshDuePurchases(getStores()),
    ),
  };
}
