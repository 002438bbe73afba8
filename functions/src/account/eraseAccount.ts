import {FirebaseAuthError, getAuth} from 'firebase-admin/auth';
import {firestore} from '../lib/firestore';
import {releasePurchases} from '../subscription/releasePurchases';
import {eraseUserFromTeams} from '../teams/eraseUserFromTeams';

async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError) || error.code !== 'auth/user-not-found') throw error;
  }
}

/** Erases everything but `deletedUsers/{uid}`, which must already exist. Every step can repeat. */
export async function eraseAccount(uid: string): Promise<void> {
  await deleteAuthUser(uid);
  await eraseUserFromTeams(uid);
  await releasePurchases(uid);
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
}
