import { KEY_CAPTURE_CONTRACT, VIEWER_HOST_CONTRACT } from './componentContracts';
import { DEVICE_CONTRACT } from './deviceContracts';
import { FACE_TRACKER_CONTRACT } from './faceTrackerContract';
import {
  FILE_PICKER_CONTRACT,
  FILE_SHARER_CONTRACT,
  INCOMING_FILES_CONTRACT,
} from './fileExchangeContracts';
import { FILE_STORE_CONTRACT } from './fileStoreContract';
import { KEY_VALUE_STORE_CONTRACT } from './keyValueStoreContract';
import type { ContractCase } from './ContractCase';

/** Run by test/phone/portContracts.test.ts and test/browser/portContracts.spec.ts. */
export const PORT_CONTRACTS: Record<string, ContractCase[]> = {
  FileStore: FILE_STORE_CONTRACT,
  KeyValueStore: KEY_VALUE_STORE_CONTRACT,
  FilePicker: FILE_PICKER_CONTRACT,
  IncomingFiles: INCOMING_FILES_CONTRACT,
  FileSharer: FILE_SHARER_CONTRACT,
  FaceTracker: FACE_TRACKER_CONTRACT,
  ViewerHost: VIEWER_HOST_CONTRACT,
  KeyCapture: KEY_CAPTURE_CONTRACT,
  Device: DEVICE_CONTRACT,
};
