export type PremiumState = 'none' | 'trial' | 'active' | 'lapsed';

/** The server-written fields of `users/{uid}`, with Timestamps as epoch milliseconds. */
export interface Entitlement {
  premiumState: PremiumState;
  trialEndsAt: number | null;
  premiumExpiresAt: number | null;
}

/** The same fields as stored. All are absent until the account's first verified purchase. */
interface EntitlementFields {
  premiumState?: PremiumState;
  trialEndsAt?: {toMillis(): number} | null;
  premiumExpiresAt?: {toMillis(): number} | null;
}

export function parseEntitlement(fields: EntitlementFields = {}): Entitlement {
  return {
    premiumState: fields.premiumState ?? 'none',
    trialEndsAt: fields.trialEndsAt?.toMillis() ?? null,
    premiumExpiresAt: fields.premiumExpiresAt?.toMillis() ?? null,
  };
}

/** Returns when premium access ends, or null when `premiumState` grants none. */
export function getAccessExpiry(entitlement: Entitlement): number | null {
  if (entitlement.premiumState === 'trial') return entitlement.trialEndsAt;
  if (entitlement.premiumState === 'active') return entitlement.premiumExpiresAt;
  return null;
}

export function hasPremiumAccess(entitlement: Entitlement, now: number): boolean {
  const expiresAt = getAccessExpiry(entitlement);
  return expiresAt !== null && now < expiresAt;
}
