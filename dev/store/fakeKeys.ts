import type {Request} from 'express';
import jwt, {type JwtPayload, type VerifyOptions} from 'jsonwebtoken';
import type {KeyObject} from 'node:crypto';

export function exportPrivateKey(privateKey: KeyObject): string {
  return privateKey.export({type: 'pkcs8', format: 'pem'}).toString();
}

export function getBearerToken(request: Pick<Request, 'headers'>): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

/** Returns the claims of `token`, or null when it does not verify. */
export function verifyJwt(
  token: string,
  publicKey: KeyObject,
  options: VerifyOptions,
): JwtPayload | null {
  try {
    return jwt.verify(token, publicKey, options) as JwtPayload;
  } catch {
    return null;
  }
}
