import {randomUUID} from 'node:crypto';
import {type AccountOptions, createAccount} from '../admin';

/** Creates a unique account, so that tests share the emulators without clearing them. */
export async function createTestAccount(
  overrides: Partial<AccountOptions> = {},
): Promise<AccountOptions> {
  const uid = randomUUID();
  const account: AccountOptions = {
    uid,
    email: `${uid}@example.com`,
    displayName: 'Ruth',
    premiumState: 'none',
    ...overrides,
  };
  await createAccount(account);
  return account;
}
