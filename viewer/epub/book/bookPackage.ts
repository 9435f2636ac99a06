import { EPUB, type ManifestItem, type TocItem } from 'foliate-js/epub.js';
import { ViewerError } from '../../../protocol/viewer/ViewerError';
import type { Archive } from './Archive';
import { resolvePath, resolveReference, type BookReference } from './bookPaths';
import { installGroupByPolyfill } from './groupByPolyfill';

/** Of the manifest and the spine together. foliate-js matches them in quadratic time. */
const MAX_PACKAGE_ITEM_COUNT = 25_000;
const RIGHT_TO_LEFT_LANGUAGE_PATTERN = /^(ar|ckb|dv|fa|he|ps|sd|ug|ur|yi)(-|$)/i;

export interface BookFile {
  path: string;
  mediaType: string;
}

/** An item of the spine: usually a chapter, or one page of a fixed-layout book. */
interface Section extends BookFile {
  isFixedLayout: boolean;
}

interface ContentsEntry extends BookReference {
  title: string;
  depth: number;
}

/** What the package document and the table of contents say about a book. */
export interface BookPackage {
  title: string | null;
  language: string;
  /** The unique identifier comes first. */
  identifiers: string[];
  isRightToLeft: boolean;
  /** The size of fixed-layout pages that state none, in the syntax of a viewport `<meta>`. */
  defaultViewport: string;
  sections: Section[];
  contents: ContentsEntry[];
  cover: BookFile | null;
  mediaTypesByPath: Map<string, string>;
}

function createBookFile({ href, mediaType }: ManifestItem): BookFile {
  return { path: resolvePath(href), mediaType: mediaType ?? '' };
}

function listSections({ resources, rendition }: EPUB): Section[] {
  const itemsById = new Map(resources.manifest.map((item) => [item.id, item]));
  return resources.spine.flatMap(({ idref, properties = [] }) => {
    const item = itemsById.get(idref);
    const isFixedLayout =
      rendition.layout === 'pre-paginated'
        ? !properties.includes('rendition:layout-reflowable')
        : properties.includes('rendition:layout-pre-paginated');
    return item ? { ...createBookFile(item), isFixedLayout } : [];
  });
}

/** A heading without a link of its own leads to its first child. */
function flattenContents(items: TocItem[], depth: number): ContentsEntry[] {
  return items.flatMap(({ label, href, subitems }) => {
    const children = flattenContents(subitems ?? [], depth + 1);
    const target = href ? resolveReference(href) : children[0];
    return label && target ? [{ ...target, title: label, depth }, ...children] : children;
  });
}

async function readPackageFile(archive: Archive, href: string): Promise<string | null> {
  const xml = await archive.readText(resolvePath(href));
  const itemCount = xml?.match(/[<:]item/g)?.length ?? 0;
  if (itemCount > MAX_PACKAGE_ITEM_COUNT)
    throw new ViewerError('archiveTooLarge', `"${href}" lists ${itemCount} items`);
  return xml;
}

/** The only module that uses foliate-js. */
export async function readBookPackage(archive: Archive): Promise<BookPackage> {
  installGroupByPolyfill();
  const epub = await new EPUB({
    loadText: (href) => readPackageFile(archive, href),
    getSize: (href) => archive.findEntry(resolvePath(href))?.uncompressedSize ?? 0,
  }).init();
  const { identifier = '', title = '', language: languages } = epub.metadata;
  const { opf, cover, manifest } = epub.resources;
  const language = [languages].flat()[0] ?? '';
  const allIdentifiers = Array.from(opf.querySelectorAll('identifier'), (node) => node.textContent);
  return {
    title: (typeof title === 'string' ? title : Object.values(title)[0]) || null,
    language,
    identifiers: [identifier, ...allIdentifiers],
    isRightToLeft:
      epub.dir === 'rtl' || (epub.dir !== 'ltr' && RIGHT_TO_LEFT_LANGUAGE_PATTERN.test(language)),
    defaultViewport: epub.rendition.viewport ?? '',
    sections: listSections(epub),
    contents: flattenContents(epub.toc ?? [], 0),
    cover: cover ? createBookFile(cover) : null,
    mediaTypesByPath: new Map(
      manifest.map(createBookFile).map(({ path, mediaType }) => [path, mediaType]),
    ),
  };
}
