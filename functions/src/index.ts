import {defineJsonSecret} from 'firebase-functions/params';
import {createSubscriptionFunctions} from './subscription';
import {createAppStoreClient} from './subscription/stores/appStoreClient';
import {createGooglePlayClient} from './subscription/stores/googlePlayClient';

export * from './commonFunctions';

const appStoreCredentials = defineJsonSecret('APP_STORE_CREDENTIALS');
const googlePlayCredentials = defineJsonSecret('GOOGLE_PLAY_CREDENTIALS');

const stores = {
  app_store: createAppStoreClient({
    productionUrl: 'https://api.storekit.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.apple.com',
    getCredentials: () => appStoreCredentials.value(),
  }),
  google_play: createGooglePlayClient({
    apiUrl: 'https://androidpublisher.googleapis.com',
    getCredentials: () => googlePlayCredentials.value(),
  }),
};

export const {getAccountToken, verifyEntitlement, refreshEntitlements} =
  createSubscriptionFunctions(() => stores, [appStoreCredentials, googlePlayCredentials]);
