import type { Book } from '../book/Book';
import { resolvePath } from '../book/bookPaths';
import type { ResourceUrls } from '../book/ResourceUrls';
import { replaceCssUrls } from '../book/Stylesheets';

/** The attributes that refer to a picture, each with a selector of the elements that have it. */
const PICTURE_ATTRIBUTES = [
  { name: 'src', selector: 'img[src]' },
  { name: 'href', selector: 'image, feImage, use' },
  { name: 'poster', selector: '[poster]' },
  { name: 'background', selector: '[background]' },
];

function selectAttributes(content: Document, selector: string, name: string): Attr[] {
  return Array.from(content.querySelectorAll(selector)).flatMap((element) =>
    Array.from(element.attributes).filter(({ localName }) => localName === name),
  );
}

export function listPictureAttributes(content: Document): Attr[] {
  return PICTURE_ATTRIBUTES.flatMap(({ selector, name }) =>
    selectAttributes(content, selector, name),
  );
}

/** Inline rules stay accessible on file://, where a linked stylesheet counts as cross-origin. */
async function inlineStylesheets(content: Document, basePath: string, { stylesheets }: Book) {
  const loadedPaths = new Set<string>();
  for (const element of content.querySelectorAll('link, style')) {
    const media = element.getAttribute('media') ?? '';
    const href = element.getAttribute('href');
    const sheets = await (href
      ? stylesheets.loadFile(resolvePath(href, basePath), media, loadedPaths)
      : stylesheets.expandImports({ css: element.textContent, media }, basePath, loadedPaths));
    element.replaceWith(
      ...sheets.map((sheet) =>
        Object.assign(content.createElement('style'), {
          media: sheet.media,
          textContent: sheet.css,
        }),
      ),
    );
  }
}

/** Points every reference in `content`, the file at `basePath`, at the book's own resources. */
export async function embedResources(
  content: Document,
  basePath: string,
  book: Book,
  resources: ResourceUrls,
): Promise<void> {
  for (const element of content.querySelectorAll('[srcset]')) element.removeAttribute('srcset');
  for (const element of content.querySelectorAll('[src]:not(img)')) element.removeAttribute('src');
  // A picture must be complete in the first frame that shows it.
  for (const image of content.querySelectorAll('img')) {
    image.setAttribute('loading', 'eager');
    image.setAttribute('decoding', 'sync');
  }
  await Promise.all([
    inlineStylesheets(content, basePath, book),
    ...listPictureAttributes(content).map(async (attribute) => {
      attribute.value = await resources.resolveUrl(attribute.value, basePath);
    }),
    ...selectAttributes(content, '[style*="url(" i]', 'style').map(async (attribute) => {
      attribute.value = await replaceCssUrls(attribute.value, basePath, resources);
    }),
  ]);
}
