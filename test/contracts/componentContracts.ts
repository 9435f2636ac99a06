import { createElement } from 'react';
import type { CommandName } from '../../protocol/viewer/commands';
import { ViewerError } from '../../protocol/viewer/ViewerError';
import { ViewerClient } from '../../src/core/ViewerClient';
import type { ContractCase, KeyPress, TestDevice } from './ContractCase';

/** Sends the command before the viewer page has loaded, as the first import does. */
function sendToNewViewer(
  device: TestDevice,
  name: Extract<CommandName, 'closeDocument' | 'getOutline'>,
) {
  const client = new ViewerClient();
  device.renderElement(
    createElement(device.services.ViewerHost, { ...client.hostCallbacks, isInteractive: false }),
  );
  return client.sendCommand(name, { documentId: 'missing' });
}

function captureKeys(device: TestDevice, keyPresses: KeyPress[]): string[] {
  const keys: string[] = [];
  device.renderElement(
    createElement(device.services.KeyCapture, { onKey: (key) => keys.push(key) }),
  );
  for (const keyPress of keyPresses) device.pressKey(keyPress);
  return keys;
}

export const VIEWER_HOST_CONTRACT: ContractCase[] = [
  {
    name: 'carries a command and its result while it is not interactive',
    run: (device) => sendToNewViewer(device, 'closeDocument'),
    expected: null,
  },
  {
    name: 'carries the error of a failed command',
    run: (device) =>
      sendToNewViewer(device, 'getOutline').catch((error: unknown) => error instanceof ViewerError),
    expected: true,
  },
];

export const KEY_CAPTURE_CONTRACT: ContractCase[] = [
  {
    name: 'reports a held key once',
    run: (device) => captureKeys(device, [{ key: 'PageDown' }, { key: 'PageDown', repeat: true }]),
    expected: ['PageDown'],
  },
  {
    name: 'ignores shortcuts and modifier keys',
    run: (device) =>
      captureKeys(device, [{ key: 'Shift' }, { key: 'r', ctrlKey: true }, { key: 'n' }]),
    expected: ['n'],
  },
];
