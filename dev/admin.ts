import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import {millisecondsInDay} from 'date-fns/constants';
import {DEV_PROJECT_ID, TEST_PASSWORD} from './emulatorSettings';

// Without the emulator variables the Admin SDK would address a real project.
if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set: run this through an npm script');
}

const adminApp = initializeApp({projectId: DEV_PROJECT_ID}, 'dev-admin');
export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

export interface AccountOptions {
  uid: string;
  email: string;
  displayName: string;
  premiumState: 'none' | 'trial' | 'active' | 'lapsed';
}

function createEntitlementFields(premiumState: AccountOptions['premiumState']): object {
  const getTimestamp = (dayOffset: number): Timestamp =>
    Timestamp.fromMillis(Date.now() + dayOffset * millisecondsInDay);
  return {
    none: {},
    trial: {premiumState, trialEndsAt: getTimestamp(14)},
    active: {premiumState, premiumExpiresAt: getTimestamp(365)},
    lapsed: {premiumState, trialEndsAt: getTimestamp(-1)},
  }[premiumState];
}

/** Creates an onboarded account in the emulators, with TEST_PASSWORD. */
export async function createAccount({
  uid,
  email,
  displayName,
  premiumState,
}: AccountOptions): Promise<void> {
  await adminAuth.createUser({uid, email, password: TEST_PASSWORD});
  await adminFirestore.doc(`users/${uid}`).set({
    displayName,
    email,
    reminderFrequency: 'weekly',
    createdAt: Timestamp.now(),
    fieldUpdatedAt: {displayName: 1, reminderFrequency: 1},
    ...createEntitlementFields(premiumState),
  });
}
