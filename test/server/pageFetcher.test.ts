import type { RequestListener } from 'node:http';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import Fastify, { type FastifyInstance } from 'fastify';
import { PAGE_FETCHER_PATH } from '../../protocol/web/pageFetcher';
import type { PageFetcherOptions } from '../../server/pageFetcher/fetchPage';
import { parseAllowedHosts } from '../../server/pageFetcher/guardedRequest';
import {
  MAX_CONCURRENT_FETCHES,
  pageFetcherRoutes,
} from '../../server/pageFetcher/pageFetcherRoutes';
import {
  lookupTestHost,
  respondWith,
  startLoopbackSite,
  type LoopbackSite,
} from '../support/loopbackSite';

// Every address below leads to the test's own site, so a broken guard could reach nothing else.

const MAX_SIZE_BYTES = 100_000;
const PAGE_HTML = '<p>Crème brûlée</p>';
const EUC_KR_BYTES = Buffer.from([0xc7, 0xd1, 0xb1, 0xdb]);

let site: LoopbackSite;

function getUrl(path: string, host = 'listed.test'): string {
  return `http://${host}:${site.port}${path}`;
}

function redirectTo(getLocation: () => string): RequestListener {
  return (_request, response) => response.writeHead(302, { location: getLocation() }).end();
}

function appendKoreanText(html: string): Buffer {
  return Buffer.concat([Buffer.from(html), EUC_KR_BYTES]);
}

function createApp(options: Partial<PageFetcherOptions> = {}): FastifyInstance {
  return Fastify().register(pageFetcherRoutes, {
    allowedHosts: ['listed.test'],
    maxSizeBytes: MAX_SIZE_BYTES,
    ...options,
    lookup: lookupTestHost,
  });
}

async function postUrl(app: FastifyInstance, url: unknown) {
  const response = await app.inject({ method: 'POST', url: PAGE_FETCHER_PATH, body: { url } });
  return { status: response.statusCode, ...response.json<{ code?: string; content?: string }>() };
}

function requestPage(url: unknown, options?: Partial<PageFetcherOptions>) {
  return postUrl(createApp(options), url);
}

beforeEach(async () => {
  site = await startLoopbackSite({
    '/page': PAGE_HTML,
    '/gzip': respondWith('text/html', gzipSync(PAGE_HTML), { 'content-encoding': 'gzip' }),
    '/br': respondWith('text/html', brotliCompressSync(PAGE_HTML), { 'content-encoding': 'br' }),
    '/header-charset': respondWith(
      'text/html; charset=EUC-KR',
      appendKoreanText('<meta charset="utf-8">'),
    ),
    '/meta-charset': respondWith('text/html', appendKoreanText('<meta charset="euc-kr">')),
    '/late-meta-charset': respondWith(
      'text/html',
      appendKoreanText(`<!--${' '.repeat(5000)}--><meta charset="euc-kr">`),
    ),
    '/byte-order-mark': respondWith('text/html', Buffer.from('\ufeff한글', 'utf16le')),
    '/no-charset': respondWith('text/html', '한글'),
    '/song.txt': respondWith('text/plain', 'G   D'),
    '/score.pdf': respondWith('application/pdf', '%PDF-1.7'),
    '/at-limit': 'a'.repeat(MAX_SIZE_BYTES),
    '/over-limit': 'a'.repeat(MAX_SIZE_BYTES + 1),
    '/compression-bomb': respondWith('text/html', gzipSync(Buffer.alloc(MAX_SIZE_BYTES * 10)), {
      'content-encoding': 'gzip',
    }),
    '/no-response': () => undefined,
    '/unfinished-body': (_request, response) => response.write('<p>'),
    '/truncated-body': (_request, response) => response.write('<p>', () => response.destroy()),
    '/to-page': redirectTo(() => '/page'),
    '/cr%C3%A8me': PAGE_HTML,
    // Node.js writes a header's characters as single bytes.
    '/to-unescaped-path': redirectTo(() => Buffer.from('/crème').toString('latin1')),
    '/to-itself': redirectTo(() => '/to-itself'),
    '/to-unlisted-host': redirectTo(() => getUrl('/page', 'unlisted.test')),
    '/to-ip-address': redirectTo(() => getUrl('/page', '127.0.0.1')),
    '/to-ftp': redirectTo(() => getUrl('/page').replace('http', 'ftp')),
  });
});

afterEach(() => site.close());

