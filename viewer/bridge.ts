import { commandSchemas, type CommandHandlers } from '../protocol/viewer/commands';
import {
  viewerRequestSchema,
  type ViewerMessage,
  type ViewerRequest,
} from '../protocol/viewer/messages';
import { serializeError } from '../protocol/viewer/ViewerError';

interface WebViewWindow {
  ReactNativeWebView?: { postMessage(json: string): void };
}

export const isInWebView = () => window.parent === window;

/** A WebView carries JSON strings. An iframe carries structured clones, which can hold a Blob. */
export function postMessageToApp(message: ViewerMessage): void {
  if (isInWebView())
    (window as WebViewWindow).ReactNativeWebView?.postMessage(JSON.stringify(message));
  else window.parent.postMessage(message, location.origin);
}

async function answerRequest(
  handlers: CommandHandlers,
  { requestId, name, params }: ViewerRequest,
) {
  try {
    const handleCommand = handlers[name] as (params: unknown) => unknown;
    const result = await handleCommand(commandSchemas[name].params.parse(params));
    postMessageToApp({ type: 'result', requestId, result });
  } catch (error) {
    postMessageToApp({ type: 'error', requestId, error: serializeError(error) });
  }
}

/** Answers every request from the app, and then sends the handshake. */
export function connectToApp(handlers: CommandHandlers): void {
  function handleMessage(event: Event): void {
    const { source, data } = event as MessageEvent<unknown>;
    if (source !== (isInWebView() ? null : window.parent)) return;
    const { data: request } = viewerRequestSchema.safeParse(
      isInWebView() ? JSON.parse(String(data)) : data,
    );
    if (request) void answerRequest(handlers, request);
  }
  // Android's WebView dispatches on the document. The capture phase receives those events too.
  window.addEventListener('message', handleMessage, { capture: true });
  postMessageToApp({ type: 'ready' });
}
