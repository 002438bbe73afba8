import {Timestamp} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions/logger';
import {
  createTestSubscriber,
  storeClients,
  subscriptionFunctions,
} from '../../../dev/testing/testSubscribers';
import {adminFirestore} from '../../../dev/admin';
import {firestore} from '../lib/firestore';
import {getPurchaseDocument} from './documents';
import {refreshDuePurchases} from './refreshDuePurchases';
import {verifyPurchase} from './verifyPurchase';

const runScheduledJob = () => subscriptionFunctions.refreshEntitlements.run({});
const markAsDue = (purchase) =>
  getPurchaseDocument(purchase).update({refreshAt: Timestamp.fromMillis(1)});
const readState = async (subscriber) => (await subscriber.readEntitlement()).premiumState;

async function createDueSubscriber(event) {
  const subscriber = await createTestSubscriber();
  await markAsDue(await subscriber.subscribe());
  await subscriber.store.applyEvent(event);
  return subscriber;
}

// The job also visits the due purchases of other tests, which can be in a store outage.
beforeEach(() => void jest.spyOn(logger, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());
afterAll(() => Promise.all([firestore.terminate(), adminFirestore.terminate()]));

test.each([
  ['renew', 'active'],
  ['expire', 'lapsed'],
])('maps a due trial after %s to %s', async (event, expectedState) => {
  const subscriber = await createDueSubscriber(event);
  await runScheduledJob();
  expect(await readState(subscriber)).toBe(expectedState);
});

test('does not ask the store about a purchase that is not due', async () => {
  const subscriber = await createTestSubscriber();
  await subscriber.subscribe();
  await subscriber.store.applyEvent('renew');
  await runScheduledJob();
  expect(await readState(subscriber)).toBe('trial');
});

test('retries on the next run after a store outage', async () => {
  const subscriber = await createDueSubscriber('renew');
  await subscriber.store.updateSettings({hasOutage: true});
  await runScheduledJob();
  expect(await readState(subscriber)).toBe('trial');

  await subscriber.store.updateSettings({hasOutage: false});
  await runScheduledJob();
  expect(await readState(subscriber)).toBe('active');
});

test('logs a failed refresh without its purchase token', async () => {
  const subscriber = await createTestSubscriber();
  const purchase = await subscriber.subscribe();
  await markAsDue(purchase);
  await subscriber.store.updateSettings({hasOutage: true});
  await runScheduledJob();
  await subscriber.store.updateSettings({hasOutage: false});

  const logText = logger.error.mock.calls.join('\n');
  expect(logText).toContain(getPurchaseDocument(purchase).path);
  expect(logText).not.toContain(purchase.purchaseToken);
});

test('refreshes the purchases behind a full page of failures', async () => {
  const subscriber = await createDueSubscriber('renew');
  const failingPurchases = Array.from({length: 25}, (_item, index) => ({
    storeType: 'google_play',
    purchaseToken: `${subscriber.uid}-${index}`,
  }));
  const refreshAt = Timestamp.fromMillis(0);
  await Promise.all(
    failingPurchases.map((subscription) =>
      getPurchaseDocument(subscription).set({subscription, refreshAt}),
    ),
  );

  const fetchSubscription = () => Promise.reject(new Error('HTTP 503'));
  await refreshDuePurchases({...storeClients, google_play: {fetchSubscription}});
  await Promise.all(failingPurchases.map((purchase) => getPurchaseDocument(purchase).delete()));
  expect(await readState(subscriber)).toBe('active');
});

test('keeps the verified time of a purchase that its store no longer knows', async () => {
  const subscriber = await createDueSubscriber('cancel');
  await refreshDuePurchases({...storeClients, app_store: {fetchSubscription: async () => null}});
  expect(await readState(subscriber)).toBe('trial');
});

test('retries a failed Google Play acknowledgement', async () => {
  const subscriber = await createTestSubscriber({storeType: 'google_play'});
  const purchase = await subscriber.checkOut();
  const failingClient = {
    ...storeClients.google_play,
    acknowledgeSubscription: () => Promise.reject(new Error('HTTP 503')),
  };
  await verifyPurchase({google_play: failingClient}, purchase, subscriber.uid);
  await markAsDue(purchase);

  await runScheduledJob();
  expect(await failingClient.fetchSubscription(purchase.purchaseToken)).toMatchObject({
    needsAcknowledgement: false,
  });
});
