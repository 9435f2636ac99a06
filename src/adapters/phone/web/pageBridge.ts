import type { WebViewMessageEvent } from 'react-native-webview';
import { z } from 'zod';
import bundledScript from '../../../../build/generated/pageScript.json';
import { createInjectedScript } from '../../../../protocol/web/pageScript';
import { createUuid } from '../../../core/uuid';
import { parseBridgeMessage } from '../parseBridgeMessage';

const MAX_MESSAGE_LENGTH = 4096;

/** Creates the script for one WebView, and the reader of that script's messages. */
export function createPageBridge() {
  const token = createUuid();
  const envelopeSchema = z.object({ token: z.literal(token), message: z.unknown() });
  return {
    script: createInjectedScript(bundledScript, token),
    /** Returns `undefined` for data that does not come from `script`. */
    readMessage(event: WebViewMessageEvent): unknown {
      if (event.nativeEvent.data.length > MAX_MESSAGE_LENGTH) return undefined;
      return envelopeSchema.safeParse(parseBridgeMessage(event)).data?.message;
    },
  };
}
