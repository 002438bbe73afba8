import {APPLICATION_ID} from '@hitherto/domain/subscription/products';
import jwt from 'jsonwebtoken';
import {z} from 'zod';
import {parseAppStoreResponse} from './appStoreResponse';
import {assertSuccess, sendStoreRequest, type StoreClient} from './storeClient';

// InvalidTransactionId, InvalidOriginalTransactionId, OriginalTransactionIdNotFound and
// TransactionIdNotFound. Apple's other 400 and 404 codes are retryable or mean a wrong key.
const UNKNOWN_TRANSACTION_CODES = [4000006, 4000008, 4040005, 4040010];

const credentialsSchema = z.object({
  issuerId: z.string(),
  keyId: z.string(),
  privateKey: z.string(),
});
const errorSchema = z.object({errorCode: z.number()});

interface AppStoreClientOptions {
  productionUrl: string;
  sandboxUrl: string;
  /** Returns the In-App Purchase key. Secrets are readable only while a function runs. */
  getCredentials(): unknown;
}

function createBearerToken(credentials: unknown): string {
  const {issuerId, keyId, privateKey} = credentialsSchema.parse(credentials);
  return jwt.sign({bid: APPLICATION_ID}, privateKey, {
    algorithm: 'ES256',
    keyid: keyId,
    issuer: issuerId,
    audience: 'appstoreconnect-v1',
    expiresIn: '5m',
  });
}

async function isUnknownTransaction(response: Response): Promise<boolean> {
  if (response.status !== 400 && response.status !== 404) return false;
  return UNKNOWN_TRANSACTION_CODES.includes(errorSchema.parse(await response.json()).errorCode);
}

/** Resolves to the response that knows `transactionId`, or null when neither environment does. */
async function requestStatuses(
  options: AppStoreClientOptions,
  transactionId: string,
): Promise<Response | null> {
  const path = `/inApps/v1/subscriptions/${transactionId}`;
  const headers = {Authorization: `Bearer ${createBearerToken(await options.getCredentials())}`};

  // App Review buys in the sandbox, and production answers 401 until the app's first release.
  const production = await sendStoreRequest(options.productionUrl + path, {headers});
  const isUnauthorized = production.status === 401;
  if (!isUnauthorized && !(await isUnknownTransaction(production))) return production;

  const sandbox = await sendStoreRequest(options.sandboxUrl + path, {headers});
  if (!(await isUnknownTransaction(sandbox))) return sandbox;
  return isUnauthorized ? production : null;
}

export function createAppStoreClient(options: AppStoreClientOptions): StoreClient {
  return {
    async fetchSubscription(purchaseToken) {
      const response = await requestStatuses(options, purchaseToken);
      if (!response) return null;
      assertSuccess(response, 'Get All Subscription Statuses');
      return parseAppStoreResponse(await response.json(), purchaseToken);
    },
  };
}
