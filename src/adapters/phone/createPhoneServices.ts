import { createNormalizingTracker } from '../../features/gestures/normalization/createNormalizingTracker';
import type { Services } from '../../runtime/Services';
import { createKeyValueStores } from '../common/createKeyValueStores';
import { createCloudServices } from './cloud/createCloudServices';
import {
  createAppVisibility,
  createBackButton,
  createConnectivity,
  createHaptics,
  createInstanceLock,
  createWakeLock,
} from './device';
import { createNativeFaceSensor } from './face/createNativeFaceSensor';
import { createFilePicker } from './files/createFilePicker';
import { createFileSharer } from './files/createFileSharer';
import { createIncomingFiles } from './files/createIncomingFiles';
import { NativeFileStore } from './files/NativeFileStore';
import { GesturePointerSurface } from './GesturePointerSurface';
import { WebViewViewerHost } from './viewer/WebViewViewerHost';
import { createWebServices } from './web/createWebServices';
import { WebViewKeyCapture } from './WebViewKeyCapture';

export function createPhoneServices(): Services {
  const fileStore = new NativeFileStore();
  return {
    ...createKeyValueStores(),
    ...createCloudServices(fileStore),
    ...createWebServices(),
    fileStore,
    filePicker: createFilePicker(),
    incomingFiles: createIncomingFiles(),
    fileSharer: createFileSharer(),
    faceTracker: createNormalizingTracker(createNativeFaceSensor()),
    backButton: createBackButton(),
    haptics: createHaptics(),
    wakeLock: createWakeLock(),
    appVisibility: createAppVisibility(),
    connectivity: createConnectivity(),
    instanceLock: createInstanceLock(),
    ViewerHost: WebViewViewerHost,
    KeyCapture: WebViewKeyCapture,
    PointerSurface: GesturePointerSurface,
  };
}
