import type { Services } from '../../runtime/Services';
import { createKeyValueStores } from '../common/createKeyValueStores';
import { createCloudServices } from './cloud/createCloudServices';
import { createBackButton } from './createBackButton';
import {
  createAppVisibility,
  createConnectivity,
  createHaptics,
  createInstanceLock,
  createWakeLock,
} from './device';
import { DomPointerSurface } from './DomPointerSurface';
import { createFaceTracker } from './face/createFaceTracker';
import { createFilePicker, createFileSharer, createIncomingFiles } from './fileExchange';
import { IframeViewerHost } from './IframeViewerHost';
import { OpfsFileStore } from './OpfsFileStore';
import { createWebServices } from './web/createWebServices';
import { WindowKeyCapture } from './WindowKeyCapture';

export function createBrowserServices(): Services {
  const fileStore = new OpfsFileStore();
  return {
    ...createKeyValueStores(),
    ...createCloudServices(fileStore),
    ...createWebServices(),
    fileStore,
    filePicker: createFilePicker(),
    incomingFiles: createIncomingFiles(),
    fileSharer: createFileSharer(),
    faceTracker: createFaceTracker(),
    backButton: createBackButton(),
    haptics: createHaptics(),
    wakeLock: createWakeLock(),
    appVisibility: createAppVisibility(),
    connectivity: createConnectivity(),
    instanceLock: createInstanceLock(),
    ViewerHost: IframeViewerHost,
    KeyCapture: WindowKeyCapture,
    PointerSurface: DomPointerSurface,
  };
}
