import {APPLICATION_ID} from '@hitherto/domain/subscription/products';
import {createAccessTokenProvider} from './googleAccessToken';
import {parseGooglePlayResponse} from './googlePlayResponse';
import {assertSuccess, sendStoreRequest, type StoreClient} from './storeClient';

// A token that is malformed or another app's, is not found, or expired over 60 days ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

interface GooglePlayClientOptions {
  apiUrl: string;
  /** Returns the service account's JSON key. Secrets are readable only while a function runs. */
  getCredentials(): unknown;
}

export function createGooglePlayClient(options: GooglePlayClientOptions): StoreClient {
  const purchasesUrl = `${options.apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
  const getAccessToken = createAccessTokenProvider(options.getCredentials);

  async function sendRequest(method: string, path: string, body?: object): Promise<Response> {
    return sendStoreRequest(`${purchasesUrl}/${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${await getAccessToken()}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
  }

  return {
    async fetchSubscription(purchaseToken) {
      const response = await sendRequest('GET', `subscriptionsv2/tokens/${purchaseToken}`);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
      assertSuccess(response, 'purchases.subscriptionsv2.get');
      return parseGooglePlayResponse(await response.json(), purchaseToken);
    },

    async acknowledgeSubscription({productId, purchaseToken}) {
      const path = `subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`;
      assertSuccess(await sendRequest('POST', path, {}), 'purchases.subscriptions.acknowledge');
    },
  };
}
