import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from './secret-store';

// A background task can read these items while the device is locked, and no backup moves them to another device.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeSecretStore: SecretStore = {
  readSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
