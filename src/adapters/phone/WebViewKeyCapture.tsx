import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { z } from 'zod';
import { captureKey } from '../../../protocol/keyCapture';
import type { KeyCaptureProps } from '../../ports/KeyCapture';
import { parseBridgeMessage } from './parseBridgeMessage';

const CAPTURE_PAGE = `<!doctype html><body><script>
  addEventListener('keydown', (event) => {
    event.preventDefault();
    const { key, repeat, altKey, ctrlKey, metaKey } = event;
    ReactNativeWebView.postMessage(JSON.stringify({ key, repeat, altKey, ctrlKey, metaKey }));
  });
</script>`;

const keyEventSchema = z.object({
  key: z.string(),
  repeat: z.boolean(),
  altKey: z.boolean(),
  ctrlKey: z.boolean(),
  metaKey: z.boolean(),
});

/** Listens in a WebView, so that a pedal's key has the same name here as in the viewer. */
export function WebViewKeyCapture({ onKey }: KeyCaptureProps) {
  const webViewRef = useRef<WebView>(null);

  const handleMessage = (event: WebViewMessageEvent) => {
    const keyEvent = keyEventSchema.parse(parseBridgeMessage(event));
    const key = captureKey({ ...keyEvent, preventDefault: () => undefined });
    if (key !== null) onKey(key);
  };

  return (
    <View aria-hidden style={styles.container}>
      <WebView
        ref={webViewRef}
        source={{ html: CAPTURE_PAGE }}
        originWhitelist={['*']}
        onMessage={handleMessage}
        onLoad={() => webViewRef.current?.requestFocus()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view of zero size.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0.02 },
});
