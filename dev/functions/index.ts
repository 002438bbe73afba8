import {createSubscriptionFunctions} from '../../functions/src/subscription';
import {createStoreClients, getFakeStoreUrl} from './fakeStoreClients';

export * from '../../functions/src/commonFunctions';

// The CLI passes the environment to running functions, but not while it discovers them.
export const {getAccountToken, verifyEntitlement, refreshEntitlements} =
  createSubscriptionFunctions(() => createStoreClients(getFakeStoreUrl()));
