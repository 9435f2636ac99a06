import type { ReactElement } from 'react';
import type { CameraFailure } from '../../src/ports/FaceTracker';
import type { Services } from '../../src/runtime/Services';

export interface TextFile {
  name: string;
  text: string;
}

export interface KeyPress {
  key: string;
  repeat?: boolean;
  ctrlKey?: boolean;
}

/** One platform's adapters, with the means to act as its user and its operating system. */
export interface TestDevice {
  services: Services;
  renderElement(element: ReactElement): void;
  /** Sets what the user selects in the next file picker. No files means Cancel. */
  preparePickerSelection(files: TextFile[]): void;
  /** Drops the files on the window, or sends them with "Open with". */
  sendFiles(files: TextFile[]): void;
  getSharedFile(): Promise<TextFile>;
  pressKey(keyPress: KeyPress): void;
  setOnline(isOnline: boolean): void;
  setVisible(isVisible: boolean): void;
  setCameraFailure(failure: Exclude<CameraFailure, 'failed'>): void;
  isCameraRunning(): boolean;
  isScreenKeptOn(): boolean;
  getHapticTickCount(): number;
}

/** A case returns what it observed instead of asserting, so that it runs in Jest and in a page. */
export interface ContractCase {
  name: string;
  run(device: TestDevice): unknown;
  expected: unknown;
}

export function hasRejected(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => false,
    () => true,
  );
}

/** Resolves after all promise callbacks that are already due have run. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
