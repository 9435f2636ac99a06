import type { OutlineEntry } from '../../protocol/viewer/documents';
import type { TextView, ViewEntry } from '../../protocol/viewer/views';
import type { DocumentEngine, EngineContext } from '../DocumentEngine';
import { openBook, summarizeBook, type Book } from './book/Book';
import { BookDisplay } from './BookDisplay';
import { readOutline } from './content/readOutline';
import { renderCover } from './content/renderCover';
import type { SectionRequest } from './SectionCache';
import { ViewBounds } from './ViewBounds';

interface EpubEngine extends DocumentEngine<TextView> {
  filterVisibleAnchors(anchors: string[]): string[];
}

export function createEpubEngine(context: EngineContext): EpubEngine {
  const books = new Map<string, Book>();
  const outlines = new WeakMap<Book, Promise<OutlineEntry[]>>();
  const display = new BookDisplay(context);

  function getBook(documentId: string): Book {
    const book = books.get(documentId);
    if (!book) throw new Error(`EPUB "${documentId}" is not open`);
    return book;
  }

  function findEntrySection(view: TextView, entry: ViewEntry): SectionRequest {
    const book = getBook(view.documentId);
    const sectionIndex = new ViewBounds(book.pages, view).getEntrySectionIndex(entry);
    return { book, view, sectionIndex };
  }

  return {
    async openDocument(source) {
      const book = await openBook(source);
      books.set(source.documentId, book);
      return summarizeBook(book);
    },
    closeDocument(documentId) {
      const book = getBook(documentId);
      books.delete(documentId);
      void display.releaseBook(book).then(() => book.stylesheets.resources.revokeUrls());
    },
    getOutline(documentId) {
      const book = getBook(documentId);
      const outline = outlines.get(book) ?? readOutline(book);
      outlines.set(book, outline);
      return outline;
    },
    renderPageImage: ({ documentId, maxSizePx }) => renderCover(getBook(documentId), maxSizePx),

    showView: (view, entry) => display.showSection(findEntrySection(view, entry), entry),
    moveWithinView: (step) => display.moveByStep(step),
    prepareViews(views) {
      // Forward enters a view at its start, and Back at its end.
      const entries: ViewEntry[] = [{ at: 'start' }, { at: 'end' }];
      const openViews = views.filter((view) => books.has(view.documentId));
      display.setUpcomingSections(
        entries.flatMap((entry) => openViews.map((view) => findEntrySection(view, entry))),
      );
    },
    hideView: () => void display.hideSection(),
    filterVisibleAnchors: (anchors) => anchors.filter((anchor) => display.isAnchorVisible(anchor)),
  };
}
