import { useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ViewerHostProps } from '../../../ports/ViewerHost';
import { convertToFileUri, isFileUri, STORAGE_ROOT } from '../files/nativePaths';
import { parseBridgeMessage } from '../parseBridgeMessage';

interface ViewerWebViewProps extends Omit<ViewerHostProps, 'onTerminate'> {
  viewerUri: string;
  onLoadError: () => void;
  onProcessGone: () => void;
}

/**
 * The page can read the app's files, so it must never be replaced by another one. iOS asks for every
 * frame, and EPUB chapters are frames with `blob:` URLs. Android does not set `isTopFrame`.
 */
function isAllowedNavigation({ url, isTopFrame }: { url: string; isTopFrame?: boolean }): boolean {
  // Compared by suffix, because iOS may report /var as /private/var.
  if (isFileUri(url)) return url.endsWith('/viewer/index.html');
  return !isTopFrame && /^(blob|about):/.test(url);
}

export function ViewerWebView(props: ViewerWebViewProps) {
  const { viewerUri, isInteractive, onConnect, onMessage, onLoadError, onProcessGone } = props;
  const webViewRef = useRef<WebView>(null);

  useLayoutEffect(() => {
    onConnect({
      postMessage: (request) => webViewRef.current?.postMessage(JSON.stringify(request)),
      focus: () => webViewRef.current?.requestFocus(),
    });
  }, [onConnect]);

  // Pedal keys go to the first responder on iOS, and to the focused view on Android.
  const focusIfInteractive = () => {
    if (!isInteractive) return;
    // Android would leave the keyboard of the Library's search field over the page.
    Keyboard.dismiss();
    webViewRef.current?.requestFocus();
  };
  useEffect(focusIfInteractive, [isInteractive]);

  return (
    <WebView
      ref={webViewRef}
      testID="viewer"
      source={{ uri: viewerUri }}
      style={styles.webView}
      onMessage={(event) => onMessage(parseBridgeMessage(event))}
      onLoad={focusIfInteractive}
      onError={onLoadError}
      onContentProcessDidTerminate={onProcessGone}
      onRenderProcessGone={onProcessGone}
      // The library opens any URL outside this list in another app, without asking the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isAllowedNavigation}
      setSupportMultipleWindows={false}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={convertToFileUri(`${STORAGE_ROOT}/`)}
      mediaCapturePermissionGrantType="deny"
      // The page does its own scrolling, zooming and text sizing.
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      contentMode="mobile"
      allowsLinkPreview={false}
      webviewDebuggingEnabled={__DEV__}
    />
  );
}

const styles = StyleSheet.create({
  // The default white would flash in a dark room.
  webView: { backgroundColor: 'transparent' },
});
