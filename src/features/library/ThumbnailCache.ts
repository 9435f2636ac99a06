import type { ViewerCommands } from '../../core/ViewerClient';

const THUMBNAIL_SIZE_PX = 420;

/** Returns a data URI, or `null` for an EPUB without a cover. */
export async function renderThumbnail(
  viewer: ViewerCommands,
  viewerId: string,
): Promise<string | null> {
  const request = { documentId: viewerId, pageIndex: 0, maxSizePx: THUMBNAIL_SIZE_PX };
  return (await viewer.sendCommand('renderPageImage', request))?.dataUri ?? null;
}
