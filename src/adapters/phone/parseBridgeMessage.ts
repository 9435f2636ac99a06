import type { WebViewMessageEvent } from 'react-native-webview';

/** Returns `null` for text that is not JSON, since every frame of a page can post to the bridge. */
export function parseBridgeMessage(event: WebViewMessageEvent): unknown {
  try {
    return JSON.parse(event.nativeEvent.data);
  } catch {
    return null;
  }
}
