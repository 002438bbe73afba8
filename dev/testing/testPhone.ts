import {inMemoryPersistence} from 'firebase/auth';
import {randomUUID} from 'node:crypto';
import {Platform} from 'react-native';
import {createFirebaseServices} from '@/lib/firebase/firebaseServices';
import {DEV_FIREBASE_OPTIONS} from '../connectEmulators';
import {createDevServices, type DevServices} from '../devServices';
import {createFakeDocuments} from '../fakes/createFakeDocuments';
import {noOpNotifications} from '../fakes/noOpNotifications';
import {createFakeDeviceLock} from '../fakes/createFakeDeviceLock';
import {createMemoryStorage} from './memoryStorage';
import {createJournalServices} from './testJournal';

/** The services of one phone: real SQLite and files in a new directory, and the emulators. */
export function createTestPhone(): DevServices {
  return createDevServices(
    {
      ...createJournalServices(),
      firebase: createFirebaseServices(DEV_FIREBASE_OPTIONS, inMemoryPersistence, randomUUID()),
      documents: createFakeDocuments(),
      deviceStorage: createMemoryStorage(),
      deviceLock: createFakeDeviceLock(),
      connectivity: {isOnline: () => true, subscribe: () => () => undefined},
      notifications: noOpNotifications,
      googleSignIn: null,
    },
    Platform.OS,
  );
}
