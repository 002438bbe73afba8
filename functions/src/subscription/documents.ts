import type {PurchaseReference} from '@hitherto/domain/subscription/contracts';
import type {
  CollectionReference,
  DocumentReference,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';
import {firestore} from '../lib/firestore';
import type {StoreSubscription} from './stores/storeClient';

export interface PurchaseRecord {
  uid: string;
  subscription: StoreSubscription;
  /** When the store was asked for `subscription`. */
  checkedAt: Timestamp;
  refreshAt: Timestamp | null;
}

/** Overwrites the record of a purchase that a plan change replaced, so that it stays unusable. */
interface RetiredPurchaseRecord {
  uid: null;
}

/** `uid` is null once the account is deleted. */
export interface AccountTokenRecord {
  uid: string | null;
}

export const purchases = firestore.collection('purchases') as CollectionReference<
  PurchaseRecord | RetiredPurchaseRecord
>;
/** For queries on `uid` or `refreshAt`, which never match a retired record. */
export const ownedPurchases = purchases as CollectionReference<PurchaseRecord>;

export const accountTokens = firestore.collection(
  'accountTokens',
) as CollectionReference<AccountTokenRecord>;

/** The id is a hash because a Google Play token has no documented maximum length. */
export function getPurchaseDocument({
  storeType,
  purchaseToken,
}: PurchaseReference): DocumentReference<PurchaseRecord | RetiredPurchaseRecord> {
  return purchases.doc(createHash('sha256').update(`${storeType}:${purchaseToken}`).digest('hex'));
}

export async function isAccountDeleted(transaction: Transaction, uid: string): Promise<boolean> {
  return (await transaction.get(firestore.doc(`deletedUsers/${uid}`))).exists;
}
