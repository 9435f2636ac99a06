import type { WebPageHostProps, WebServices } from '../../../ports/WebPageHost';
import { FetchedPageHost } from './FetchedPageHost';

/** `fetcherBaseUrl` names a page fetcher that needs no key. Without it, the backend's is used. */
export function createWebServices(fetcherBaseUrl?: string): WebServices {
  function WebPageHost(props: WebPageHostProps) {
    const credentials = fetcherBaseUrl ? { baseUrl: fetcherBaseUrl } : props.credentials;
    return credentials && <FetchedPageHost {...props} credentials={credentials} />;
  }
  return { WebPageHost, requiresBackendForWebpages: !fetcherBaseUrl };
}
