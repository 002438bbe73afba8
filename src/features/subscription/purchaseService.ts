import type {
  GetAccountTokenResponse,
  PurchaseReference,
  VerifyEntitlementResponse,
} from '@hitherto/domain/subscription/contracts';
import type {PremiumState} from '@hitherto/domain/subscription/entitlement';
import type {Functions} from 'firebase/functions';
import type {Billing, PurchaseRequest, StorePurchase} from '@/lib/billing/billing';
import {callFunction, getRefusalReason} from '@/lib/firebase/callFunction';

export type PurchaseOutcome =
  | 'verified'
  | 'pending'
  | 'cancelled'
  /** Paid, but the server's answer is unknown. The store keeps the purchase unfinished. */
  | 'unverified'
  /** Verified, but it grants no access: it is a second trial. */
  | 'trial_used'
  | 'purchase_in_use'
  | 'invalid_purchase'
  | 'nothing_to_restore';

const OUTCOME_BY_STATE: Record<PremiumState, PurchaseOutcome> = {
  none: 'pending',
  trial: 'verified',
  active: 'verified',
  lapsed: 'trial_used',
};

/** Without `purchase`, the server asks the stores again about the account's purchases. */
export function requestVerification(
  functions: Functions,
  purchase?: PurchaseReference,
): Promise<VerifyEntitlementResponse> {
  return callFunction(functions, 'verifyEntitlement', purchase);
}

async function submitPurchase(
  functions: Functions,
  purchase: StorePurchase,
): Promise<PurchaseOutcome> {
  const {storeType, purchaseToken} = purchase;
  try {
    const {premiumState} = await requestVerification(functions, {storeType, purchaseToken});
    // A purchase that stays unfinished is verified and finished again at the next launch.
    if (!purchase.isFinished) await purchase.finish().catch(() => undefined);
    return OUTCOME_BY_STATE[premiumState];
  } catch (error) {
    const reason = getRefusalReason(error);
    return reason === 'purchase_in_use' || reason === 'invalid_purchase' ? reason : 'unverified';
  }
}

/** Rejects only before anything is paid. */
export async function purchaseSubscription(
  functions: Functions,
  billing: Billing,
  request: Omit<PurchaseRequest, 'accountToken'>,
): Promise<PurchaseOutcome> {
  const {accountToken} = await callFunction<GetAccountTokenResponse>(functions, 'getAccountToken');
  const result = await billing.purchase({...request, accountToken});
  return result.status === 'purchased' ? submitPurchase(functions, result.purchase) : result.status;
}

export async function restorePurchases(
  functions: Functions,
  billing: Billing,
): Promise<PurchaseOutcome> {
  let outcome: PurchaseOutcome = 'nothing_to_restore';
  for (const purchase of await billing.restore()) {
    outcome = await submitPurchase(functions, purchase);
    if (outcome === 'verified') break;
  }
  return outcome;
}

/**
 * Verifies purchases that were paid but never finished. Without premium access it verifies finished
 * ones too, which finds a payment that has recovered. Rejects when it should be tried again.
 */
export async function recoverPurchases(
  functions: Functions,
  billing: Billing,
  isPremium: boolean,
): Promise<void> {
  for (const purchase of await billing.restore()) {
    if (purchase.isFinished && isPremium) continue;
    const outcome = await submitPurchase(functions, purchase);
    if (outcome === 'unverified') throw new Error(`${purchase.storeType} purchase is unverified`);
  }
}
