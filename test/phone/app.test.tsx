import { act, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry, Linking } from 'react-native';
import { FRAME_INTERVAL_MS } from '../faces/faceScripts';
import { expectPage, launchWithScore, performAction, pressControl } from './appActions';
import { nativeModules } from './doubles/nativeModules';
import type { PhonePlatform } from './doubles/reactNativeFs';
import { createNativeFrame, type ClosedEyes } from './nativeFaceFrames';
import { PhoneDevice, PLATFORMS } from './PhoneDevice';

/** Returns the component that index.js registers under the name that the native projects start. */
function loadEntryPoint(): ComponentType {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index.js');
  const [name, getComponent] = registerComponent.mock.lastCall ?? [];
  if (name !== 'HandsFreePageTurner' || !getComponent)
    throw new Error('index.js registered no app');
  return getComponent() as ComponentType;
}

async function startReading(device: PhoneDevice, App?: ComponentType): Promise<void> {
  await launchWithScore(device, App);
  await pressControl('Sonata');
  await expectPage(1);
  await pressControl('Gestures');
}

/** Emits native frames of a face that rests for 2 s, closes the eyes for 0.5 s, and rests again. */
async function closeEyes(platform: PhonePlatform, closedEyes: ClosedEyes): Promise<void> {
  await performAction(() => {
    for (let timestamp = FRAME_INTERVAL_MS; timestamp < 3000; timestamp += FRAME_INTERVAL_MS) {
      const isClosing = timestamp > 2000 && timestamp < 2500;
      nativeModules.FaceTracker.onFrame.emit(
        createNativeFrame(platform, timestamp, isClosing ? closedEyes : {}),
      );
    }
  });
}

test("the entry point's app sends a turn command to the WebView for a right wink", async () => {
  const device = new PhoneDevice('android');
  await startReading(device, loadEntryPoint());

  await closeEyes('android', { right: true });

  expect(device.getViewerPage().getReceivedParams('turnView')).toMatchObject([
    { direction: 'forward', adjacentView: { pageIndex: 1 } },
  ]);
});

describe.each(PLATFORMS)('on %s', (platform) => {
  let device: PhoneDevice;

  beforeEach(() => {
    device = new PhoneDevice(platform);
  });

  test('a right wink turns the page with one haptic tick', async () => {
    await startReading(device);

    await closeEyes(platform, { right: true });

    await expectPage(2);
    expect(device.getHapticTickCount()).toBe(1);
  });

  test('closing both eyes sends no turn command', async () => {
    await startReading(device);

    await closeEyes(platform, { left: true, right: true });

    expect(screen.getByText('Tracking')).toBeOnTheScreen();
    expect(device.getViewerPage().getReceivedParams('turnView')).toEqual([]);
  });

  test('the camera stops in the background and resumes without a prompt', async () => {
    await startReading(device);

    act(() => device.setVisible(false));
    expect(device.isCameraRunning()).toBe(false);
    act(() => device.setVisible(true));

    await waitFor(() => expect(device.isCameraRunning()).toBe(true));
    expect(nativeModules.FaceTracker.promptCount).toBe(1);
  });

  test("a denied camera leads to the system's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');
    device.setCameraFailure('denied');
    await startReading(device);

    expect(screen.getByText('Camera access is needed for hands-free turning')).toBeOnTheScreen();
    await pressControl('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the Reader returns to its page after the system kills the WebView', async () => {
    await startReading(device);
    await closeEyes(platform, { right: true });
    const eventName = platform === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';

    act(() => device.getViewerPage().webView.emitNativeEvent(eventName));

    await waitFor(() =>
      expect(device.viewerPages[1]?.getReceivedParams('showView')).toMatchObject([
        { view: { pageIndex: 1 } },
      ]),
    );
  });
});
