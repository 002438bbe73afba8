import type {PurchaseReference} from '@hitherto/domain/subscription/contracts';
import {type Entitlement, parseEntitlement} from '@hitherto/domain/subscription/entitlement';
import type {StoreType} from '@hitherto/domain/subscription/products';
import type {CallableRequest} from 'firebase-functions/https';
import type {PurchaseRequest} from '@/lib/billing/billing';
import {createSubscriptionFunctions} from '../../functions/src/subscription';
import {type AccountOptions, adminFirestore} from '../admin';
import {createStoreClients, getFakeStoreUrl} from '../functions/fakeStoreClients';
import {createFakeStoreClient, type FakeStoreClient} from '../store/fakeStoreClient';
import {createTestAccount} from './testAccounts';

/** An account and a customer of the fake store, with the functions called in this process. */
interface TestSubscriber {
  uid: string;
  store: FakeStoreClient;
  getAccountToken(): Promise<string>;
  /** Pays at the store, without telling the server. */
  checkOut(overrides?: Partial<PurchaseRequest>): Promise<PurchaseReference>;
  /** Pays at the store and verifies the purchase. */
  subscribe(overrides?: Partial<PurchaseRequest>): Promise<PurchaseReference>;
  /** Refreshes when `purchase` is omitted. Resolves to `premiumState`. */
  verify(purchase?: PurchaseReference): Promise<string>;
  readEntitlement(): Promise<Entitlement>;
}

interface SubscriberOptions extends Partial<AccountOptions> {
  storeType?: StoreType;
  /** Defaults to the uid. Two accounts on one phone share it. */
  customerId?: string;
}

export const storeClients = createStoreClients(getFakeStoreUrl());
export const subscriptionFunctions = createSubscriptionFunctions(() => storeClients);

export async function createTestSubscriber({
  storeType = 'app_store',
  customerId,
  ...accountOptions
}: SubscriberOptions = {}): Promise<TestSubscriber> {
  const {uid} = await createTestAccount(accountOptions);
  const createRequest = (data?: object): CallableRequest =>
    ({auth: {uid}, data}) as CallableRequest;

  const subscriber: TestSubscriber = {
    uid,
    store: createFakeStoreClient(getFakeStoreUrl(), async () => customerId ?? uid),
    async getAccountToken() {
      return (await subscriptionFunctions.getAccountToken.run(createRequest())).accountToken;
    },
    async checkOut(overrides) {
      const response = await subscriber.store.checkOut(storeType, {
        productId: 'premium_monthly',
        accountToken: await subscriber.getAccountToken(),
        includesTrial: true,
        ...overrides,
      });
      if (response.status === 'cancelled') throw new Error('checkoutOutcome is cancelled');
      return {storeType, purchaseToken: response.purchase.purchaseToken};
    },
    async subscribe(overrides) {
      const purchase = await subscriber.checkOut(overrides);
      await subscriber.verify(purchase);
      return purchase;
    },
    async verify(purchase) {
      const response = await subscriptionFunctions.verifyEntitlement.run(createRequest(purchase));
      return response.premiumState;
    },
    async readEntitlement() {
      return parseEntitlement((await adminFirestore.doc(`users/${uid}`).get()).data());
    },
  };
  return subscriber;
}
