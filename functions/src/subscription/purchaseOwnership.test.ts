import {STORE_TYPES} from '@hitherto/domain/subscription/products';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {createTestSubscriber, storeClients} from '../../../dev/testing/testSubscribers';
import {adminFirestore} from '../../../dev/admin';
import {firestore} from '../lib/firestore';
import {recordPurchase} from './recordPurchase';

const expectRefusal = (promise, reason) =>
  expect(promise).rejects.toMatchObject({details: {reason}});

afterAll(() => Promise.all([firestore.terminate(), adminFirestore.terminate()]));

test('issues one UUID account token per account', async () => {
  const subscriber = await createTestSubscriber();
  const accountToken = z.uuid().parse(await subscriber.getAccountToken());
  expect(await subscriber.getAccountToken()).toBe(accountToken);
});

test.each([
  {storeType: 'app_store'},
  {storeType: 'other_store', purchaseToken: '1'},
  {storeType: 'app_store', purchaseToken: ''},
  {storeType: 'google_play', purchaseToken: 'a/b'},
  {storeType: 'google_play', purchaseToken: '..'},
  {premiumState: 'active'},
])('refuses the malformed request %j', async (request) => {
  const subscriber = await createTestSubscriber();
  await expectRefusal(subscriber.verify(request), 'invalid_request');
});

describe.each(STORE_TYPES)('%s', (storeType) => {
  test('refuses an unknown purchase token', async () => {
    const subscriber = await createTestSubscriber();
    await expectRefusal(subscriber.verify({storeType, purchaseToken: '1'}), 'invalid_purchase');
  });

  test.each([
    ['another product', {productId: 'tip_jar'}],
    ['an account token that the server did not issue', {accountToken: randomUUID()}],
  ])('refuses a purchase with %s', async (_description, overrides) => {
    const subscriber = await createTestSubscriber({storeType});
    await expectRefusal(subscriber.subscribe(overrides), 'invalid_purchase');
  });

  test('gives the same entitlement when a purchase is verified twice', async () => {
    const subscriber = await createTestSubscriber({storeType});
    const purchase = await subscriber.subscribe();
    const expectedEntitlement = await subscriber.readEntitlement();
    await subscriber.verify(purchase);
    expect(await subscriber.readEntitlement()).toEqual(expectedEntitlement);
  });

  test('refuses a token replayed on a second account', async () => {
    const [buyer, other] = [await createTestSubscriber({storeType}), await createTestSubscriber()];
    await expectRefusal(other.verify(await buyer.subscribe()), 'purchase_in_use');
    expect((await other.readEntitlement()).premiumState).toBe('none');
  });

  test('credits the buyer when a second account presents the token first', async () => {
    const [buyer, other] = [await createTestSubscriber({storeType}), await createTestSubscriber()];
    await expectRefusal(other.verify(await buyer.checkOut()), 'purchase_in_use');
    expect((await buyer.readEntitlement()).premiumState).toBe('trial');
  });

  test('binds a purchase made outside the app to the first account that verifies it', async () => {
    const [buyer, other] = [await createTestSubscriber({storeType}), await createTestSubscriber()];
    const purchase = await buyer.checkOut({accountToken: undefined});
    expect(await buyer.verify(purchase)).toBe('trial');
    await expectRefusal(other.verify(purchase), 'purchase_in_use');
  });

  test('moves the subscription when its customer changes plan from another account', async () => {
    const first = await createTestSubscriber({storeType});
    const second = await createTestSubscriber({storeType, customerId: first.uid});
    await first.subscribe();
    await second.subscribe({productId: 'premium_yearly'});

    const entitlements = [await first.readEntitlement(), await second.readEntitlement()];
    expect(entitlements.map(({premiumState}) => premiumState)).toEqual(['lapsed', 'active']);
  });
});

test('refuses a Google Play token that a plan change replaced', async () => {
  const subscriber = await createTestSubscriber({storeType: 'google_play'});
  const replacedPurchase = await subscriber.subscribe();
  await subscriber.subscribe({productId: 'premium_yearly'});
  await expectRefusal(subscriber.verify(replacedPurchase), 'invalid_purchase');
});

test('keeps a Google Play subscription while its replacement is pending', async () => {
  const subscriber = await createTestSubscriber({storeType: 'google_play'});
  await subscriber.subscribe();
  await subscriber.store.updateSettings({checkoutOutcome: 'pending'});
  expect(await subscriber.verify(await subscriber.checkOut())).toBe('trial');
});

test('ignores a store answer that is older than the recorded one', async () => {
  const subscriber = await createTestSubscriber();
  const {purchaseToken} = await subscriber.subscribe();
  const staleReport = {
    checkedAt: Date.now() - 1,
    subscription: await storeClients.app_store.fetchSubscription(purchaseToken),
  };
  await subscriber.store.applyEvent('refund');
  await subscriber.verify();

  await recordPurchase(staleReport, subscriber.uid);
  expect((await subscriber.readEntitlement()).premiumState).toBe('lapsed');
});
