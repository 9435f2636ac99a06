import { pageMessageSchema } from '../../../protocol/web/pageMessages';
import type { WebPageHostCallbacks } from '../../ports/WebPageHost';

const TITLE_TIMEOUT_MS = 5000;

/**
 * Returns the callbacks for a host that loads `url` only to learn its title. `onTitle` receives an
 * empty string if the page fails or is slow, and only its first call counts.
 */
export function createTitleProbe(
  url: string,
  onTitle: (title: string) => void,
): WebPageHostCallbacks {
  setTimeout(() => onTitle(''), TITLE_TIMEOUT_MS);
  return {
    onConnect: (transport) => transport?.loadUrl(url),
    onNavigationChange({ failure }) {
      if (failure) onTitle('');
    },
    onMessage(rawMessage) {
      const { data: message } = pageMessageSchema.safeParse(rawMessage);
      if (message?.type === 'ready') onTitle(message.title);
    },
  };
}
