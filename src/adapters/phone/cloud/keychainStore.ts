import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStore } from '../../../ports/CloudStore';

export function createKeychainStore(service: string): SecretStore {
  return {
    async readSecret() {
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    },
    async writeSecret(secret) {
      // iOS may launch the app ahead of time, while the device is locked.
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK;
      // Android rejects an empty user name.
      const result = await setGenericPassword(service, secret, { service, accessible });
      if (!result) throw new Error(`The keychain refused the entry for service "${service}"`);
    },
    async deleteSecret() {
      await resetGenericPassword({ service });
    },
  };
}
