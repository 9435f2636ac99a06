import type { CloudServices } from '../ports/CloudStore';
import type {
  AppVisibility,
  BackButton,
  Connectivity,
  Haptics,
  InstanceLock,
  WakeLock,
} from '../ports/device';
import type { FaceTracker } from '../ports/FaceTracker';
import type { FilePicker, FileSharer, IncomingFiles } from '../ports/fileExchange';
import type { FileStore } from '../ports/FileStore';
import type { KeyCapture } from '../ports/KeyCapture';
import type { KeyValueStore } from '../ports/KeyValueStore';
import type { PointerSurface } from '../ports/PointerSurface';
import type { ViewerHost } from '../ports/ViewerHost';
import type { WebServices } from '../ports/WebPageHost';

/** Everything that differs by platform. An entry point builds it and passes it to `createApp`. */
export interface Services extends CloudServices, WebServices {
  recordStore: KeyValueStore;
  /** Derived data, such as thumbnails, that can be rebuilt from the documents. */
  cacheStore: KeyValueStore;
  fileStore: FileStore;
  filePicker: FilePicker;
  incomingFiles: IncomingFiles;
  fileSharer: FileSharer;
  faceTracker: FaceTracker;
  backButton: BackButton;
  haptics: Haptics;
  wakeLock: WakeLock;
  appVisibility: AppVisibility;
  connectivity: Connectivity;
  instanceLock: InstanceLock;
  ViewerHost: ViewerHost;
  KeyCapture: KeyCapture;
  PointerSurface: PointerSurface;
}
