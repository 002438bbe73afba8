import type {ProductId, StoreType} from '@hitherto/domain/subscription/products';

export interface Offer {
  productId: ProductId;
  /** The renewal price as the store formats it for the customer, such as `$4.99`. */
  displayPrice: string;
  billingPeriod: 'month' | 'year';
  /** Whether the store would give this customer the free trial. */
  isTrialEligible: boolean;
}

export interface PurchaseRequest {
  productId: ProductId;
  /** The App Store's `appAccountToken` or Google Play's `obfuscatedAccountId`. */
  accountToken: string;
  /** False when the account has had its trial: the adapter then selects the offer without one. */
  includesTrial: boolean;
}

export interface StorePurchase {
  storeType: StoreType;
  /** An App Store original transaction id or a Google Play purchase token. */
  purchaseToken: string;
  /** The store keeps a purchase unfinished, across launches, until `finish` has resolved. */
  isFinished: boolean;
  /** Called only after the server has verified the purchase. */
  finish(): Promise<void>;
}

type PurchaseResult =
  {status: 'purchased'; purchase: StorePurchase} | {status: 'pending'} | {status: 'cancelled'};

/** The phone's app store. Each method rejects when the store cannot be reached or fails. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(request: PurchaseRequest): Promise<PurchaseResult>;
  /** Lists the customer's current purchases. It runs at every launch, so it must not prompt. */
  restore(): Promise<StorePurchase[]>;
}
