import type {AccountOptions} from './admin';

/** Each signs in with TEST_PASSWORD, and gets the sample journal on its first sign-in. */
export const TEST_LOGINS: (AccountOptions & {description: string})[] = [
  {
    uid: 'dev-free',
    email: 'free@example.com',
    displayName: 'Naomi',
    premiumState: 'none',
    description: 'Free',
  },
  {
    uid: 'dev-premium',
    email: 'premium@example.com',
    displayName: 'Ruth',
    premiumState: 'active',
    description: 'Premium',
  },
  {
    uid: 'dev-leader',
    email: 'leader@example.com',
    displayName: 'Daniel',
    premiumState: 'active',
    description: 'Team leader',
  },
];
