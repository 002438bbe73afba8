import {STORE_TYPES} from '@hitherto/domain/subscription/products';
import {callFunction} from '@/lib/firebase/callFunction';
import {adminFirestore} from '../admin';
import {getFakeStoreUrl} from '../functions/fakeStoreClients';
import {closeTestClients, createTestClient} from '../testing/testClients';
import {createFakeBilling} from './createFakeBilling';

afterAll(async () => {
  await closeTestClients();
  await adminFirestore.terminate();
});

test.each(STORE_TYPES)(
  'sells a %s trial that the emulated function verifies',
  async (storeType) => {
    const {auth, functions} = await createTestClient();
    const billing = createFakeBilling({storeUrl: getFakeStoreUrl(), storeType, auth});
    const {accountToken} = await callFunction(functions, 'getAccountToken');
    const {purchase} = await billing.purchase({
      productId: 'premium_yearly',
      accountToken,
      includesTrial: true,
    });

    const request = {storeType, purchaseToken: purchase.purchaseToken};
    expect(await callFunction(functions, 'verifyEntitlement', request)).toEqual({
      premiumState: 'trial',
    });
  },
);
