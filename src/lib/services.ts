import type {ComponentType} from 'react';
import type {Billing} from './billing/billing';
import type {SqliteService} from './database/sqliteDriver';
import type {Connectivity} from './device/connectivity';
import type {Documents} from './device/documents';
import type {DeviceLock} from './device/deviceLock';
import type {FileStorage} from './device/fileStorage';
import type {GoogleSignIn} from './device/googleSignIn';
import type {KeyValueStorage} from './device/keyValueStorage';
import type {Notifications} from './device/notifications';
import type {FirebaseServices} from './firebase/firebaseServices';
import type {MediaStore} from './mediaStore';

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime(): number;
}

/** Everything that an entry point hands to the app. A null service is not bound in that build. */
export interface AppServices {
  firebase: FirebaseServices;
  sqlite: SqliteService;
  files: FileStorage;
  documents: Documents;
  /** Settings of this installation. Unlike the iOS keychain, it does not outlive an uninstall. */
  deviceStorage: KeyValueStorage;
  deviceLock: DeviceLock;
  connectivity: Connectivity;
  notifications: Notifications;
  clock: Clock;
  createId: () => string;
  supportEmail: string;
  googleSignIn: GoogleSignIn | null;
  mediaStore: MediaStore | null;
  billing: Billing | null;
  /** Rendered at the end of Sign-in and Settings. */
  FooterExtension?: ComponentType;
}
