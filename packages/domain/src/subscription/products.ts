export const STORE_TYPES = ['app_store', 'google_play'] as const;
export type StoreType = (typeof STORE_TYPES)[number];

/** The auto-renewing subscriptions, under the same ids in both stores. */
export const PRODUCT_IDS = ['premium_yearly', 'premium_monthly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const TRIAL_DURATION_DAYS = 14;

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.hitherto.journal';
