import { act, render, screen } from '@testing-library/react-native';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';
import { WebView } from '../../../../test/phone/doubles/reactNativeWebView';
import { WebPageClient } from '../../../features/web/WebPageClient';
import { LivePageHost } from './LivePageHost';
import { MAX_MESSAGES_PER_SECOND } from './pageBridge';

const PAGE_URL = 'https://songs.test/';
const OTHER_URL = 'https://songs.test/other';
const TAP_MESSAGE = { type: 'input', input: { type: 'centerTapped' } };

let client: WebPageClient;
let onInput: jest.Mock;

function getWebView(): WebView {
  return screen.UNSAFE_getByType(WebView).instance as WebView;
}

function getBridgeToken(): string | undefined {
  return /\("([\w-]+)"\); true;$/.exec(getWebView().props.injectedJavaScript ?? '')?.[1];
}

/** Returns whether the host lets the page navigate. */
function requestNavigation(request: Partial<ShouldStartLoadRequest>): boolean | undefined {
  return getWebView().props.onShouldStartLoadWithRequest?.(request as ShouldStartLoadRequest);
}

beforeEach(() => {
  jest.useFakeTimers();
  client = new WebPageClient(PAGE_URL);
  onInput = jest.fn();
  client.subscribeToInput(onInput);
  render(<LivePageHost {...client.hostCallbacks} credentials={null} />);
});

afterEach(() => jest.useRealTimers());

describe('isolation', () => {
  test('the page gets no files and no camera', () => {
    expect(getWebView().props).toMatchObject({
      source: { uri: PAGE_URL },
      allowFileAccess: false,
      mediaCapturePermissionGrantType: 'deny',
    });
  });

  test.each(['file:///documents/a.pdf', 'content://media/1', 'intent://scan', 'tel:123'])(
    'the page can neither go to %s nor open it in a window',
    (url) => {
      act(() => getWebView().emitNativeEvent('onOpenWindow', { targetUrl: url }));

      expect(requestNavigation({ url })).toBe(false);
      expect(getWebView().props.source).toEqual({ uri: PAGE_URL });
    },
  );
});

describe('the bridge', () => {
  test("passes on the script's messages", () => {
    getWebView().postFromPage({ token: getBridgeToken(), message: TAP_MESSAGE });

    expect(onInput).toHaveBeenCalledWith(TAP_MESSAGE.input);
  });

  test('drops messages without the token, oversized ones, and text that is not JSON', () => {
    const padding = ' '.repeat(5000);
    getWebView().postFromPage(TAP_MESSAGE);
    getWebView().postFromPage({ token: 'guess', message: TAP_MESSAGE });
    getWebView().postFromPage({ token: getBridgeToken(), message: TAP_MESSAGE, padding });
    getWebView().emitNativeEvent('onMessage', { data: '{' });

    expect(onInput).not.toHaveBeenCalled();
  });

  test('limits the rate of messages', () => {
    const envelope = { token: getBridgeToken(), message: TAP_MESSAGE };
    for (let count = 0; count < 1000; count++) getWebView().postFromPage(envelope);

    expect(onInput).toHaveBeenCalledTimes(MAX_MESSAGES_PER_SECOND);
  });
});

describe('navigation', () => {
  test('a link to a new window opens in the same WebView', () => {
    act(() => getWebView().emitNativeEvent('onOpenWindow', { targetUrl: OTHER_URL }));

    expect(getWebView().props.source).toEqual({ uri: OTHER_URL });
  });

  test("a frame's address does not become the page's", () => {
    requestNavigation({ url: 'https://adverts.test/', mainDocumentURL: PAGE_URL });

    expect(client.state.getState().url).toBe(PAGE_URL);
  });

  test("a site's error outlasts the history update that Android reports after it", () => {
    getWebView().emitNativeEvent('onHttpError', { statusCode: 404 });
    getWebView().emitNativeEvent('onLoadStart', { url: PAGE_URL });
    getWebView().emitNativeEvent('onLoadProgress', { url: PAGE_URL, progress: 1 });

    expect(client.state.getState().failure).toMatchObject({ siteStatus: 404 });
  });

  test('on iOS, trying again loads the failed address and not the page before it', () => {
    requestNavigation({ url: OTHER_URL });
    getWebView().emitNativeEvent('onError', { url: PAGE_URL, didFailProvisionalNavigation: true });

    act(() => client.transport?.reloadPage());

    expect(getWebView().props.source).toEqual({ uri: OTHER_URL });
  });

  test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'] as const)(
    'after %s a new WebView loads the page',
    (eventName) => {
      const terminatedWebView = getWebView();

      act(() => terminatedWebView.emitNativeEvent(eventName));

      expect(getWebView()).not.toBe(terminatedWebView);
      expect(getWebView().props.source).toEqual({ uri: PAGE_URL });
      expect(terminatedWebView.injectJavaScript).not.toHaveBeenCalled();
    },
  );
});
