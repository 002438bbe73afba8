import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {doc, getDocFromServer, terminate} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {createFirebaseServices, type FirebaseServices} from '@/lib/firebase/firebaseServices';
import type {AccountOptions} from '../admin';
import {connectEmulators, DEV_FIREBASE_OPTIONS} from '../connectEmulators';
import {TEST_PASSWORD} from '../emulatorSettings';
import {createTestAccount} from './testAccounts';

export type TestClient = FirebaseServices & AccountOptions;

const openClients: FirebaseServices[] = [];

export function createSignedOutClient(): FirebaseServices {
  const client = createFirebaseServices(DEV_FIREBASE_OPTIONS, inMemoryPersistence, randomUUID());
  connectEmulators(client);
  openClients.push(client);
  return client;
}

/** Creates an account and returns a client SDK instance that is signed in to it. */
export async function createTestClient(
  overrides: Partial<AccountOptions> = {},
): Promise<TestClient> {
  const account = await createTestAccount(overrides);
  const client = createSignedOutClient();
  await signInWithEmailAndPassword(client.auth, account.email, TEST_PASSWORD);
  return {...client, ...account};
}

export async function closeClient({app, firestore}: FirebaseServices): Promise<void> {
  // The emulator reruns a listener on every later write until it receives the unsubscribe, and
  // `terminate` drops unsent messages. This read, which the rules refuse, waits behind them.
  await getDocFromServer(doc(firestore, 'unreadable/document')).catch(() => undefined);
  await terminate(firestore);
  await deleteApp(app);
}

export async function closeTestClients(): Promise<void> {
  for (const client of openClients.splice(0)) await closeClient(client);
}
