import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {AppRoot} from '@/AppRoot';
import {readBuildSettings} from '@/lib/buildSettings';
import {createPhoneServices} from '@/lib/device/phoneServices';
import type {AppServices} from '@/lib/services';

const {firebaseOptions, supportEmail} = readBuildSettings();
const services: AppServices = {
  ...createPhoneServices(firebaseOptions),
  supportEmail,
  mediaStore: null,
  billing: null,
};

registerRootComponent(() => createElement(AppRoot, {services}));
