import {firestore} from '../lib/firestore';
import {accountTokens, ownedPurchases} from './documents';

/**
 * Removes `uid` from every purchase record, so that a subscription that is still running can be
 * restored on a new account. Call it after writing `deletedUsers/{uid}`, which stops a concurrent
 * refresh from writing a record again. It is safe to call twice.
 */
export async function releasePurchases(uid: string): Promise<void> {
  const [purchaseSnapshot, tokenSnapshot] = await Promise.all([
    ownedPurchases.where('uid', '==', uid).get(),
    accountTokens.where('uid', '==', uid).get(),
  ]);
  const batch = firestore.batch();
  for (const {ref} of purchaseSnapshot.docs) batch.delete(ref);
  // The store keeps reporting the token, so it has to stay known.
  for (const {ref} of tokenSnapshot.docs) batch.set(ref, {uid: null});
  await batch.commit();
}
