import type {PurchaseReference} from '@hitherto/domain/subscription/contracts';
import {PRODUCT_IDS, type ProductId, type StoreType} from '@hitherto/domain/subscription/products';

const REQUEST_TIMEOUT_MS = 10_000;

/** `suspended` grants no access, but can become `entitled` without a new purchase. */
export type SubscriptionStatus = 'entitled' | 'suspended' | 'ended';

/** A subscription as its store reports it, in terms common to both stores. Times are epoch ms. */
export interface StoreSubscription extends PurchaseReference {
  productId: ProductId;
  status: SubscriptionStatus;
  /** The end of the current period or grace period. Null until the first payment clears. */
  expiresAt: number | null;
  /** Null unless the latest period is the free trial. */
  trialStartedAt: number | null;
  /** Null for a purchase made outside the app, such as an offer code. */
  accountToken: string | null;
  replacedPurchaseToken: string | null;
  needsAcknowledgement: boolean;
}

/** Methods reject when the store gives no definite answer. */
export interface StoreClient {
  /** Resolves to null unless `purchaseToken` is a subscription to a product of this app. */
  fetchSubscription(purchaseToken: string): Promise<StoreSubscription | null>;
  acknowledgeSubscription?(subscription: StoreSubscription): Promise<void>;
}

export type StoreClients = Record<StoreType, StoreClient>;

export function isKnownProduct<Item extends {productId: string}>(
  item: Item,
): item is Item & {productId: ProductId} {
  return PRODUCT_IDS.some((productId) => productId === item.productId);
}

export function sendStoreRequest(url: string, init: RequestInit): Promise<Response> {
  return fetch(url, {...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
}

/** The message omits the URL, which holds the purchase token. */
export function assertSuccess(response: Response, operationName: string): void {
  if (!response.ok) throw new Error(`${operationName} returned HTTP ${response.status}`);
}
