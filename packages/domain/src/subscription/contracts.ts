import {z} from 'zod';
import type {PremiumState} from './entitlement';
import {STORE_TYPES} from './products';

const MAX_PURCHASE_TOKEN_LENGTH = 2_048;

const purchaseReferenceSchema = z.object({
  storeType: z.enum(STORE_TYPES),
  // The token becomes one segment of a URL path, so it has no slash and no leading dot.
  purchaseToken: z
    .string()
    .max(MAX_PURCHASE_TOKEN_LENGTH)
    .regex(/^[\w-][\w.-]*$/),
});
export type PurchaseReference = z.infer<typeof purchaseReferenceSchema>;

/** An empty request refreshes the purchases that the account already has. */
export const verifyEntitlementRequestSchema = z.union([
  purchaseReferenceSchema,
  z.strictObject({}).transform(() => null),
]);

export interface VerifyEntitlementResponse {
  premiumState: PremiumState;
}

export interface GetAccountTokenResponse {
  accountToken: string;
}
