import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { createBrowserServices } from '../../src/adapters/browser/createBrowserServices';
import type { TestDevice, TextFile } from './ContractCase';

const CAMERA_ERROR_NAMES = {
  denied: 'NotAllowedError',
  missing: 'NotFoundError',
  busy: 'NotReadableError',
};

function createDataTransfer(files: TextFile[]): DataTransfer {
  const dataTransfer = new DataTransfer();
  for (const { name, text } of files) dataTransfer.items.add(new File([text], name));
  return dataTransfer;
}

function overrideProperty(target: object, name: string, value: unknown): void {
  Object.defineProperty(target, name, { value, configurable: true });
}

function createBlankVideo(): MediaStream {
  const canvas = document.createElement('canvas');
  setInterval(() => canvas.getContext('2d')?.fillRect(0, 0, canvas.width, canvas.height), 100);
  return canvas.captureStream();
}

/** Storage, the viewer and the face model are real. What needs hardware or a user is replaced. */
export function createBrowserDevice(container: HTMLElement): TestDevice & { unmount: () => void } {
  const root = createRoot(container);
  let cameraStream: MediaStream | undefined;
  let download = { name: '', url: '' };
  let isScreenKeptOn = false;
  let hapticTickCount = 0;

  navigator.vibrate = () => ++hapticTickCount > 0;
  navigator.mediaDevices.getUserMedia = () => Promise.resolve((cameraStream = createBlankVideo()));
  overrideProperty(navigator.wakeLock, 'request', () => {
    isScreenKeptOn = true;
    return Promise.resolve({ release: () => (isScreenKeptOn = false) });
  });
  HTMLAnchorElement.prototype.click = function () {
    download = { name: this.download, url: this.href };
  };

  return {
    services: createBrowserServices(),
    renderElement: (element) => flushSync(() => root.render(element)),
    unmount: () => root.unmount(),
    preparePickerSelection(files) {
      HTMLInputElement.prototype.click = function () {
        this.files = createDataTransfer(files).files;
        this.dispatchEvent(new Event(files.length > 0 ? 'change' : 'cancel'));
      };
    },
    sendFiles: (files) =>
      dispatchEvent(new DragEvent('drop', { dataTransfer: createDataTransfer(files) })),
    getSharedFile: async () => ({
      name: download.name,
      text: await (await fetch(download.url)).text(),
    }),
    pressKey: (keyPress) =>
      document.body.dispatchEvent(
        new KeyboardEvent('keydown', { ...keyPress, bubbles: true, cancelable: true }),
      ),
    setOnline(isOnline) {
      overrideProperty(navigator, 'onLine', isOnline);
      dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    },
    setVisible(isVisible) {
      overrideProperty(document, 'visibilityState', isVisible ? 'visible' : 'hidden');
      document.dispatchEvent(new Event('visibilitychange'));
    },
    setCameraFailure(failure) {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException(failure, CAMERA_ERROR_NAMES[failure]));
    },
    isCameraRunning: () => cameraStream?.active === true,
    isScreenKeptOn: () => isScreenKeptOn,
    getHapticTickCount: () => hapticTickCount,
  };
}
