import type { WebViewMessageEvent } from 'react-native-webview';
import { z } from 'zod';
import bundledScript from '../../../../build/generated/pageScript.json';
import { createInjectedScript } from '../../../../protocol/web/pageScript';
import { createUuid } from '../../../core/uuid';
import { parseBridgeMessage } from '../parseBridgeMessage';

const MAX_MESSAGE_LENGTH = 4096;
export const MAX_MESSAGES_PER_SECOND = 100;

/** Creates the script for one WebView, and the reader of that script's messages. */
export function createPageBridge() {
  const token = createUuid();
  const envelopeSchema = z.object({ token: z.literal(token), message: z.unknown() });
  let rateWindow = { second: 0, messageCount: 0 };

  function isWithinRateLimit(): boolean {
    const second = Math.floor(Date.now() / 1000);
    if (second !== rateWindow.second) rateWindow = { second, messageCount: 0 };
    return ++rateWindow.messageCount <= MAX_MESSAGES_PER_SECOND;
  }

  return {
    script: createInjectedScript(bundledScript, token),
    /** Returns `undefined` for data that does not come from `script`, or exceeds a limit. */
    readMessage(event: WebViewMessageEvent): unknown {
      if (event.nativeEvent.data.length > MAX_MESSAGE_LENGTH) return undefined;
      const { data: envelope } = envelopeSchema.safeParse(parseBridgeMessage(event));
      return envelope && isWithinRateLimit() ? envelope.message : undefined;
    },
  };
}
