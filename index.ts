import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {AppRoot} from '@/AppRoot';
import {createPhoneServices} from '@/lib/device/phoneServices';
import {readFirebaseOptions} from '@/lib/firebase/firebaseOptions';
import type {AppServices} from '@/lib/services';

const services: AppServices = {
  ...createPhoneServices(readFirebaseOptions()),
  mediaStore: null,
  billing: null,
};

registerRootComponent(() => createElement(AppRoot, {services}));
