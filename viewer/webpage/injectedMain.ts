// The script that phones inject into each live webpage.

import type { PageCommand } from '../../protocol/web/pageMessages';
import { COMMAND_HANDLER_NAME } from '../../protocol/web/pageScript';
import { getEventElement } from './elementTree';
import { PageController } from './PageController';
import { ViewportOverride } from './ViewportOverride';

/** Bound by `createInjectedScript`. */
declare const BRIDGE_TOKEN: string;

const webViewWindow = window as Window & {
  ReactNativeWebView?: { postMessage(data: string): void };
  [COMMAND_HANDLER_NAME]?: (command: PageCommand) => void;
};

/** On iOS a file field would offer the camera and the device's files. */
function blockFileChooser(event: MouseEvent): void {
  if (getEventElement(event).matches('input[type="file"]')) event.preventDefault();
}

function startController(): void {
  // The script is injected twice, because Android's early injection is not reliable.
  if (webViewWindow[COMMAND_HANDLER_NAME]) return;
  const viewport = new ViewportOverride();
  const controller = new PageController({
    pageWindow: window,
    postMessage: (message) =>
      webViewWindow.ReactNativeWebView?.postMessage(
        JSON.stringify({ token: BRIDGE_TOKEN, message }),
      ),
    getUnsanitizedPage: () => document,
    toggleZoom: () => viewport.toggleZoom(),
    onViewChange: (isReadingView) => viewport.setReadingView(isReadingView),
  });
  webViewWindow[COMMAND_HANDLER_NAME] = (command) => controller.handleCommand(command);
  window.addEventListener('click', blockFileChooser, true);
  // Nothing is injected into a page that returns from the back-forward cache.
  window.addEventListener('pageshow', (event) => {
    if (event.persisted) controller.reportReady();
  });
  controller.reportReady();
}

if (document.readyState !== 'loading') startController();
else document.addEventListener('DOMContentLoaded', startController);
