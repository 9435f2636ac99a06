import { isRetryableError } from '../../../core/CloudError';
import { HttpCloudStore, type HttpFileRequest } from './HttpCloudStore';
import type { HttpResponse } from './httpResponse';

const FILE = { path: 'documents/a.pdf', name: 'a.pdf', sha256: '' };
const NOT_FOUND_BODY = '{"code":"fileNotFound","message":""}';

/** Without a `response`, transfers never settle. */
function createCloudStore(response?: HttpResponse) {
  const requests: HttpFileRequest[] = [];
  function transferFile(request: HttpFileRequest): Promise<HttpResponse> {
    requests.push(request);
    return new Promise((resolve) => response && resolve(response));
  }
  const credentials = { baseUrl: 'https://example.com', libraryKey: 'abc' };
  const transport = { uploadFile: transferFile, downloadFile: transferFile };
  return { store: new HttpCloudStore(credentials, transport), requests };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [0, '', 'unreachable', true],
  [200, '<html>Sign in to the Wi-Fi</html>', 'unexpectedResponse', true],
  [302, '', 'unexpectedResponse', true],
  [408, '', 'unavailable', true],
  [429, '', 'unavailable', true],
  [502, 'Bad Gateway', 'unavailable', true],
  [401, '{"code":"unauthorized","message":""}', 'unauthorized', false],
  [404, NOT_FOUND_BODY, 'fileNotFound', false],
  [404, '<h1>Not Found</h1>', 'refused', false],
  [404, '{"code":"routeNotFound","message":""}', 'refused', false],
  [413, '{"code":"quotaExceeded","message":""}', 'quotaExceeded', false],
  [413, '<h1>Request Entity Too Large</h1>', 'tooLarge', false],
])('reads status %i with body "%s" as %s', async (status, body, reason, isRetryable) => {
  const { store } = createCloudStore({ status, body });
  const error = await store.upload(FILE).catch((failure: unknown) => failure);
  expect(error).toMatchObject({ reason });
  expect(isRetryableError(error)).toBe(isRetryable);
});

it('aborts a transfer after 60 s without progress', async () => {
  const { store, requests } = createCloudStore();
  const upload = store.upload(FILE);

  jest.advanceTimersByTime(60_000);

  await expect(upload).rejects.toMatchObject({ reason: 'timeout' });
  expect(requests[0]?.signal.aborted).toBe(true);
});

it('lets a slow transfer run for as long as it makes progress', () => {
  const { store, requests } = createCloudStore();
  void store.download('id', 'temporary/a.tmp');

  for (let step = 1; step <= 10; step++) {
    jest.advanceTimersByTime(59_999);
    requests[0]?.onProgress(step / 10);
  }

  expect(requests[0]?.signal.aborted).toBe(false);
});

it('leaves no timer after a cancelled transfer, even if that still reports progress', async () => {
  const { store, requests } = createCloudStore();
  const controller = new AbortController();
  const upload = store.upload(FILE, { signal: controller.signal });

  controller.abort();
  requests[0]?.onProgress(0.5);

  await expect(upload).rejects.toMatchObject({ reason: 'cancelled' });
  expect(jest.getTimerCount()).toBe(0);
});
