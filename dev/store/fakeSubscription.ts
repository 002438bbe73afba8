import {
  type ProductId,
  type StoreType,
  TRIAL_DURATION_DAYS,
} from '@hitherto/domain/subscription/products';
import {millisecondsInDay} from 'date-fns/constants';
import type {StoreEvent} from './fakeStoreProtocol';

const GRACE_PERIOD_DAYS = 16;

export type FakeSubscriptionState =
  | 'pending'
  | 'active'
  | 'cancelled'
  | 'grace_period'
  | 'on_hold'
  | 'paused'
  | 'expired'
  | 'refunded';

export interface FakeSubscription {
  customerId: string;
  storeType: StoreType;
  purchaseToken: string;
  linkedPurchaseToken?: string;
  productId: ProductId;
  accountToken?: string;
  state: FakeSubscriptionState;
  isTrial: boolean;
  periodStartedAt: number;
  isFinished: boolean;
  isAcknowledged: boolean;
}

function getPeriodDuration({isTrial, productId}: FakeSubscription): number {
  const paidDayCount = productId === 'premium_yearly' ? 365 : 30;
  return (isTrial ? TRIAL_DURATION_DAYS : paidDayCount) * millisecondsInDay;
}

export function getPeriodEnd(subscription: FakeSubscription): number {
  return subscription.periodStartedAt + getPeriodDuration(subscription);
}

export function getGracePeriodEnd(subscription: FakeSubscription): number {
  return getPeriodEnd(subscription) + GRACE_PERIOD_DAYS * millisecondsInDay;
}

export function isRunning({state}: FakeSubscription): boolean {
  return state === 'active' || state === 'cancelled' || state === 'grace_period';
}

/** An event that happens at the end of a period moves that period back, so that it ends `now`. */
export function getEventChanges(
  subscription: FakeSubscription,
  event: StoreEvent,
  now: number,
): Partial<FakeSubscription> {
  const periodStartedAt = now - getPeriodDuration(subscription);
  const changesByEvent: Record<StoreEvent, Partial<FakeSubscription>> = {
    approve_payment: {state: 'active', periodStartedAt: now},
    renew: {state: 'active', periodStartedAt: now, isTrial: false},
    cancel: {state: isRunning(subscription) ? 'cancelled' : 'expired'},
    start_grace_period: {state: 'grace_period', periodStartedAt},
    fail_payment: {state: 'on_hold', periodStartedAt},
    pause: {state: 'paused', periodStartedAt},
    expire: {state: 'expired', periodStartedAt},
    refund: {state: 'refunded'},
  };
  return changesByEvent[event];
}
