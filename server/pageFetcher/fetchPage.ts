import { MIB } from '../../protocol/units';
import { httpUrlSchema, MAX_PAGE_SIZE_MIB, type FetchedPage } from '../../protocol/web/pageFetcher';
import { sendGuardedRequest, type AddressPolicy } from './guardedRequest';
import { PageFetchError } from './PageFetchError';
import { ACCEPT_HEADERS, readResponseBody } from './responseBody';

export interface PageFetcherOptions extends AddressPolicy {
  maxSizeBytes?: number;
  /** For the whole fetch, including redirects and the body. */
  timeoutMs?: number;
}

const DEFAULT_MAX_SIZE_BYTES = MAX_PAGE_SIZE_MIB * MIB;
const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_REDIRECT_COUNT = 10;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const REQUEST_HEADERS = {
  ...ACCEPT_HEADERS,
  'user-agent': 'Mozilla/5.0 (compatible; HandsFreePageTurner)',
};

function parseHttpUrl(address: string, baseUrl?: URL): URL {
  const url = URL.parse(address, baseUrl);
  if (!url || !httpUrlSchema.safeParse(url.href).success || url.username || url.password) {
    throw new PageFetchError('invalidAddress', 'Expected an http(s) URL without credentials');
  }
  // As in a browser, a redirect keeps the fragment unless it names its own.
  if (!url.hash && baseUrl) url.hash = baseUrl.hash;
  return url;
}

async function followRedirects(
  address: string,
  options: PageFetcherOptions,
  signal: AbortSignal,
): Promise<FetchedPage> {
  let url = parseHttpUrl(address);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await sendGuardedRequest(url, options, { headers: REQUEST_HEADERS, signal });
    try {
      const { statusCode = 0, headers } = response;
      if (REDIRECT_STATUSES.has(statusCode) && headers.location) {
        // Node.js decodes a header as Latin-1, and browsers decode this one as UTF-8.
        url = parseHttpUrl(Buffer.from(headers.location, 'latin1').toString(), url);
        continue;
      }
      if (statusCode >= 300) {
        throw new PageFetchError('siteError', `The site answered ${statusCode}`, statusCode);
      }
      const body = await readResponseBody(response, options.maxSizeBytes ?? DEFAULT_MAX_SIZE_BYTES);
      return { url: url.href, ...body };
    } finally {
      response.destroy();
    }
  }
  throw new PageFetchError('tooManyRedirects', `More than ${MAX_REDIRECT_COUNT} redirects`);
}

/** Downloads and decodes a webpage. Rejects only with a `PageFetchError`. */
export async function fetchPage(
  address: string,
  options: PageFetcherOptions,
): Promise<FetchedPage> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await followRedirects(address, options, signal);
  } catch (error) {
    if (error instanceof PageFetchError) throw error;
    throw signal.aborted
      ? new PageFetchError('siteTimeout', `The site took more than ${timeoutMs} ms`)
      : new PageFetchError('siteUnreachable', 'The site sent no valid response');
  }
}
