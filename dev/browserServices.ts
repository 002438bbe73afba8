import {randomUUID} from 'expo-crypto';
import type {FirebaseOptions} from 'firebase/app';
import {browserLocalPersistence} from 'firebase/auth';
import {expoSqlite} from '@/lib/database/expoSqlite';
import type {PhoneServices} from '@/lib/device/phoneServices';
import {createFirebaseServices} from '@/lib/firebase/firebaseServices';
import {browserDocuments} from './fakes/browserDocuments';
import {browserFileStorage} from './fakes/browserFileStorage';
import {noOpNotifications} from './fakes/noOpNotifications';
import {createFakeDeviceLock} from './fakes/createFakeDeviceLock';

export function createBrowserServices(firebaseOptions: FirebaseOptions): PhoneServices {
  return {
    firebase: createFirebaseServices(firebaseOptions, browserLocalPersistence),
    sqlite: expoSqlite,
    files: browserFileStorage,
    documents: browserDocuments,
    deviceStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    deviceLock: createFakeDeviceLock((message) => (confirm(message) ? 'success' : 'failure')),
    connectivity: {
      isOnline: () => navigator.onLine,
      subscribe(listener) {
        const eventNames = ['online', 'offline'];
        eventNames.forEach((name) => addEventListener(name, listener));
        return () => eventNames.forEach((name) => removeEventListener(name, listener));
      },
    },
    notifications: noOpNotifications,
    clock: {getTime: Date.now},
    createId: randomUUID,
    googleSignIn: null,
  };
}
