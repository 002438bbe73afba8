import type {DecodedIdToken} from 'firebase-admin/auth';
import {
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import type {z} from 'zod';
import {firestore} from './firestore';

/** The app selects the user's text from `reason`; `message` is for developers. */
export function createRefusal(
  code: FunctionsErrorCode,
  reason: string,
  message: string,
): HttpsError {
  return new HttpsError(code, message, {reason});
}

/** Defines a callable that authenticates the caller and validates the request before `handler`. */
export function defineCallable<Schema extends z.ZodType, Response>(
  requestSchema: Schema,
  handler: (request: z.output<Schema>, uid: string, idToken: DecodedIdToken) => Promise<Response>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Response>> {
  return onCall({region: 'us-central1', ...options}, async ({auth, data}) => {
    if (!auth) throw new HttpsError('unauthenticated', 'request has no ID token');

    // ID tokens stay valid for up to an hour after the account is deleted.
    const deletionMarker = await firestore.doc(`deletedUsers/${auth.uid}`).get();
    if (deletionMarker.exists) {
      throw createRefusal('permission-denied', 'account_deleted', `uid ${auth.uid} is deleted`);
    }

    const request = requestSchema.safeParse(data ?? {});
    if (!request.success) {
      const fieldPaths = request.error.issues.map((issue) => issue.path.join('.')).join(', ');
      throw createRefusal('invalid-argument', 'invalid_request', `invalid fields: ${fieldPaths}`);
    }
    return handler(request.data, auth.uid, auth.token);
  });
}
