import type {StoreType} from '@hitherto/domain/subscription/products';
import type {Auth} from 'firebase/auth';
import type {Billing, StorePurchase} from '@/lib/billing/billing';
import {createFakeStoreClient, type FakeStoreClient} from '../store/fakeStoreClient';
import type {PurchaseSummary} from '../store/fakeStoreProtocol';

export interface FakeBillingOptions {
  storeUrl: string;
  storeType: StoreType;
  /** Each signed-in account is its own customer of the fake store. */
  auth: Auth;
}

export interface FakeBilling extends Billing {
  /** For the dev tools screen and tests. */
  store: FakeStoreClient;
}

export function createFakeBilling({storeUrl, storeType, auth}: FakeBillingOptions): FakeBilling {
  const store = createFakeStoreClient(storeUrl, async () => {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Error('auth.currentUser is null');
    return auth.currentUser.uid;
  });

  function createStorePurchase(summary: PurchaseSummary): StorePurchase {
    return {...summary, finish: () => store.finishPurchase(summary.purchaseToken)};
  }

  return {
    store,
    getOffers: store.getOffers,
    async purchase(request) {
      const response = await store.checkOut(storeType, request);
      if (response.status !== 'purchased') return {status: response.status};
      return {status: 'purchased', purchase: createStorePurchase(response.purchase)};
    },
    restore: async () => (await store.listPurchases()).map(createStorePurchase),
  };
}
