import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../services';

/** The library stores one credential per service, so each key is a service of its own. */
function buildServiceName(key: string): string {
  return `gal.vieiro.app.${key}`;
}

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: buildServiceName(key) });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: buildServiceName(key),
      // iOS: writable by a token refresh that completes after the screen locks; never migrated.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: a Keystore key that requires no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store key=${key}`);
  },

  async removeItem(key) {
    await resetGenericPassword({ service: buildServiceName(key) });
  },
};
