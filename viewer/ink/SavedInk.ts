import { hasMarkings } from '../../ink/pageInk';
import type { Size } from '../../protocol/geometry';
import type { SavedPage } from '../../protocol/viewer/inkMessages';
import { InkDrawing } from './InkDrawing';

type RevisedPage = SavedPage & { revision: number };

/** The ink of the open documents. */
export class SavedInk {
  private readonly pagesByDocumentId = new Map<string, RevisedPage[]>();
  private readonly drawings = new WeakMap<SavedPage, InkDrawing>();
  private lastRevision = 0;

  listPages(documentId: string): RevisedPage[] {
    return this.pagesByDocumentId.get(documentId) ?? [];
  }

  findPdfPage(documentId: string, pageIndex: number): RevisedPage | undefined {
    return this.listPages(documentId).find((page) => page.pageIndex === pageIndex);
  }

  getDrawing(page: SavedPage, pageSize: Size): InkDrawing {
    const drawing = this.drawings.get(page) ?? new InkDrawing(page, pageSize);
    this.drawings.set(page, drawing);
    return drawing;
  }

  updatePages(documentId: string, pages: SavedPage[]): void {
    const pagesById = new Map(this.listPages(documentId).map((page) => [page.annotationId, page]));
    for (const page of pages) {
      pagesById.set(page.annotationId, { ...page, revision: ++this.lastRevision });
    }
    this.pagesByDocumentId.set(documentId, [...pagesById.values()].filter(hasMarkings));
  }

  releaseDocument(documentId: string): void {
    this.pagesByDocumentId.delete(documentId);
  }
}
