import { rmSync } from 'node:fs';
import { configure } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { fileSystem as mockFileSystem, nativeModules } from './doubles/nativeModules';

Object.assign(NativeModules, nativeModules);
jest.mock('@dr.pogodin/react-native-fs', () => mockFileSystem);
jest.mock('react-native-webview', () => jest.requireActual<object>('./doubles/reactNativeWebView'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
// The preset's AppState never changes. This one follows the event that the native module emits.
AppState.addEventListener = (_type, listener) =>
  DeviceEventEmitter.addListener('appStateDidChange', listener);

// React Native loads its components lazily, so with a cold cache a render includes their transform.
configure({ asyncUtilTimeout: 25_000 });
jest.setTimeout(120_000);

afterAll(() => rmSync(mockFileSystem.rootDirectory, { recursive: true, force: true }));
