import {Timestamp, type Transaction} from 'firebase-admin/firestore';
import {firestore} from '../lib/firestore';
import {findAccountToken} from './accountTokens';
import {getPurchaseDocument} from './documents';
import {getNextRefreshTime} from './entitlementPolicy';
import {type Account, readAccount, toTimestamp, writeEntitlement} from './entitlementRepository';
import type {StoreSubscription} from './stores/storeClient';

export interface StoreReport {
  subscription: StoreSubscription;
  /** When the request to the store was sent, in epoch milliseconds. */
  checkedAt: number;
}

async function readAccounts(
  transaction: Transaction,
  uids: (string | null | undefined)[],
): Promise<Account[]> {
  const uniqueUids = [...new Set(uids)].filter((uid) => typeof uid === 'string');
  const accounts = await Promise.all(uniqueUids.map((uid) => readAccount(transaction, uid)));
  return accounts.filter((account) => account !== null);
}

async function readReplacedPurchaseOwner(
  transaction: Transaction,
  {storeType, replacedPurchaseToken: purchaseToken}: StoreSubscription,
): Promise<string | null | undefined> {
  if (purchaseToken === null) return undefined;
  return (await transaction.get(getPurchaseDocument({storeType, purchaseToken}))).data()?.uid;
}

function writePurchase(transaction: Transaction, uid: string, report: StoreReport): void {
  const {subscription, checkedAt} = report;
  transaction.set(getPurchaseDocument(subscription), {
    uid,
    subscription,
    checkedAt: Timestamp.fromMillis(checkedAt),
    refreshAt: toTimestamp(getNextRefreshTime(subscription, checkedAt)),
  });
  const {storeType, replacedPurchaseToken: purchaseToken} = subscription;
  if (purchaseToken !== null) {
    transaction.set(getPurchaseDocument({storeType, purchaseToken}), {uid: null});
  }
}

/** Returns `account` as it is once `subscription` belongs to `ownerUid`. */
function assignSubscription(
  account: Account,
  subscription: StoreSubscription,
  ownerUid: string,
): Account {
  const supersededTokens = [subscription.purchaseToken, subscription.replacedPurchaseToken];
  const subscriptions = account.subscriptions.filter(
    ({storeType, purchaseToken}) =>
      storeType !== subscription.storeType || !supersededTokens.includes(purchaseToken),
  );
  if (account.uid === ownerUid) subscriptions.push(subscription);
  return {...account, subscriptions};
}

/**
 * Stores `report` for the purchase's one owner and updates every entitlement that it changes.
 * Resolves to the owner's uid, or null when the purchase can have none.
 *
 * The account token decides first, because the App Store reuses an original transaction id when a
 * customer subscribes again from another account. `claimantUid` gets only an unowned purchase.
 */
export async function recordPurchase(
  report: StoreReport,
  claimantUid: string,
): Promise<string | null> {
  const {subscription, checkedAt} = report;
  const token = subscription.accountToken
    ? await findAccountToken(subscription.accountToken)
    : null;
  if (token === undefined) return null;

  return firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(getPurchaseDocument(subscription))).data();
    if (record?.uid === null) return null;
    if (record && record.checkedAt.toMillis() > checkedAt) return record.uid;

    const replacedOwnerUid = await readReplacedPurchaseOwner(transaction, subscription);
    const ownerUid = token?.uid ?? record?.uid ?? replacedOwnerUid ?? claimantUid;
    const accounts = await readAccounts(transaction, [ownerUid, record?.uid, replacedOwnerUid]);
    if (!accounts.some(({uid}) => uid === ownerUid)) return null;

    writePurchase(transaction, ownerUid, report);
    for (const account of accounts) {
      writeEntitlement(transaction, assignSubscription(account, subscription, ownerUid));
    }
    return ownerUid;
  });
}
