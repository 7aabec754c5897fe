import type { SecretStorage } from './secret-storage';

/** A browser has no keychain. The Content-Security-Policy keeps other origins' scripts away from this storage. */
export const createSecretStorage = (): SecretStorage => ({
  readSecret: async (key) => localStorage.getItem(key),
  writeSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
});
