import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';
import { fileSystem } from '../../../../test/phone/doubles/nativeModules';
import { PhoneDevice } from '../../../../test/phone/PhoneDevice';
import { WebViewViewerHost } from './WebViewViewerHost';

const callbacks = { onConnect: jest.fn(), onMessage: jest.fn(), onTerminate: jest.fn() };
let device: PhoneDevice;

beforeEach(() => {
  device = new PhoneDevice('ios');
});

async function renderHost(isInteractive = false) {
  render(<WebViewViewerHost {...callbacks} isInteractive={isInteractive} />);
  await screen.findByTestId('viewer');
  return device.getViewerPage().webView;
}

test('takes the keyboard focus when it becomes interactive', async () => {
  const webView = await renderHost();
  expect(webView.requestFocus).not.toHaveBeenCalled();

  screen.rerender(<WebViewViewerHost {...callbacks} isInteractive />);

  expect(webView.requestFocus).toHaveBeenCalled();
});

test('gives the keyboard focus to the WebView that replaces a killed one', async () => {
  const webView = await renderHost(true);

  act(() => webView.emitNativeEvent('onContentProcessDidTerminate'));

  expect(device.viewerPages[1]?.webView.requestFocus).toHaveBeenCalled();
});

test.each([
  ['file:///private/var/app/library/viewer/index.html', true, true],
  ['blob:null/chapter', false, true],
  ['about:blank', false, true],
  ['blob:null/chapter', true, false],
  ['file:///var/app/library/documents/book.epub', false, false],
  ['https://example.com/viewer/index.html', true, false],
  ['tel:123', false, false],
])('navigation to %s with isTopFrame %s is allowed: %s', async (url, isTopFrame, expected) => {
  const { props } = await renderHost();

  expect(props.onShouldStartLoadWithRequest?.({ url, isTopFrame } as ShouldStartLoadRequest)).toBe(
    expected,
  );
});

test('passes on null for a message that is not JSON', async () => {
  (await renderHost()).emitNativeEvent('onMessage', { data: '{' });

  expect(callbacks.onMessage).toHaveBeenLastCalledWith(null);
});

test('reports a termination when it unmounts', async () => {
  await renderHost();

  screen.unmount();

  expect(callbacks.onTerminate).toHaveBeenCalledTimes(1);
});

test('reports a failed installation as a termination, and retries it', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  fileSystem.isDiskFull = true;
  render(<WebViewViewerHost {...callbacks} isInteractive />);
  await waitFor(() => expect(callbacks.onTerminate).toHaveBeenCalled());

  fileSystem.isDiskFull = false;

  expect(await screen.findByTestId('viewer')).toBeOnTheScreen();
});
