import {APPLICATION_ID} from '@hitherto/domain/subscription/products';
import {Router, urlencoded} from 'express';
import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {exportPrivateKey, getBearerToken, verifyJwt} from './fakeKeys';
import {type FakeStoreState, findSubscription, getSettings} from './fakeStoreState';
import {
  type FakeSubscription,
  type FakeSubscriptionState,
  getGracePeriodEnd,
  getPeriodEnd,
} from './fakeSubscription';

const CLIENT_EMAIL = 'billing@example.com';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

const SUBSCRIPTION_STATES: Record<FakeSubscriptionState, string> = {
  pending: 'SUBSCRIPTION_STATE_PENDING',
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  cancelled: 'SUBSCRIPTION_STATE_CANCELED',
  grace_period: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  on_hold: 'SUBSCRIPTION_STATE_ON_HOLD',
  paused: 'SUBSCRIPTION_STATE_PAUSED',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  refunded: 'SUBSCRIPTION_STATE_EXPIRED',
};

function getExpiry(subscription: FakeSubscription): number {
  if (subscription.state === 'grace_period') return getGracePeriodEnd(subscription);
  return subscription.state === 'refunded' ? Date.now() : getPeriodEnd(subscription);
}

function createPurchaseResponse(subscription: FakeSubscription): object {
  const {state, accountToken} = subscription;
  const formatTime = (epochMs: number): string | undefined =>
    state === 'pending' ? undefined : new Date(epochMs).toISOString();
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: SUBSCRIPTION_STATES[state],
    acknowledgementState: subscription.isAcknowledged
      ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
      : 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: formatTime(subscription.periodStartedAt),
    linkedPurchaseToken: subscription.linkedPurchaseToken,
    externalAccountIdentifiers: accountToken && {obfuscatedExternalAccountId: accountToken},
    testPurchase: {},
    lineItems: [
      {
        productId: subscription.productId,
        expiryTime: formatTime(getExpiry(subscription)),
        autoRenewingPlan: {autoRenewEnabled: state !== 'cancelled' && state !== 'expired'},
        offerPhase: subscription.isTrial ? {freeTrial: {}} : {basePrice: {}},
      },
    ],
  };
}

function createOAuthRoutes(accessToken: string): Router {
  const {privateKey, publicKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  const router = Router();

  router.get('/credentials', ({host, baseUrl}, response) => {
    response.json({
      client_email: CLIENT_EMAIL,
      private_key: exportPrivateKey(privateKey),
      token_uri: `http://${host}${baseUrl}/token`,
    });
  });

  router.post('/token', urlencoded(), ({host, originalUrl, body}, response) => {
    const claims = verifyJwt(body.assertion, publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `http://${host}${originalUrl}`,
    });
    const isGranted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      claims?.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isGranted) return response.status(400).json({error: 'invalid_grant'});
    return response.json({access_token: accessToken, expires_in: 3599, token_type: 'Bearer'});
  });

  return router;
}

/** The Google Play Developer API and its OAuth token endpoint. */
export function createGooglePlayRoutes(state: FakeStoreState): Router {
  const accessToken = randomUUID();
  const router = Router().use(createOAuthRoutes(accessToken));

  router.param('token', (request, response, next, purchaseToken) => {
    if (getBearerToken(request) !== accessToken) return response.sendStatus(401);
    const subscription = findSubscription(state, purchaseToken);
    if (subscription?.storeType !== 'google_play') {
      return response.status(400).json({error: {code: 400, message: 'Invalid Value'}});
    }
    if (getSettings(state, subscription.customerId).hasOutage) return response.sendStatus(503);
    response.locals.subscription = subscription;
    return next();
  });

  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (_request, response) => {
    response.json(createPurchaseResponse(response.locals.subscription));
  });

  router.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    (_request, response) => {
      response.locals.subscription.isAcknowledged = true;
      response.sendStatus(204);
    },
  );

  return router;
}
