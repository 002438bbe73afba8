import type {StoreType} from '@hitherto/domain/subscription/products';
import {randomInt, randomUUID} from 'node:crypto';
import type {PurchaseRequest} from '@/lib/billing/billing';
import {type FakeStoreState, getSettings, listSubscriptions} from './fakeStoreState';
import {type FakeSubscription, isRunning} from './fakeSubscription';

export function isTrialEligible(state: FakeStoreState, customerId: string): boolean {
  return listSubscriptions(state, customerId).every((item) => item.state === 'pending');
}

/** The App Store keeps a customer's original transaction id; Google Play links a new token. */
function createTokens(
  storeType: StoreType,
  previous: FakeSubscription | undefined,
): Pick<FakeSubscription, 'purchaseToken' | 'linkedPurchaseToken'> {
  if (storeType === 'app_store') {
    return {purchaseToken: previous?.purchaseToken ?? `2${randomInt(1e13, 1e14)}`};
  }
  const linkedPurchaseToken = previous && isRunning(previous) ? previous.purchaseToken : undefined;
  return {purchaseToken: `fake.${randomUUID()}`, linkedPurchaseToken};
}

export function sellSubscription(
  state: FakeStoreState,
  customerId: string,
  {storeType, productId, accountToken, includesTrial}: PurchaseRequest & {storeType: StoreType},
): FakeSubscription {
  const previous = listSubscriptions(state, customerId).findLast(
    (item) => item.storeType === storeType,
  );
  const subscription: FakeSubscription = {
    ...createTokens(storeType, previous),
    customerId,
    storeType,
    productId,
    accountToken,
    state: getSettings(state, customerId).checkoutOutcome === 'pending' ? 'pending' : 'active',
    isTrial: includesTrial && isTrialEligible(state, customerId),
    periodStartedAt: Date.now(),
    isFinished: false,
    isAcknowledged: false,
  };
  state.subscriptions.push(subscription);
  return subscription;
}
