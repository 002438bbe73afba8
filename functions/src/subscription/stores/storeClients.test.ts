import {APPLICATION_ID} from '@hitherto/domain/subscription/products';
import express from 'express';
import jwt from 'jsonwebtoken';
import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import {exportPrivateKey} from '../../../../dev/store/fakeKeys';
import {createAppStoreClient} from './appStoreClient';
import {createGooglePlayClient} from './googlePlayClient';

// Answers that the fake store never gives, from a stub that replies by first path segment.
const NOT_FOUND = [404, {errorCode: 4040010}];
const UNAUTHORIZED = [401, {}];
let server;
let stubUrl;
let replies;
let requestedSegments;

beforeAll(async () => {
  server = express()
    .use('/:segment', ({params}, response) => {
      requestedSegments.push(params.segment);
      const [status, body] = replies[params.segment];
      response.status(status).json(body);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  stubUrl = `http://127.0.0.1:${server.address().port}`;
});
beforeEach(() => {
  requestedSegments = [];
});
afterAll(() => {
  server.close();
  server.closeAllConnections();
});

describe('App Store', () => {
  const privateKey = exportPrivateKey(generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey);
  const signPayload = (payload) => jwt.sign(payload, privateKey, {algorithm: 'ES256'});

  function createStatusReply(overrides) {
    const lastTransaction = {
      originalTransactionId: '1',
      status: 1,
      signedRenewalInfo: signPayload({}),
      signedTransactionInfo: signPayload({
        bundleId: APPLICATION_ID,
        productId: 'premium_monthly',
        purchaseDate: 1,
        expiresDate: 2,
        ...overrides,
      }),
    };
    const sharedTransaction = {...lastTransaction, originalTransactionId: '2', status: 2};
    return [200, {data: [{lastTransactions: [sharedTransaction, lastTransaction]}]}];
  }

  function fetchSubscription(production, sandbox) {
    replies = {production, sandbox};
    return createAppStoreClient({
      productionUrl: `${stubUrl}/production`,
      sandboxUrl: `${stubUrl}/sandbox`,
      getCredentials: () => ({issuerId: 'issuer', keyId: 'key', privateKey}),
    }).fetchSubscription('1');
  }

  test('does not ask the sandbox about a production purchase', async () => {
    await fetchSubscription(createStatusReply());
    expect(requestedSegments).toEqual(['production']);
  });

  test('selects the requested subscription among those of the customer', async () => {
    expect(await fetchSubscription(createStatusReply())).toMatchObject({status: 'entitled'});
  });

  test('finds a sandbox purchase while production refuses an unreleased app', async () => {
    expect(await fetchSubscription(UNAUTHORIZED, createStatusReply())).toMatchObject({
      purchaseToken: '1',
    });
  });

  test.each([
    ['production refuses the key', UNAUTHORIZED, NOT_FOUND],
    ['the error is retryable', [404, {errorCode: 4040006}], NOT_FOUND],
    ['the rate limit is exceeded', [429, {errorCode: 4290000}], NOT_FOUND],
    ['the sandbox is down', NOT_FOUND, [500, {}]],
  ])('rejects instead of reporting an unknown purchase when %s', async (_case, ...answers) => {
    await expect(fetchSubscription(...answers)).rejects.toThrow('returned HTTP');
  });

  test('reports no subscription for another bundle id', async () => {
    expect(await fetchSubscription(createStatusReply({bundleId: 'com.example'}))).toBeNull();
  });

  test('ends a revoked transaction whatever its status', async () => {
    expect(await fetchSubscription(createStatusReply({revocationDate: 1}))).toMatchObject({
      status: 'ended',
    });
  });
});

describe('Google Play', () => {
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});

  const createPurchaseReply = (overrides) => [
    200,
    {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      startTime: '2027-01-01T00:00:00Z',
      lineItems: [{productId: 'premium_monthly', expiryTime: '2027-02-01T00:00:00.123456789Z'}],
      ...overrides,
    },
  ];

  function createClient(api, token = [200, {access_token: 'token', expires_in: 3599}]) {
    replies = {api, token};
    return createGooglePlayClient({
      apiUrl: `${stubUrl}/api`,
      getCredentials: () => ({
        client_email: 'billing@example.com',
        private_key: exportPrivateKey(privateKey),
        token_uri: `${stubUrl}/token`,
      }),
    });
  }
  const fetchSubscription = (...answers) => createClient(...answers).fetchSubscription('a');

  test('reuses the access token', async () => {
    const client = createClient(createPurchaseReply());
    await client.fetchSubscription('a');
    await client.fetchSubscription('b');
    expect(requestedSegments).toEqual(['token', 'api', 'api']);
  });

  test('reports no subscription for a token that expired over 60 days ago', async () => {
    expect(await fetchSubscription([410, {}])).toBeNull();
  });

  test('rejects when the service account key is refused', async () => {
    await expect(fetchSubscription(createPurchaseReply(), [400, {}])).rejects.toThrow('HTTP 400');
  });

  test('rejects when the service account lacks permission', async () => {
    await expect(fetchSubscription(UNAUTHORIZED)).rejects.toThrow('HTTP 401');
  });

  test('reads an expiry with nanosecond precision', async () => {
    const {expiresAt} = await fetchSubscription(createPurchaseReply());
    expect(expiresAt).toBe(Date.parse('2027-02-01T00:00:00.123Z'));
  });

  test('selects the running product during a deferred plan change', async () => {
    const lineItems = [
      {productId: 'premium_monthly'},
      {productId: 'premium_yearly', expiryTime: '2028-01-01T00:00:00Z'},
    ];
    const {productId} = await fetchSubscription(createPurchaseReply({lineItems}));
    expect(productId).toBe('premium_yearly');
  });

  test('takes the account token of the expired subscription for a resubscription', async () => {
    const outOfAppPurchaseContext = {
      expiredExternalAccountIdentifiers: {obfuscatedExternalAccountId: 'account'},
    };
    const {accountToken} = await fetchSubscription(createPurchaseReply({outOfAppPurchaseContext}));
    expect(accountToken).toBe('account');
  });

  test('grants nothing for a state that it does not know', async () => {
    const reply = createPurchaseReply({subscriptionState: 'SUBSCRIPTION_STATE_UNSPECIFIED'});
    expect((await fetchSubscription(reply)).status).toBe('suspended');
  });
});
