import {APPLICATION_ID} from '@hitherto/domain/subscription/products';
import {Router} from 'express';
import jwt from 'jsonwebtoken';
import {generateKeyPairSync, type KeyObject} from 'node:crypto';
import {exportPrivateKey, getBearerToken, verifyJwt} from './fakeKeys';
import {type FakeStoreState, findSubscription, getSettings} from './fakeStoreState';
import {
  type FakeSubscription,
  type FakeSubscriptionState,
  getGracePeriodEnd,
  getPeriodEnd,
} from './fakeSubscription';

const ISSUER_ID = 'fake-issuer';

// The App Store has no pause, and no transaction while a payment is pending.
const STATUS_BY_STATE: Record<FakeSubscriptionState, number | null> = {
  pending: null,
  active: 1,
  cancelled: 1,
  expired: 2,
  paused: 2,
  on_hold: 3,
  grace_period: 4,
  refunded: 5,
};

function createStatusResponse(subscription: FakeSubscription, signingKey: KeyObject): object {
  const {state, productId, purchaseToken: originalTransactionId} = subscription;
  const signPayload = (payload: object): string =>
    jwt.sign({originalTransactionId, productId, ...payload}, signingKey, {algorithm: 'ES256'});
  const lastTransaction = {
    originalTransactionId,
    status: STATUS_BY_STATE[state],
    signedTransactionInfo: signPayload({
      bundleId: APPLICATION_ID,
      type: 'Auto-Renewable Subscription',
      appAccountToken: subscription.accountToken,
      purchaseDate: subscription.periodStartedAt,
      expiresDate: getPeriodEnd(subscription),
      ...(subscription.isTrial && {offerType: 1, offerDiscountType: 'FREE_TRIAL'}),
      ...(state === 'refunded' && {revocationDate: Date.now(), revocationReason: 0}),
    }),
    signedRenewalInfo: signPayload({
      autoRenewStatus: state === 'cancelled' || state === 'expired' ? 0 : 1,
      ...(state === 'grace_period' && {gracePeriodExpiresDate: getGracePeriodEnd(subscription)}),
    }),
  };
  return {
    environment: 'Sandbox',
    bundleId: APPLICATION_ID,
    data: [{subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction]}],
  };
}

/** The App Store Server API. Every purchase is a sandbox one, as in a development build. */
export function createAppStoreRoutes(state: FakeStoreState): Router {
  const {privateKey, publicKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const router = Router();

  router.get('/credentials', (_request, response) => {
    response.json({issuerId: ISSUER_ID, keyId: 'FAKE', privateKey: exportPrivateKey(privateKey)});
  });

  router.get('/:environment/inApps/v1/subscriptions/:transactionId', (request, response) => {
    const claims = verifyJwt(getBearerToken(request), publicKey, {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
    });
    if (claims?.bid !== APPLICATION_ID) return response.sendStatus(401);

    const subscription = findSubscription(state, request.params.transactionId);
    const isKnown = subscription?.storeType === 'app_store' && subscription.state !== 'pending';
    if (!isKnown || request.params.environment !== 'sandbox') {
      return response
        .status(404)
        .json({errorCode: 4040010, errorMessage: 'Transaction id not found.'});
    }
    if (getSettings(state, subscription.customerId).hasOutage) return response.sendStatus(503);
    return response.json(createStatusResponse(subscription, privateKey));
  });

  return router;
}
