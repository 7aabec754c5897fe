import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecretStorage } from './secret-storage';

/** Readable when iOS launches the app on a locked phone, and absent from backups. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS Keychain or the Android Keystore. */
export const createSecretStorage = (): SecretStorage => ({
  readSecret: (key) => getItemAsync(key, OPTIONS),
  writeSecret: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
});
