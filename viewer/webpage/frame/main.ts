// The page that the browser app embeds to show fetched webpages.

import type { FrameCommand } from '../../../protocol/web/pageMessages';
import { FetchedPageDisplay } from './FetchedPageDisplay';

const display = new FetchedPageDisplay((message) =>
  window.parent.postMessage(message, location.origin),
);

window.addEventListener('message', (event: MessageEvent<FrameCommand>) => {
  const isFromApp = event.source === window.parent && event.origin === location.origin;
  if (isFromApp) display.handleCommand(event.data);
});
