import {millisecondsInMinute, millisecondsInSecond} from 'date-fns/constants';
import jwt from 'jsonwebtoken';
import {z} from 'zod';
import {assertSuccess, sendStoreRequest} from './storeClient';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const tokenResponseSchema = z.object({access_token: z.string(), expires_in: z.number()});

interface AccessToken {
  value: string;
  expiresAt: number;
}

/** The OAuth 2.0 JWT bearer grant (RFC 7523), at the endpoint that the key names. */
async function requestAccessToken(serviceAccountKey: unknown): Promise<AccessToken> {
  const key = serviceAccountKeySchema.parse(serviceAccountKey);
  const assertion = jwt.sign({scope: SCOPE}, key.private_key, {
    algorithm: 'RS256',
    issuer: key.client_email,
    audience: key.token_uri,
    expiresIn: '5m',
  });
  const response = await sendStoreRequest(key.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  assertSuccess(response, 'OAuth token request');
  const token = tokenResponseSchema.parse(await response.json());
  return {
    value: token.access_token,
    expiresAt: Date.now() + token.expires_in * millisecondsInSecond,
  };
}

/** Returns a function that resolves to an access token, reused until a minute before it expires. */
export function createAccessTokenProvider(getCredentials: () => unknown): () => Promise<string> {
  let cachedToken: AccessToken | null = null;
  return async () => {
    if (!cachedToken || cachedToken.expiresAt - Date.now() < millisecondsInMinute) {
      cachedToken = await requestAccessToken(await getCredentials());
    }
    return cachedToken.value;
  };
}
