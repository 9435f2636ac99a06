import { rm } from 'node:fs/promises';
import { HttpCloudStore } from '../../../src/adapters/common/cloud/HttpCloudStore';
import { createNativeTransport } from '../../../src/adapters/phone/cloud/nativeTransport';
import { NativeFileStore } from '../../../src/adapters/phone/files/NativeFileStore';
import type { CloudCredentials } from '../../../src/ports/CloudStore';
import type { PhonePlatform } from '../../phone/doubles/reactNativeFs';
import type * as TransferDouble from './transferDouble';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual<typeof TransferDouble>('./transferDouble').createTransferDouble(),
);

const double = jest.requireMock<ReturnType<typeof TransferDouble.createTransferDouble>>(
  '@dr.pogodin/react-native-fs',
);

afterAll(() => rm(double.rootDirectory, { recursive: true }));

/** Creates the phone's own adapters, over a double of the native file system and transfers. */
export function createPhoneStores(platform: PhonePlatform, credentials: CloudCredentials) {
  double.platform = platform;
  const fileStore = new NativeFileStore();
  return { fileStore, store: new HttpCloudStore(credentials, createNativeTransport(fileStore)) };
}
