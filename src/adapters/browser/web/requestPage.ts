import {
  fetchedPageSchema,
  PAGE_FETCHER_PATH,
  pageFetchFailureSchema,
  type FetchedPage,
} from '../../../../protocol/web/pageFetcher';
import type { FetcherCredentials, PageFailure } from '../../../ports/WebPageHost';

export type PageResult = { page: FetchedPage } | { failure: PageFailure };

/** Longer than the fetcher's own timeout, plus the transfer of its answer. */
const REQUEST_TIMEOUT_MS = 60_000;

const STATUS_FAILURE_CODES: Record<number, PageFailure['code']> = {
  401: 'keyRefused',
  429: 'rateLimited',
};

/** Asks the page fetcher for `url`. Never rejects. */
export async function requestPage(
  { baseUrl, libraryKey }: FetcherCredentials,
  url: string,
): Promise<PageResult> {
  try {
    const response = await fetch(baseUrl + PAGE_FETCHER_PATH, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(libraryKey && { Authorization: `Bearer ${libraryKey}` }),
      },
      body: JSON.stringify({ url }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const code = STATUS_FAILURE_CODES[response.status];
    if (code) return { failure: { code } };
    const body: unknown = await response.json();
    return response.ok
      ? { page: fetchedPageSchema.parse(body) }
      : { failure: pageFetchFailureSchema.parse(body) };
  } catch {
    // A network error, or an answer that is not the fetcher's, such as a captive portal's.
    return { failure: { code: 'fetcherUnreachable' } };
  }
}
