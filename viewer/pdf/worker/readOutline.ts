import type { OutlineEntry } from '../../../protocol/viewer/documents';
import type { PdfDocument } from './PdfDocument';

const MAX_ENTRY_COUNT = 20_000;
const MAX_DEPTH = 16;

/** Flattens the outline. Entries that lead to no page are left out; their children are kept. */
export function readOutline({ pdfium, handle }: PdfDocument): OutlineEntry[] {
  const { api } = pdfium;
  const entries: OutlineEntry[] = [];
  // A damaged outline can contain a cycle.
  const visitedBookmarks = new Set<number>();

  function readTitle(bookmark: number): string {
    const byteCount = api.FPDFBookmark_GetTitle(bookmark, 0, 0);
    return pdfium.withBuffer(byteCount, (pointer) => {
      api.FPDFBookmark_GetTitle(bookmark, pointer, byteCount);
      return pdfium.runtime.UTF16ToString(pointer).trim();
    });
  }

  function visitChildren(parent: number, depth: number): void {
    let bookmark = api.FPDFBookmark_GetFirstChild(handle, parent);
    while (bookmark && !visitedBookmarks.has(bookmark) && visitedBookmarks.size < MAX_ENTRY_COUNT) {
      visitedBookmarks.add(bookmark);
      const pageIndex = api.FPDFDest_GetDestPageIndex(
        handle,
        api.FPDFBookmark_GetDest(handle, bookmark),
      );
      const title = readTitle(bookmark);
      const hasPage = pageIndex >= 0 && pageIndex < api.FPDF_GetPageCount(handle);
      if (hasPage && title) entries.push({ title, depth, pageIndex, anchor: null });
      if (depth < MAX_DEPTH) visitChildren(bookmark, depth + 1);
      bookmark = api.FPDFBookmark_GetNextSibling(handle, bookmark);
    }
  }

  visitChildren(0, 0);
  return entries;
}
