import { Platform } from 'react-native';
import type { CloudServices } from '../../../ports/CloudStore';
import type { FileStore } from '../../../ports/FileStore';
import { HttpCloudStore } from '../../common/cloud/HttpCloudStore';
import { createKeychainStore } from './keychainStore';
import { createNativeTransport } from './nativeTransport';

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createCloudServices(fileStore: FileStore): CloudServices {
  const transport = createNativeTransport(fileStore);
  return {
    createCloudStore: (credentials) => new HttpCloudStore(credentials, transport),
    credentialStore: createKeychainStore('cloud-credentials'),
    deviceName: getDeviceName(),
  };
}
