import {createAppStoreClient} from '../../functions/src/subscription/stores/appStoreClient';
import {createGooglePlayClient} from '../../functions/src/subscription/stores/googlePlayClient';
import type {StoreClients} from '../../functions/src/subscription/stores/storeClient';
import {getEmulatorPorts} from '../emulatorSettings';

/** The production clients, with the fake store's addresses and keys. */
export function createStoreClients(storeUrl: string): StoreClients {
  const fetchCredentials = async (path: string): Promise<unknown> =>
    (await fetch(`${storeUrl}/${path}/credentials`)).json();
  return {
    app_store: createAppStoreClient({
      productionUrl: `${storeUrl}/app-store/production`,
      sandboxUrl: `${storeUrl}/app-store/sandbox`,
      getCredentials: () => fetchCredentials('app-store'),
    }),
    google_play: createGooglePlayClient({
      apiUrl: `${storeUrl}/google-play`,
      getCredentials: () => fetchCredentials('google-play'),
    }),
  };
}

export function getFakeStoreUrl(): string {
  return `http://127.0.0.1:${getEmulatorPorts().fakeStore}`;
}
