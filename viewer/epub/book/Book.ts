import type { DocumentSummary } from '../../../protocol/viewer/documents';
import { ViewerError } from '../../../protocol/viewer/ViewerError';
import type { DocumentSource } from '../../DocumentSource';
import { openArchive, type Archive } from './Archive';
import { readBookPackage, type BookPackage } from './bookPackage';
import { deobfuscateBytes, readObfuscations, rejectUndeclaredDrm } from './encryption';
import { estimatePageCount, PageMap } from './PageMap';
import { ResourceUrls, type ReadResource } from './ResourceUrls';
import { Stylesheets } from './Stylesheets';

export interface Book extends BookPackage {
  documentId: string;
  archive: Archive;
  pages: PageMap;
  stylesheets: Stylesheets;
  readResource: ReadResource;
}

function createPageMap(archive: Archive, { sections }: BookPackage): PageMap {
  return new PageMap(
    sections.map(({ path, isFixedLayout, mediaType }) => {
      const entry = archive.findEntry(path);
      const isSinglePage = !entry || isFixedLayout || mediaType.startsWith('image/');
      return isSinglePage ? 1 : estimatePageCount(entry);
    }),
  );
}

async function readBook({ documentId, blob }: DocumentSource): Promise<Book> {
  const archive = await openArchive(blob);
  const obfuscations = await readObfuscations(archive);
  const bookPackage = await readBookPackage(archive);
  await rejectUndeclaredDrm(archive, bookPackage.sections);
  for (const { path } of bookPackage.sections) archive.assertTextSize(path);
  if (!bookPackage.sections.some(({ path }) => archive.findEntry(path)))
    throw new Error('The archive holds no item of the spine');

  const readResource: ReadResource = async (path) => {
    const bytes = await archive.readBytes(path).catch(() => null);
    const obfuscation = obfuscations.get(path);
    if (bytes && obfuscation) await deobfuscateBytes(bytes, obfuscation, bookPackage.identifiers);
    return bytes && new Blob([bytes], { type: bookPackage.mediaTypesByPath.get(path) });
  };
  return {
    ...bookPackage,
    documentId,
    archive,
    pages: createPageMap(archive, bookPackage),
    stylesheets: new Stylesheets(archive, new ResourceUrls(readResource)),
    readResource,
  };
}

/** Rejects with a `ViewerError` that names the cause. */
export function openBook(source: DocumentSource): Promise<Book> {
  return readBook(source).catch((error: unknown) => {
    throw error instanceof ViewerError ? error : new ViewerError('corruptFile', String(error));
  });
}

export function summarizeBook({ pages, title, sections }: Book): DocumentSummary {
  const layouts = sections.map(({ isFixedLayout }) => (isFixedLayout ? 'fixed' : 'reflowed'));
  const uniformLayout = new Set(layouts).size === 1 ? layouts[0] : undefined;
  return { pageCount: pages.pageCount, title, uniformLayout };
}

/** Returns -1 if the file at `path` is not in the spine. */
export function findSectionIndex({ sections }: Book, path: string): number {
  return sections.findIndex((section) => section.path === path);
}