describe('content', () => {
  test.each(['/page', '/gzip', '/br'])('returns the HTML of %s', async (path) => {
    expect(await requestPage(getUrl(path))).toEqual({
      status: 200,
      url: getUrl(path),
      format: 'html',
      content: PAGE_HTML,
    });
  });

  test.each([
    '/header-charset',
    '/meta-charset',
    '/late-meta-charset',
    '/byte-order-mark',
    '/no-charset',
  ])('decodes %s', async (path) => {
    expect((await requestPage(getUrl(path))).content).toMatch(/한글$/);
  });

  test('marks plain text, so that it is not parsed as HTML', async () => {
    expect(await requestPage(getUrl('/song.txt'))).toMatchObject({ format: 'plainText' });
  });

  test('refuses a file that is not a webpage', async () => {
    expect((await requestPage(getUrl('/score.pdf'))).code).toBe('unsupportedContent');
  });

  test("reports the site's error status", async () => {
    expect(await requestPage(getUrl('/missing'))).toMatchObject({
      code: 'siteError',
      siteStatus: 404,
    });
  });

  test('does not pass off a truncated body as the page', async () => {
    expect((await requestPage(getUrl('/truncated-body'))).code).toBe('siteUnreachable');
  });

  test('reports a host name that does not resolve', async () => {
    expect((await requestPage(getUrl('/page', 'unknown.invalid'))).code).toBe('siteUnreachable');
  });
});

describe('addresses', () => {
  test.each(['unlisted.test', '127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
    'refuses the loopback host %s without sending a request',
    async (host) => {
      expect(await requestPage(getUrl('/page', host))).toMatchObject({
        status: 403,
        code: 'addressRefused',
      });
      expect(site.requests).toHaveLength(0);
    },
  );

  test('guards https as well', async () => {
    const url = getUrl('/page', 'unlisted.test').replace('http', 'https');
    expect((await requestPage(url)).code).toBe('addressRefused');
  });

  test('allows a host that is listed with its port', async () => {
    const allowedHosts = parseAllowedHosts(`other.test, Listed.Test:${site.port}`);
    expect((await requestPage(getUrl('/page'), { allowedHosts })).status).toBe(200);
  });

  test('refuses a host that is listed with another port', async () => {
    const allowedHosts = [`listed.test:${site.port + 1}`];
    expect((await requestPage(getUrl('/page'), { allowedHosts })).code).toBe('addressRefused');
  });

  test.each([
    ['another scheme', () => getUrl('/page').replace('http', 'ftp')],
    ['credentials', () => getUrl('/page', 'user:secret@listed.test')],
    ['an overlong address', () => getUrl(`/${'a'.repeat(5000)}`)],
    ['no host', () => 'http://'],
    ['a number', () => 7],
  ])('refuses %s', async (_name, getAddress) => {
    expect(await requestPage(getAddress())).toMatchObject({ status: 400, code: 'invalidAddress' });
  });
});

describe('redirects', () => {
  test('returns the final address with the original fragment', async () => {
    expect(await requestPage(getUrl('/to-page#method'))).toMatchObject({
      url: getUrl('/page#method'),
    });
  });

  test.each([
    ['/to-unlisted-host', 'addressRefused'],
    ['/to-ip-address', 'addressRefused'],
    ['/to-ftp', 'invalidAddress'],
  ])('checks the target of %s', async (path, expectedCode) => {
    expect((await requestPage(getUrl(path))).code).toBe(expectedCode);
    expect(site.requests.map((request) => request.url)).toEqual([path]);
  });

  test('follows a redirect whose address is unescaped UTF-8', async () => {
    expect(await requestPage(getUrl('/to-unescaped-path'))).toMatchObject({ content: PAGE_HTML });
  });

  test('stops a redirect loop', async () => {
    expect((await requestPage(getUrl('/to-itself'))).code).toBe('tooManyRedirects');
  });
});

describe('limits', () => {
  test('refuses a request only while the most pages are being fetched', async () => {
    const app = createApp();
    const pages = Array.from({ length: MAX_CONCURRENT_FETCHES + 1 }, () =>
      postUrl(app, getUrl('/page')),
    );

    const refusals = (await Promise.all(pages)).filter(({ status }) => status !== 200);

    expect(refusals).toMatchObject([{ status: 429, code: 'rateLimited' }]);
    expect((await postUrl(app, getUrl('/page'))).status).toBe(200);
  });

  test('accepts a page of exactly the maximum size', async () => {
    expect((await requestPage(getUrl('/at-limit'))).content).toHaveLength(MAX_SIZE_BYTES);
  });

  test.each(['/over-limit', '/compression-bomb'])('refuses %s as too large', async (path) => {
    expect((await requestPage(getUrl(path))).code).toBe('pageTooLarge');
  });

  test.each(['/no-response', '/unfinished-body'])('times out on %s', async (path) => {
    expect((await requestPage(getUrl(path), { timeoutMs: 100 })).code).toBe('siteTimeout');
  });
});
