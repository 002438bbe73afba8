import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {createRefusal} from '../lib/callable';
import {firestore} from '../lib/firestore';
import {type AccountTokenRecord, accountTokens, isAccountDeleted} from './documents';

/** Returns the account's one UUID, which the app attaches to purchases. Apple accepts no uid. */
export function getOrCreateAccountToken(uid: string): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    if (await isAccountDeleted(transaction, uid)) {
      throw createRefusal('permission-denied', 'account_deleted', `uid ${uid} is deleted`);
    }
    const [existing] = (await transaction.get(accountTokens.where('uid', '==', uid))).docs;
    if (existing) return existing.id;

    const accountToken = randomUUID();
    transaction.create(accountTokens.doc(accountToken), {uid});
    return accountToken;
  });
}

/** Resolves to undefined for a token that this server did not issue. */
export async function findAccountToken(token: string): Promise<AccountTokenRecord | undefined> {
  if (!z.uuid().safeParse(token).success) return undefined;
  return (await accountTokens.doc(token.toLowerCase()).get()).data();
}
