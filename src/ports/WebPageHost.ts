import type { ComponentType } from 'react';
import type { PageFetchFailure } from '../../protocol/web/pageFetcher';
import type { PageCommand } from '../../protocol/web/pageMessages';

export interface PageFailure {
  code:
    | PageFetchFailure['code']
    | 'fetcherUnreachable'
    | 'keyRefused'
    | 'rateLimited'
    | 'pageEmpty'
    | 'pageCrashed';
  siteStatus?: number;
  /** The host displays the site's own error page, which may be a sign-in or a robot check. */
  hasErrorPage?: boolean;
}

export interface WebNavigation {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
  /** From 0 to 1. It is 1 while nothing loads. */
  loadProgress: number;
  failure: PageFailure | null;
}

export interface WebPageTransport {
  loadUrl(url: string): void;
  /** After a failure, loads the failed address again. */
  reloadPage(): void;
  stopLoading(): void;
  goBack(): void;
  goForward(): void;
  postCommand(command: PageCommand): void;
  /** Gives the page the keyboard focus, so that it receives pedal keys. */
  focus(): void;
}

export interface FetcherCredentials {
  baseUrl: string;
  libraryKey?: string;
}

export interface WebPageHostCallbacks {
  /** Receives the transport when the host mounts, and `null` when it unmounts. */
  onConnect: (transport: WebPageTransport | null) => void;
  onNavigationChange: (changes: Partial<WebNavigation>) => void;
  /** Receives each message from the page, unvalidated. */
  onMessage: (message: unknown) => void;
}

export interface WebPageHostProps extends WebPageHostCallbacks {
  /** The connected backend, if there is one. */
  credentials: FetcherCredentials | null;
}

export interface WebServices {
  /** Displays webpages: live in a WebView on phones, fetched and sanitized in browsers. */
  WebPageHost: ComponentType<WebPageHostProps>;
  /** Whether the host can load pages only through a connected backend. */
  requiresBackendForWebpages: boolean;
}
