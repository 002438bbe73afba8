import type {PurchaseReference} from '@hitherto/domain/subscription/contracts';
import {logger} from 'firebase-functions/logger';
import {createRefusal} from '../lib/callable';
import {ownedPurchases, type PurchaseRecord} from './documents';
import {recordPurchase, type StoreReport} from './recordPurchase';
import type {StoreClients, StoreSubscription} from './stores/storeClient';

async function fetchSubscription(
  stores: StoreClients,
  {storeType, purchaseToken}: PurchaseReference,
): Promise<StoreSubscription | null> {
  try {
    return await stores[storeType].fetchSubscription(purchaseToken);
  } catch (error) {
    logger.error(`request to storeType ${storeType} failed`, error);
    throw createRefusal(
      'unavailable',
      'store_unavailable',
      `storeType ${storeType} did not answer`,
    );
  }
}

async function applyReport(
  stores: StoreClients,
  report: StoreReport,
  claimantUid: string,
): Promise<string | null> {
  const {subscription} = report;
  const ownerUid = await recordPurchase(report, claimantUid);
  if (ownerUid !== null && subscription.needsAcknowledgement) {
    // The record is due for the next scheduled run, which retries a failed acknowledgement.
    await stores[subscription.storeType]
      .acknowledgeSubscription?.(subscription)
      .catch((error) => logger.error(`acknowledgement for uid ${ownerUid} failed`, error));
  }
  return ownerUid;
}

export async function verifyPurchase(
  stores: StoreClients,
  purchase: PurchaseReference,
  uid: string,
): Promise<void> {
  const checkedAt = Date.now();
  const subscription = await fetchSubscription(stores, purchase);
  const ownerUid = subscription && (await applyReport(stores, {subscription, checkedAt}, uid));
  if (ownerUid === null) {
    throw createRefusal('not-found', 'invalid_purchase', 'purchaseToken is not a valid purchase');
  }
  if (ownerUid !== uid) {
    throw createRefusal('already-exists', 'purchase_in_use', 'purchaseToken has another owner');
  }
}

/** A purchase that its store no longer knows keeps the time that was verified, and then ends. */
function endIfExpired(subscription: StoreSubscription, now: number): StoreSubscription {
  const status = now < (subscription.expiresAt ?? 0) ? subscription.status : 'ended';
  return {...subscription, status, needsAcknowledgement: false};
}

export async function refreshPurchase(stores: StoreClients, record: PurchaseRecord): Promise<void> {
  const checkedAt = Date.now();
  const subscription =
    (await fetchSubscription(stores, record.subscription)) ??
    endIfExpired(record.subscription, checkedAt);
  await applyReport(stores, {subscription, checkedAt}, record.uid);
}

export async function refreshAccountPurchases(stores: StoreClients, uid: string): Promise<void> {
  const records = await ownedPurchases.where('uid', '==', uid).get();
  for (const record of records.docs) await refreshPurchase(stores, record.data());
}
