import type { PageImage } from '../../../protocol/viewer/documents';
import { encodeCanvas } from '../../canvas';
import type { Book } from '../book/Book';
import { ResourceUrls } from '../book/ResourceUrls';
import { listPictureAttributes } from './embedResources';
import { parseContent } from './parseContent';

/** Without a declared cover image, the first picture of the cover page or first section serves. */
async function findCoverUrl(book: Book, resources: ResourceUrls): Promise<string | null> {
  const file = book.cover ?? book.sections[0];
  if (!file) return null;
  if (file.mediaType.startsWith('image/')) return resources.resolveUrl(encodeURI(file.path), '');
  const [picture] = listPictureAttributes(await parseContent(book, file));
  return picture ? resources.resolveUrl(picture.value, file.path) : null;
}

/** `image.decode()` is not used because it waits for a display frame, which a hidden page lacks. */
function loadImage(url: string): Promise<HTMLImageElement | null> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve(image.naturalWidth > 0 ? image : null);
    image.onerror = () => resolve(null);
    image.src = url;
  });
}

async function encodeImage(image: HTMLImageElement, maxSizePx: number): Promise<PageImage> {
  const scale = maxSizePx / Math.max(image.naturalWidth, image.naturalHeight);
  const widthPx = Math.max(1, Math.round(image.naturalWidth * scale));
  const heightPx = Math.max(1, Math.round(image.naturalHeight * scale));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: widthPx,
    height: heightPx,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2d context for a ${widthPx}x${heightPx} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, widthPx, heightPx);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, widthPx, heightPx);
  return { dataUri: await encodeCanvas(canvas), widthPx, heightPx };
}

/** Resolves to `null` if the book has no readable cover. */
export async function renderCover(book: Book, maxSizePx: number): Promise<PageImage | null> {
  const resources = new ResourceUrls(book.readResource);
  try {
    const url = await findCoverUrl(book, resources);
    const image = url ? await loadImage(url) : null;
    return image && (await encodeImage(image, maxSizePx));
  } finally {
    resources.revokeUrls();
  }
}
