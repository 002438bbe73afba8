import {z} from 'zod';
import {isKnownProduct, type StoreSubscription, type SubscriptionStatus} from './storeClient';

const STATUS_BY_STATE: Record<string, SubscriptionStatus> = {
  SUBSCRIPTION_STATE_ACTIVE: 'entitled',
  SUBSCRIPTION_STATE_CANCELED: 'entitled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'entitled',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_PENDING: 'suspended',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'ended',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
};

const timeSchema = z.iso.datetime({offset: true}).transform(Date.parse).nullable().default(null);
const accountIdentifiersSchema = z
  .object({obfuscatedExternalAccountId: z.string().optional()})
  .optional();

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  startTime: timeSchema,
  linkedPurchaseToken: z.string().nullable().default(null),
  externalAccountIdentifiers: accountIdentifiersSchema,
  outOfAppPurchaseContext: z
    .object({expiredExternalAccountIdentifiers: accountIdentifiersSchema})
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: timeSchema,
      offerPhase: z.object({freeTrial: z.object({}).optional()}).optional(),
    }),
  ),
});
type Purchase = z.infer<typeof purchaseSchema>;

function getAccountToken(purchase: Purchase): string | null {
  const identifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return identifiers?.obfuscatedExternalAccountId ?? null;
}

/** Parses a `SubscriptionPurchaseV2`. The request's URL has already named the package. */
export function parseGooglePlayResponse(
  body: unknown,
  purchaseToken: string,
): StoreSubscription | null {
  const purchase = purchaseSchema.parse(body);
  // A deferred plan change lists both products; the one that is running expires last.
  const [lineItem] = purchase.lineItems
    .filter(isKnownProduct)
    .sort((first, second) => (second.expiryTime ?? 0) - (first.expiryTime ?? 0));
  if (!lineItem) return null;

  const status = STATUS_BY_STATE[purchase.subscriptionState] ?? 'suspended';
  const hasStarted = purchase.startTime !== null;
  return {
    storeType: 'google_play',
    purchaseToken,
    productId: lineItem.productId,
    status,
    expiresAt: hasStarted ? lineItem.expiryTime : null,
    trialStartedAt: lineItem.offerPhase?.freeTrial ? purchase.startTime : null,
    accountToken: getAccountToken(purchase),
    // The linked purchase stays valid while the payment for its replacement is pending.
    replacedPurchaseToken: hasStarted ? purchase.linkedPurchaseToken : null,
    needsAcknowledgement:
      status === 'entitled' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
