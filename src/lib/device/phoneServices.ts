import {randomUUID} from 'expo-crypto';
import deviceStorage from 'expo-sqlite/kv-store';
import {type FirebaseOptions} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {Platform} from 'react-native';
import {expoSqlite} from '../database/expoSqlite';
import {createFirebaseServices} from '../firebase/firebaseServices';
import type {AppServices} from '../services';
import {expoDocuments} from './expoDocuments';
import {expoDeviceLock} from './expoDeviceLock';
import {expoFileStorage} from './expoFileStorage';
import {createExpoGoogleSignIn} from './expoGoogleSignIn';
import {createExpoNotifications} from './expoNotifications';
import {expoSecureStorage} from './expoSecureStorage';
import {createNetInfoConnectivity} from './netInfoConnectivity';

export type PhoneServices = Omit<AppServices, 'supportEmail' | 'mediaStore' | 'billing'>;

export function createPhoneServices(firebaseOptions: FirebaseOptions): PhoneServices {
  const googleClientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });

  return {
    firebase: createFirebaseServices(firebaseOptions, getReactNativePersistence(expoSecureStorage)),
    sqlite: expoSqlite,
    files: expoFileStorage,
    documents: expoDocuments,
    deviceStorage,
    deviceLock: expoDeviceLock,
    connectivity: createNetInfoConnectivity(),
    notifications: createExpoNotifications(),
    clock: {getTime: Date.now},
    createId: randomUUID,
    googleSignIn: googleClientId ? createExpoGoogleSignIn(googleClientId) : null,
  };
}
