import {type FirebaseApp, type FirebaseOptions, initializeApp} from 'firebase/app';
import {type Auth, initializeAuth, type Persistence} from 'firebase/auth';
import {type Firestore, getFirestore} from 'firebase/firestore';
import {type Functions, getFunctions} from 'firebase/functions';

export interface FirebaseServices {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseServices(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
