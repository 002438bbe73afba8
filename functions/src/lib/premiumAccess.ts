import {hasPremiumAccess, parseEntitlement} from '@hitherto/domain/subscription/entitlement';
import {createRefusal} from './callable';
import {firestore} from './firestore';

export async function checkPremiumAccess(uid: string): Promise<boolean> {
  const profile = await firestore.doc(`users/${uid}`).get();
  return hasPremiumAccess(parseEntitlement(profile.data()), Date.now());
}

export async function assertPremiumAccess(uid: string): Promise<void> {
  if (!(await checkPremiumAccess(uid))) {
    throw createRefusal(
      'permission-denied',
      'premium_required',
      `uid ${uid} has no premium access`,
    );
  }
}
