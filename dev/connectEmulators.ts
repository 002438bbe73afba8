import type {FirebaseOptions} from 'firebase/app';
import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseServices} from '@/lib/firebase/firebaseServices';
import {DEV_PROJECT_ID, getEmulatorPorts} from './emulatorSettings';

export const DEV_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: DEV_PROJECT_ID,
  apiKey: 'demo-api-key',
};

export function connectEmulators(firebase: FirebaseServices, host = '127.0.0.1'): void {
  const ports = getEmulatorPorts();
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
}
