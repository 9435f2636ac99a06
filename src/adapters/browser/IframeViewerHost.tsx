import { useEffect, useLayoutEffect, useRef } from 'react';
import { captureKey } from '../../../protocol/keyCapture';
import type { ViewerMessage } from '../../../protocol/viewer/messages';
import type { ViewerHostProps } from '../../ports/ViewerHost';

const KEY_CONSUMER_SELECTOR = 'input, textarea, [role="slider"], [aria-modal]';

/** Tells whether the focused element needs this key itself. */
function isKeyForFocusedControl({ target, key }: KeyboardEvent): boolean {
  if (!(target instanceof Element) || target === document.body) return false;
  return key === ' ' || key === 'Enter' || target.closest(KEY_CONSUMER_SELECTOR) !== null;
}

export function IframeViewerHost({ isInteractive, onConnect, onMessage }: ViewerHostProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const getViewerWindow = () => iframeRef.current?.contentWindow;
    const handleMessage = (event: MessageEvent) => {
      if (event.source === getViewerWindow()) onMessage(event.data);
    };
    window.addEventListener('message', handleMessage);
    onConnect({
      postMessage: (request) => getViewerWindow()?.postMessage(request, location.origin),
      focus: () => getViewerWindow()?.focus(),
    });
    return () => window.removeEventListener('message', handleMessage);
  }, [onConnect, onMessage]);

  // A pedal must also work when a click has moved the focus out of the iframe.
  useEffect(() => {
    if (!isInteractive) return;
    const forwardKey = (event: KeyboardEvent) => {
      const key = isKeyForFocusedControl(event) ? null : captureKey(event);
      if (key === null) return;
      onMessage({ type: 'event', event: { type: 'keyPressed', key } } satisfies ViewerMessage);
    };
    window.addEventListener('keydown', forwardKey);
    return () => window.removeEventListener('keydown', forwardKey);
  }, [isInteractive, onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="Document"
      tabIndex={0}
      src="/viewer/index.html"
      inert={!isInteractive}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
