import type { ShareOptions } from 'react-native-share';
import { AsyncStorageDouble } from './AsyncStorageDouble';
import { FaceTrackerDouble } from './FaceTrackerDouble';
import { IncomingFilesDouble } from './IncomingFilesDouble';
import { createFileSystemDouble } from './reactNativeFs';

// Libraries look up their native modules on import, so each test file has one set of doubles.

export const fileSystem = createFileSystemDouble('ios');

/** By registered name. The libraries' own JavaScript runs on top of these. */
export const nativeModules = {
  FaceTracker: new FaceTrackerDouble(),
  IncomingFiles: new IncomingFilesDouble(),
  RNAsyncStorage: new AsyncStorageDouble(),
  RNDocumentPicker: { pick: jest.fn<Promise<object[]>, [options: object]>() },
  RNShare: {
    open: jest.fn<Promise<object>, [ShareOptions]>(),
    isBase64File: () => Promise.resolve(false),
    getConstants: () => ({}),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: () => Promise.resolve(false),
    getConstants: () => ({}),
  },
  ReactNativeKCKeepAwake: {
    isActive: false,
    activate() {
      this.isActive = true;
    },
    deactivate() {
      this.isActive = false;
    },
  },
  RNCNetInfo: {
    // Like iOS, it reports no `isInternetReachable`, which by default makes the library probe a host.
    getCurrentState: () => Promise.resolve({ type: 'wifi', isConnected: true }),
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
};
