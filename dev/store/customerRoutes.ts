import {Router} from 'express';
import type {Offer} from '@/lib/billing/billing';
import {isTrialEligible, sellSubscription} from './fakeCheckout';
import type {PurchaseSummary} from './fakeStoreProtocol';
import {
  type FakeStoreState,
  findSubscription,
  getSettings,
  listSubscriptions,
} from './fakeStoreState';
import {type FakeSubscription, getEventChanges, isRunning} from './fakeSubscription';

const CATALOG: Omit<Offer, 'isTrialEligible'>[] = [
  {productId: 'premium_yearly', displayPrice: '$39.99', billingPeriod: 'year'},
  {productId: 'premium_monthly', displayPrice: '$4.99', billingPeriod: 'month'},
];

function createSummary({storeType, purchaseToken, isFinished}: FakeSubscription): PurchaseSummary {
  return {storeType, purchaseToken, isFinished};
}

/** What the phone's billing service and the dev tools screen call. See fakeStoreClient.ts. */
export function createCustomerRoutes(state: FakeStoreState): Router {
  const router = Router();

  router.get('/:customerId/offers', ({params}, response) => {
    const isEligible = isTrialEligible(state, params.customerId);
    response.json(CATALOG.map((offer) => ({...offer, isTrialEligible: isEligible})));
  });

  router.post('/:customerId/purchases', ({params, body}, response) => {
    const {checkoutOutcome: status} = getSettings(state, params.customerId);
    if (status === 'failed') return response.status(402).send('The payment was declined.');
    if (status === 'cancelled') return response.json({status});
    const subscription = sellSubscription(state, params.customerId, body);
    return response.json({status, purchase: createSummary(subscription)});
  });

  router.get('/:customerId/purchases', ({params}, response) => {
    const latest = listSubscriptions(state, params.customerId).at(-1);
    response.json(latest && isRunning(latest) ? [createSummary(latest)] : []);
  });

  router.post('/:customerId/purchases/:purchaseToken/finish', ({params}, response) => {
    const subscription = findSubscription(state, params.purchaseToken);
    if (!subscription) return response.status(404).send('purchaseToken is unknown');
    subscription.isFinished = true;
    return response.json(null);
  });

  router.post('/:customerId/events', ({params, body}, response) => {
    const latest = listSubscriptions(state, params.customerId).at(-1);
    if (!latest) return response.status(404).send('customerId has no subscription');
    Object.assign(latest, getEventChanges(latest, body.event, Date.now()));
    return response.json(null);
  });

  router.get('/:customerId/settings', ({params}, response) => {
    response.json(getSettings(state, params.customerId));
  });

  router.patch('/:customerId/settings', ({params: {customerId}, body}, response) => {
    state.settingsByCustomerId[customerId] = {...getSettings(state, customerId), ...body};
    response.json(null);
  });

  return router;
}
