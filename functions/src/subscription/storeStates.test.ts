import {STORE_TYPES} from '@hitherto/domain/subscription/products';
import {millisecondsInDay} from 'date-fns/constants';
import {Timestamp} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions/logger';
import {createTestSubscriber, storeClients} from '../../../dev/testing/testSubscribers';
import {adminFirestore} from '../../../dev/admin';
import {firestore} from '../lib/firestore';
import {checkPremiumAccess} from '../lib/premiumAccess';

const getDaysUntil = (time) => Math.round((time - Date.now()) / millisecondsInDay);

afterEach(() => jest.restoreAllMocks());
afterAll(() => Promise.all([firestore.terminate(), adminFirestore.terminate()]));

describe.each(STORE_TYPES)('%s', (storeType) => {
  test('starts a trial that ends 14 days after it starts', async () => {
    const subscriber = await createTestSubscriber({storeType});
    expect(await subscriber.verify(await subscriber.checkOut())).toBe('trial');
    expect(getDaysUntil((await subscriber.readEntitlement()).trialEndsAt)).toBe(14);
  });

  test('activates a paid purchase until the end of its period', async () => {
    const subscriber = await createTestSubscriber({storeType});
    await subscriber.subscribe({productId: 'premium_yearly', includesTrial: false});
    const {premiumState, premiumExpiresAt} = await subscriber.readEntitlement();
    expect([premiumState, getDaysUntil(premiumExpiresAt)]).toEqual(['active', 365]);
  });

  test.each([
    ['renew', 'active'],
    ['cancel', 'trial'],
    ['start_grace_period', 'lapsed'],
    ['fail_payment', 'lapsed'],
    ['expire', 'lapsed'],
    ['refund', 'lapsed'],
  ])('maps a trial after %s to %s', async (event, expectedState) => {
    const subscriber = await createTestSubscriber({storeType});
    await subscriber.subscribe();
    await subscriber.store.applyEvent(event);
    expect(await subscriber.verify()).toBe(expectedState);
  });

  test.each([
    ['renew', true],
    ['cancel', true],
    ['start_grace_period', true],
    ['fail_payment', false],
    ['pause', false],
    ['expire', false],
    ['refund', false],
  ])('maps a paid subscription after %s to premium access %s', async (event, expectedAccess) => {
    const subscriber = await createTestSubscriber({storeType});
    await subscriber.subscribe({includesTrial: false});
    await subscriber.store.applyEvent(event);
    await subscriber.verify();
    expect(await checkPremiumAccess(subscriber.uid)).toBe(expectedAccess);
  });

  test('reactivates when a failed payment is recovered', async () => {
    const subscriber = await createTestSubscriber({storeType});
    await subscriber.subscribe();
    await subscriber.store.applyEvent('fail_payment');
    await subscriber.verify();
    await subscriber.store.applyEvent('renew');
    expect(await subscriber.verify()).toBe('active');
  });

  test('changes nothing during a store outage', async () => {
    const subscriber = await createTestSubscriber({storeType});
    await subscriber.subscribe();
    const expectedEntitlement = await subscriber.readEntitlement();
    await subscriber.store.applyEvent('expire');
    await subscriber.store.updateSettings({hasOutage: true});
    jest.spyOn(logger, 'error').mockImplementation();

    await expect(subscriber.verify()).rejects.toMatchObject({
      details: {reason: 'store_unavailable'},
    });
    expect(await subscriber.readEntitlement()).toEqual(expectedEntitlement);
  });
});

test('keeps the free plan while a Google Play payment is pending', async () => {
  const subscriber = await createTestSubscriber({storeType: 'google_play'});
  await subscriber.store.updateSettings({checkoutOutcome: 'pending'});
  await subscriber.subscribe();
  expect(await subscriber.readEntitlement()).toMatchObject({
    premiumState: 'none',
    trialEndsAt: null,
  });
});

test('acknowledges a Google Play purchase', async () => {
  const subscriber = await createTestSubscriber({storeType: 'google_play'});
  const {purchaseToken} = await subscriber.checkOut();
  const readNeedsAcknowledgement = async () =>
    (await storeClients.google_play.fetchSubscription(purchaseToken)).needsAcknowledgement;

  expect(await readNeedsAcknowledgement()).toBe(true);
  await subscriber.verify({storeType: 'google_play', purchaseToken});
  expect(await readNeedsAcknowledgement()).toBe(false);
});

test('grants no second trial through another store', async () => {
  const subscriber = await createTestSubscriber({premiumState: 'lapsed'});
  const {trialEndsAt} = await subscriber.readEntitlement();
  await subscriber.subscribe({includesTrial: true});
  expect(await subscriber.readEntitlement()).toMatchObject({premiumState: 'lapsed', trialEndsAt});
});

test('activates a refused second trial at its first payment', async () => {
  const subscriber = await createTestSubscriber({premiumState: 'lapsed'});
  await subscriber.subscribe({includesTrial: true});
  await subscriber.store.applyEvent('renew');
  expect(await subscriber.verify()).toBe('active');
});

test('lapses when trialEndsAt has passed and nothing was paid', async () => {
  const subscriber = await createTestSubscriber({premiumState: 'trial'});
  await firestore.doc(`users/${subscriber.uid}`).update({trialEndsAt: Timestamp.fromMillis(1)});
  expect(await subscriber.verify()).toBe('lapsed');
});

test.each(['none', 'trial', 'active', 'lapsed'])(
  'leaves premiumState %s alone when there is no purchase to refresh',
  async (premiumState) => {
    const subscriber = await createTestSubscriber({premiumState});
    expect(await subscriber.verify()).toBe(premiumState);
  },
);
