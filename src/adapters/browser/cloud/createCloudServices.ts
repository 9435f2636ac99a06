import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { CloudServices, SecretStore } from '../../../ports/CloudStore';
import type { FileStore } from '../../../ports/FileStore';
import { HttpCloudStore } from '../../common/cloud/HttpCloudStore';
import { createXhrTransport } from './xhrTransport';

const CREDENTIALS_KEY = 'cloud';
/** Ordered so that the first match is right: Android's user agent also says Linux, and iOS's Mac. */
const SYSTEM_NAMES = ['iPad', 'iPhone', 'Android', 'Windows', 'Mac', 'Linux'];

/** Browsers have no keychain, so the key is kept in a database of the app's origin. */
function createCredentialStore(): SecretStore {
  const storage = createAsyncStorage('credentials');
  return {
    readSecret: () => storage.getItem(CREDENTIALS_KEY),
    writeSecret: (secret) => storage.setItem(CREDENTIALS_KEY, secret),
    deleteSecret: () => storage.removeItem(CREDENTIALS_KEY),
  };
}

export function createCloudServices(fileStore: FileStore): CloudServices {
  const transport = createXhrTransport(fileStore);
  const systemName = SYSTEM_NAMES.find((name) => navigator.userAgent.includes(name));
  return {
    createCloudStore: (credentials) => new HttpCloudStore(credentials, transport),
    credentialStore: createCredentialStore(),
    deviceName: systemName ? `Browser on ${systemName}` : 'Browser',
    suggestedBaseUrl: location.origin,
  };
}
