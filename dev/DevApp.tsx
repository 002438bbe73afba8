import Constants from 'expo-constants';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {AppRoot} from '@/AppRoot';
import type {PhoneServices} from '@/lib/device/phoneServices';
import {DEV_FIREBASE_OPTIONS} from './connectEmulators';
import {createDevServices} from './devServices';
import {SampleJournalSeeder} from './seed/SampleJournalSeeder';
import {DevTools} from './tools/DevTools';

// Each platform loads only its own services: several Expo modules warn when a browser imports them.
function createPlatformServices(): PhoneServices {
  if (Platform.OS === 'web')
    return require('./browserServices').createBrowserServices(DEV_FIREBASE_OPTIONS);
  return require('@/lib/device/phoneServices').createPhoneServices(DEV_FIREBASE_OPTIONS);
}

// A phone finds the emulators on the machine that serves its bundle.
const emulatorHost =
  Platform.OS === 'web' ? undefined : Constants.expoConfig?.hostUri?.split(':')[0];
const services = {
  ...createDevServices(createPlatformServices(), Platform.OS, emulatorHost),
  FooterExtension: DevTools,
};

export function DevApp(): ReactElement {
  return (
    <AppRoot services={services}>
      <SampleJournalSeeder />
    </AppRoot>
  );
}
