import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';
import { httpUrlSchema } from '../../../../protocol/web/pageFetcher';
import { createCommandScript } from '../../../../protocol/web/pageScript';
import type { WebPageHostProps } from '../../../ports/WebPageHost';
import { createPageBridge } from './pageBridge';

const ISOLATION_PROPS = {
  allowFileAccess: false,
  allowFileAccessFromFileURLs: false,
  allowUniversalAccessFromFileURLs: false,
  // Android ignores this prop, so patches/ makes it deny the camera as well.
  mediaCapturePermissionGrantType: 'deny',
  geolocationEnabled: false,
  thirdPartyCookiesEnabled: false,
  mediaPlaybackRequiresUserAction: true,
  // The library hands any address outside this list to another app, unasked.
  originWhitelist: ['*'],
} satisfies WebViewProps;

/** A page's own frames also use these schemes. */
const FRAME_URL_PATTERN = /^(about|blob|data):/i;

/** Shows live webpages in a WebView that has no access to files, the camera or other apps. */
export function LivePageHost({ onConnect, onNavigationChange, onMessage }: WebPageHostProps) {
  const webViewRef = useRef<WebView>(null);
  const [bridge] = useState(createPageBridge);
  const [sourceUrl, setSourceUrl] = useState<string | null>(null);
  const [terminationCount, setTerminationCount] = useState(0);
  /** On iOS a load that fails leaves the previous page displayed, and takes no history entry. */
  const lastLoad = useRef({ url: '', isDisplayed: false });

  function reportLoadStart(url: string): void {
    lastLoad.current = { url, isDisplayed: true };
    onNavigationChange({ url, failure: null });
  }

  function loadUrl(url: string): void {
    if (!httpUrlSchema.safeParse(url).success) return;
    reportLoadStart(url);
    // An unchanged `source` loads nothing, even if links have since led elsewhere.
    if (url === sourceUrl) {
      webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
    }
    setSourceUrl(url);
  }

  /** A WebView whose process is gone cannot be used again. The next load creates a new one. */
  function handleTermination(): void {
    lastLoad.current.isDisplayed = false;
    webViewRef.current = null;
    setSourceUrl(null);
    setTerminationCount((count) => count + 1);
    const failure = { code: 'pageCrashed' } as const;
    onNavigationChange({ canGoBack: false, canGoForward: false, loadProgress: 1, failure });
  }

  const loadCurrentUrl = useEffectEvent(loadUrl);
  useEffect(() => {
    const navigate = (method: 'reload' | 'goBack' | 'goForward') => {
      onNavigationChange({ failure: null });
      webViewRef.current?.[method]();
    };
    onConnect({
      loadUrl: (url) => loadCurrentUrl(url),
      reloadPage: () =>
        lastLoad.current.isDisplayed ? navigate('reload') : loadCurrentUrl(lastLoad.current.url),
      stopLoading: () => webViewRef.current?.stopLoading(),
      goBack: () => navigate(lastLoad.current.isDisplayed ? 'goBack' : 'reload'),
      goForward: () => navigate('goForward'),
      postCommand: (command) => webViewRef.current?.injectJavaScript(createCommandScript(command)),
      focus: () => webViewRef.current?.requestFocus(),
    });
    return () => onConnect(null);
  }, [onConnect, onNavigationChange]);

  if (sourceUrl === null) return null;
  return (
    <WebView
      key={terminationCount}
      {...ISOLATION_PROPS}
      ref={webViewRef}
      source={{ uri: sourceUrl }}
      injectedJavaScriptBeforeContentLoaded={bridge.script}
      injectedJavaScript={bridge.script}
      allowsInlineMediaPlayback
      decelerationRate={0.998}
      renderLoading={() => <></>}
      onMessage={(event) => onMessage(bridge.readMessage(event))}
      onShouldStartLoadWithRequest={({ url, mainDocumentURL = url }) => {
        const isHttp = /^https?:/i.test(url);
        // iOS also asks about frames. Android asks about no frame's http address.
        if (isHttp && url === mainDocumentURL) reportLoadStart(url);
        return isHttp || FRAME_URL_PATTERN.test(url);
      }}
      onOpenWindow={({ nativeEvent }) => loadUrl(nativeEvent.targetUrl)}
      onNavigationStateChange={({ url, canGoBack, canGoForward }) => {
        lastLoad.current.url = url;
        onNavigationChange({ url, canGoBack, canGoForward });
      }}
      onLoadProgress={({ nativeEvent: { progress, url, canGoBack, canGoForward } }) => {
        if (!lastLoad.current.isDisplayed) return;
        onNavigationChange({ loadProgress: progress, canGoBack, canGoForward });
        // Nothing else reports that a stopped load or a download has left the previous page shown.
        if (progress === 1 && url) onNavigationChange({ url });
      }}
      onError={(event) => {
        // Suppresses the library's own error view.
        event.preventDefault();
        if ('didFailProvisionalNavigation' in event.nativeEvent) {
          lastLoad.current.isDisplayed = false;
          onNavigationChange({
            url: lastLoad.current.url,
            canGoBack: event.nativeEvent.url !== '',
          });
        }
        onNavigationChange({ loadProgress: 1, failure: { code: 'siteUnreachable' } });
      }}
      onHttpError={({ nativeEvent: { statusCode: siteStatus } }) =>
        onNavigationChange({ failure: { code: 'siteError', siteStatus, hasErrorPage: true } })
      }
      onContentProcessDidTerminate={handleTermination}
      onRenderProcessGone={handleTermination}
    />
  );
}
