import {type DocumentReference, Timestamp} from 'firebase-admin/firestore';
import type {CallableFunction, CallableRequest} from 'firebase-functions/https';
import {randomUUID} from 'node:crypto';
import {firestore} from '../firestore';

/** Runs the handler in this process. Triggers still run in the emulator. */
export function callAs<Response>(
  uid: string,
  callable: CallableFunction<unknown, Promise<Response>>,
  data: object,
): Promise<Response> {
  return callable.run({auth: {uid}, data} as CallableRequest);
}

export async function createTestUser(fields: object = {}): Promise<string> {
  const uid = randomUUID();
  await firestore.doc(`users/${uid}`).set({displayName: 'Ruth', ...fields});
  return uid;
}

export function createPremiumUser(): Promise<string> {
  const trialEndsAt = Timestamp.fromMillis(Date.now() + 3_600_000);
  return createTestUser({displayName: 'Daniel', premiumState: 'trial', trialEndsAt});
}

export async function isStored(reference: DocumentReference): Promise<boolean> {
  return (await reference.get()).exists;
}

export function expectRefusal(call: Promise<unknown>, reason: string): Promise<void> {
  return expect(call).rejects.toMatchObject({details: {reason}});
}
