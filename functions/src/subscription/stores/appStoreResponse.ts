import {APPLICATION_ID} from '@hitherto/domain/subscription/products';
import jwt from 'jsonwebtoken';
import {z} from 'zod';
import {isKnownProduct, type StoreSubscription, type SubscriptionStatus} from './storeClient';

const BILLING_GRACE_PERIOD = 4;
const STATUS_BY_CODE: Record<number, SubscriptionStatus> = {
  1: 'entitled',
  2: 'ended',
  3: 'suspended',
  [BILLING_GRACE_PERIOD]: 'entitled',
  5: 'ended',
};

// Each JWS comes straight from Apple over TLS, never from the app, so it is only decoded.
const jwsPayloadSchema = z.string().transform((jws): unknown => jwt.decode(jws));

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: jwsPayloadSchema.pipe(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      purchaseDate: z.number(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
      offerDiscountType: z.string().optional(),
      offerType: z.number().optional(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({gracePeriodExpiresDate: z.number().optional()}),
  ),
});
type LastTransaction = z.infer<typeof lastTransactionSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({lastTransactions: z.array(lastTransactionSchema)})),
});

function getStatus({status, signedTransactionInfo}: LastTransaction): SubscriptionStatus {
  if (signedTransactionInfo.revocationDate !== undefined) return 'ended';
  return STATUS_BY_CODE[status] ?? 'suspended';
}

function getExpiry({status, signedTransactionInfo, signedRenewalInfo}: LastTransaction): number {
  const {expiresDate} = signedTransactionInfo;
  if (status !== BILLING_GRACE_PERIOD) return expiresDate;
  return signedRenewalInfo.gracePeriodExpiresDate ?? expiresDate;
}

function getTrialStart({signedTransactionInfo: transaction}: LastTransaction): number | null {
  const isIntroductoryOffer = transaction.offerType === 1;
  const isTrial = isIntroductoryOffer && transaction.offerDiscountType === 'FREE_TRIAL';
  return isTrial ? transaction.purchaseDate : null;
}

/** Parses a "Get All Subscription Statuses" response, which lists all of the customer's. */
export function parseAppStoreResponse(
  body: unknown,
  originalTransactionId: string,
): StoreSubscription | null {
  const lastTransaction = statusResponseSchema
    .parse(body)
    .data.flatMap((group) => group.lastTransactions)
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!lastTransaction) return null;

  const transaction = lastTransaction.signedTransactionInfo;
  if (transaction.bundleId !== APPLICATION_ID || !isKnownProduct(transaction)) return null;
  return {
    storeType: 'app_store',
    purchaseToken: originalTransactionId,
    productId: transaction.productId,
    status: getStatus(lastTransaction),
    expiresAt: getExpiry(lastTransaction),
    trialStartedAt: getTrialStart(lastTransaction),
    accountToken: transaction.appAccountToken || null,
    replacedPurchaseToken: null,
    needsAcknowledgement: false,
  };
}
