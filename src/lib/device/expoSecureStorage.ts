import * as SecureStore from 'expo-secure-store';
import {createChunkedStorage} from './chunkedStorage';

// The default accessibility is unreadable while the phone is locked, as it is during a recording.
const OPTIONS = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const expoSecureStorage = createChunkedStorage({
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
});
