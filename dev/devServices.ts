import {disableNetwork, enableNetwork} from 'firebase/firestore';
import type {PhoneServices} from '@/lib/device/phoneServices';
import type {AppServices} from '@/lib/services';
import {connectEmulators} from './connectEmulators';
import {getEmulatorPorts} from './emulatorSettings';
import {type AdjustableClock, createAdjustableClock} from './fakes/createAdjustableClock';
import {createFakeBilling, type FakeBilling} from './fakes/createFakeBilling';
import {createFakeConnectivity, type FakeConnectivity} from './fakes/createFakeConnectivity';
import {createFakeGoogleSignIn, type FakeGoogleSignIn} from './fakes/createFakeGoogleSignIn';
import {createFakeMediaStore, type FakeMediaStore} from './fakes/createFakeMediaStore';
import {createFakeNotifications, type FakeNotifications} from './fakes/createFakeNotifications';

/** AppServices with the controls that the dev tools and the tests use. */
export interface DevServices extends AppServices {
  clock: AdjustableClock;
  connectivity: FakeConnectivity;
  notifications: FakeNotifications;
  googleSignIn: FakeGoogleSignIn;
  mediaStore: FakeMediaStore;
  billing: FakeBilling;
}

/** Points a platform's services at the emulators, and adds the fakes that all platforms share. */
export function createDevServices(
  platformServices: PhoneServices,
  platform: string,
  host = '127.0.0.1',
): DevServices {
  const {firebase, files} = platformServices;
  connectEmulators(firebase, host);

  const clock = createAdjustableClock();
  const connectivity = createFakeConnectivity(platformServices.connectivity, (isOffline) =>
    (isOffline ? disableNetwork : enableNetwork)(firebase.firestore),
  );

  return {
    ...platformServices,
    connectivity,
    clock,
    supportEmail: 'support@example.com',
    notifications: createFakeNotifications(platformServices.notifications, clock),
    googleSignIn: createFakeGoogleSignIn(),
    mediaStore: createFakeMediaStore(files),
    billing: createFakeBilling({
      storeUrl: `http://${host}:${getEmulatorPorts().fakeStore}`,
      storeType: platform === 'android' ? 'google_play' : 'app_store',
      auth: firebase.auth,
    }),
  };
}
