import type {StoreType} from '@hitherto/domain/subscription/products';

/** What can happen to a customer's latest subscription. */
export const STORE_EVENTS = [
  'approve_payment',
  'renew',
  'cancel',
  'start_grace_period',
  'fail_payment',
  'pause',
  'expire',
  'refund',
] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

export const CHECKOUT_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;
type CheckoutOutcome = (typeof CHECKOUT_OUTCOMES)[number];

/** Settings apply to one customer, so that concurrent tests can share the fake store. */
export interface CustomerSettings {
  checkoutOutcome: CheckoutOutcome;
  /** While true, both server APIs answer 503 for this customer's purchases. */
  hasOutage: boolean;
}

export interface PurchaseSummary {
  storeType: StoreType;
  purchaseToken: string;
  isFinished: boolean;
}

export type CheckoutResponse =
  {status: 'purchased' | 'pending'; purchase: PurchaseSummary} | {status: 'cancelled'};
