import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { fileSystem } from '../../../../test/phone/doubles/nativeModules';
import { PhoneDevice } from '../../../../test/phone/PhoneDevice';
import { STORAGE_ROOT } from '../files/nativePaths';
import { installViewer } from './installViewer';

async function installAndReadPage(): Promise<string> {
  return readFileSync(fileURLToPath(await installViewer()), 'utf8');
}

test('Android loads the viewer from its assets', async () => {
  new PhoneDevice('android');

  expect(await installViewer()).toBe('file:///android_asset/viewer/index.html');
});

describe('on iOS', () => {
  let device: PhoneDevice;

  beforeEach(async () => {
    device = new PhoneDevice('ios');
    device.bundleViewer('first build');
    await installViewer();
  });

  test('the viewer is in the directory that the WebView may read', async () => {
    expect(fileURLToPath(await installViewer())).toBe(`${STORAGE_ROOT}/viewer/index.html`);
  });

  test('an installed viewer starts on a full disk', async () => {
    fileSystem.isDiskFull = true;

    expect(await installAndReadPage()).toBe('first build');
  });

  test('a new build replaces the installed viewer', async () => {
    device.bundleViewer('second build');

    expect(await installAndReadPage()).toBe('second build');
  });

  test('a failed installation is repeated', async () => {
    device.bundleViewer('second build');
    fileSystem.isDiskFull = true;
    await expect(installViewer()).rejects.toThrow('out of space');
    fileSystem.isDiskFull = false;

    expect(await installAndReadPage()).toBe('second build');
  });
});
