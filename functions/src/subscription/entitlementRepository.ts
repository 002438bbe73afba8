import {
  type Entitlement,
  hasPremiumAccess,
  parseEntitlement,
} from '@hitherto/domain/subscription/entitlement';
import {Timestamp, type Transaction} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {firestore} from '../lib/firestore';
import {isAccountDeleted, ownedPurchases} from './documents';
import {deriveEntitlement} from './entitlementPolicy';
import type {StoreSubscription} from './stores/storeClient';

export interface Account {
  uid: string;
  entitlement: Entitlement;
  subscriptions: StoreSubscription[];
}

export function toTimestamp(epochMs: number | null): Timestamp | null {
  return epochMs === null ? null : Timestamp.fromMillis(epochMs);
}

/** Resolves to null for a deleted account, whose documents must not be written again. */
export async function readAccount(transaction: Transaction, uid: string): Promise<Account | null> {
  if (await isAccountDeleted(transaction, uid)) return null;
  const profile = await transaction.get(firestore.doc(`users/${uid}`));
  const records = await transaction.get(ownedPurchases.where('uid', '==', uid));
  return {
    uid,
    entitlement: parseEntitlement(profile.data()),
    subscriptions: records.docs.map((record) => record.data().subscription),
  };
}

/** The only writer of `premiumState`, `trialEndsAt` and `premiumExpiresAt`. */
export function writeEntitlement(transaction: Transaction, account: Account): Entitlement {
  const entitlement = deriveEntitlement(account.entitlement, account.subscriptions, Date.now());
  if (!isDeepStrictEqual(entitlement, account.entitlement)) {
    const fields = {
      premiumState: entitlement.premiumState,
      trialEndsAt: toTimestamp(entitlement.trialEndsAt),
      premiumExpiresAt: toTimestamp(entitlement.premiumExpiresAt),
    };
    transaction.set(firestore.doc(`users/${account.uid}`), fields, {merge: true});
  }
  return entitlement;
}

/** Lapses an entitlement whose expiry has passed, and resolves to the current one. */
export function settleEntitlement(uid: string): Promise<Entitlement> {
  return firestore.runTransaction(async (transaction) => {
    const account = await readAccount(transaction, uid);
    if (!account) return parseEntitlement();
    if (hasPremiumAccess(account.entitlement, Date.now())) return account.entitlement;
    return writeEntitlement(transaction, account);
  });
}
