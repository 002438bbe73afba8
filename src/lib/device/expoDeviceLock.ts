import {authenticateAsync, getEnrolledLevelAsync, SecurityLevel} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import {Platform} from 'react-native';
import type {DeviceLock} from './deviceLock';

const MAX_BLUR_INTENSITY = 1;

export const expoDeviceLock: DeviceLock = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const {success} = await authenticateAsync({promptMessage, disableDeviceFallback: false});
    return success ? 'success' : 'failure';
  },

  setIsPreviewHidden(isHidden) {
    // Android captures the preview before the app can redraw. FLAG_SECURE also blocks screenshots.
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
