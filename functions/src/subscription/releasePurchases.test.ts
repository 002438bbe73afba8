import {STORE_TYPES} from '@hitherto/domain/subscription/products';
import {createTestSubscriber, storeClients} from '../../../dev/testing/testSubscribers';
import {adminFirestore} from '../../../dev/admin';
import {firestore} from '../lib/firestore';
import {accountTokens, ownedPurchases} from './documents';
import {releasePurchases} from './releasePurchases';
import {refreshPurchase} from './verifyPurchase';

async function deleteAccount(uid) {
  await firestore.doc(`deletedUsers/${uid}`).set({});
  await releasePurchases(uid);
  await firestore.doc(`users/${uid}`).delete();
}

async function countRecords(uid) {
  const snapshots = await Promise.all(
    [ownedPurchases, accountTokens].map((collection) => collection.where('uid', '==', uid).get()),
  );
  return snapshots[0].size + snapshots[1].size;
}

afterAll(() => Promise.all([firestore.terminate(), adminFirestore.terminate()]));

test('leaves the uid in no record', async () => {
  const subscriber = await createTestSubscriber();
  await subscriber.subscribe();
  expect(await countRecords(subscriber.uid)).toBe(2);
  await deleteAccount(subscriber.uid);
  expect(await countRecords(subscriber.uid)).toBe(0);
});

test.each(STORE_TYPES)('lets a new account restore a running %s purchase', async (storeType) => {
  const [deleted, created] = [
    await createTestSubscriber({storeType}),
    await createTestSubscriber(),
  ];
  const purchase = await deleted.subscribe({includesTrial: false});
  await deleteAccount(deleted.uid);
  await created.verify(purchase);
  expect(await created.verify()).toBe('active');
});

test('does not take a restored purchase from its new owner when called again', async () => {
  const [deleted, created] = [await createTestSubscriber(), await createTestSubscriber()];
  const purchase = await deleted.subscribe();
  await deleteAccount(deleted.uid);
  await created.verify(purchase);

  await releasePurchases(deleted.uid);
  await expect((await createTestSubscriber()).verify(purchase)).rejects.toMatchObject({
    details: {reason: 'purchase_in_use'},
  });
});

test('writes nothing for the account from a refresh that was in flight', async () => {
  const {uid, subscribe} = await createTestSubscriber();
  await subscribe();
  const [record] = (await ownedPurchases.where('uid', '==', uid).get()).docs;
  await deleteAccount(uid);

  await refreshPurchase(storeClients, record.data());
  expect(await countRecords(uid)).toBe(0);
  expect((await firestore.doc(`users/${uid}`).get()).exists).toBe(false);
});
