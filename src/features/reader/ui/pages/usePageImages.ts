import { useEffect, useMemo, useState } from 'react';
import { createTaskQueue } from '../../../../../protocol/taskQueue';
import type { PageImage } from '../../../../../protocol/viewer/documents';
import { useRuntime } from '../../../../runtime/RuntimeContext';

export type PageImageLoader = (pageIndex: number, signal: AbortSignal) => Promise<PageImage | null>;

/** Renders one image at a time, so that a page turn never waits behind a row of thumbnails. */
export function usePageImageLoader(documentId: string, maxSizePx: number): PageImageLoader {
  const { viewer } = useRuntime();
  return useMemo(() => {
    const enqueueRender = createTaskQueue();
    const images = new Map<number, PageImage | null>();
    const renderImage: PageImageLoader = async (pageIndex, signal) => {
      if (!images.has(pageIndex) && !signal.aborted) {
        images.set(
          pageIndex,
          await viewer
            .sendCommand('renderPageImage', { documentId, pageIndex, maxSizePx })
            .catch(() => null),
        );
      }
      return images.get(pageIndex) ?? null;
    };
    return async (pageIndex, signal) =>
      images.get(pageIndex) ?? enqueueRender(() => renderImage(pageIndex, signal));
  }, [viewer, documentId, maxSizePx]);
}

/** Returns `null` until the image is ready, and for a page that cannot be rendered. */
export function usePageImage(loadImage: PageImageLoader, pageIndex: number): PageImage | null {
  const [loaded, setLoaded] = useState<{ pageIndex: number; image: PageImage | null }>();
  useEffect(() => {
    const controller = new AbortController();
    void loadImage(pageIndex, controller.signal).then((image) => {
      if (!controller.signal.aborted) setLoaded({ pageIndex, image });
    });
    return () => controller.abort();
  }, [loadImage, pageIndex]);
  return loaded?.pageIndex === pageIndex ? loaded.image : null;
}
