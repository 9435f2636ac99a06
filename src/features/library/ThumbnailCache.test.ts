import { createFakePdf, FAKE_THUMBNAIL_URI } from '../../../test/support/library/FakeEngine';
import { launchLibrary } from '../../../test/support/library/testLibrary';
import { ThumbnailCache } from './ThumbnailCache';

const { signal } = new AbortController();

async function createCache() {
  const library = await launchLibrary();
  const document = await library.importDocument(createFakePdf('A.pdf'));
  library.viewer.renderCount = 0;
  return { ...library, document, cache: new ThumbnailCache(library) };
}

test('serves the thumbnail of the import without the engine', async () => {
  const { cache, document, viewer } = await createCache();

  expect(await cache.loadThumbnail(document, signal)).toBe(FAKE_THUMBNAIL_URI);
  expect(viewer.renderCount).toBe(0);
});

test('renders a missing thumbnail once, however many rows ask for it', async () => {
  const { cache, document, viewer, cacheStore } = await createCache();
  cacheStore.values.clear();

  const uris = await Promise.all([
    cache.loadThumbnail(document, signal),
    cache.loadThumbnail(document, signal),
  ]);

  expect(uris).toEqual([FAKE_THUMBNAIL_URI, FAKE_THUMBNAIL_URI]);
  expect(viewer.renderCount).toBe(1);
});

test('renders nothing for a row that has left the screen', async () => {
  const { cache, document, viewer, cacheStore } = await createCache();
  cacheStore.values.clear();

  await cache.loadThumbnail(document, AbortSignal.abort());

  expect(viewer.renderCount).toBe(0);
});
