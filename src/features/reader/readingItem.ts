import type { Database } from '../../storage/Database';
import { DOCUMENTS, type DocumentRecord } from '../../storage/schemas/document';
import { parsePositionFields, type ReadingPosition } from '../../storage/schemas/readingPosition';
import { selectSetListItems, SET_LIST_ITEMS } from '../../storage/schemas/setList';

/** An inclusive range of pages in one document: a set list item, or the whole document. */
export interface ReadingItem {
  id: string;
  title: string;
  documentId: string;
  type: DocumentRecord['type'];
  url: string | null;
  /** Of the whole document. */
  pageCount: number;
  startPage: number;
  endPage: number;
}

/** What one visit to the Reader plays. */
export interface ReadingPlan {
  setListId: string | null;
  items: ReadingItem[];
  startItemIndex: number;
  startPosition: ReadingPosition | null;
}

function createDocumentItem(document: DocumentRecord): ReadingItem {
  const { id, title, type, url } = document;
  const pageCount = document.pageCount ?? 1;
  return { id, title, documentId: id, type, url, pageCount, startPage: 0, endPage: pageCount - 1 };
}

function getSavedPosition(document: DocumentRecord): ReadingPosition {
  return parsePositionFields({
    page: document.type === 'web' ? null : document.lastPage,
    scrollY: document.lastScrollY,
    anchor: document.lastAnchor,
    passIndex: document.lastPassIndex,
  });
}

/** Returns `null` if the document does not exist. */
export function planDocument(
  database: Database,
  documentId: string,
  position?: ReadingPosition,
): ReadingPlan | null {
  const document = database.getCollection(DOCUMENTS).getRecord(documentId);
  if (!document) return null;
  const startPosition = position ?? getSavedPosition(document);
  return {
    setListId: null,
    items: [createDocumentItem(document)],
    startItemIndex: 0,
    startPosition,
  };
}

/** Returns `null` if the set list has no items. */
export function planSetList(
  database: Database,
  setListId: string,
  startItemId?: string,
  position?: ReadingPosition,
): ReadingPlan | null {
  const setListItems = selectSetListItems(
    database.getCollection(SET_LIST_ITEMS).getRecords(),
    setListId,
  );
  const items = setListItems.map(({ id, documentId, title, startPage, endPage }): ReadingItem => {
    // An item whose document record is unreadable stays in the set, where it becomes a card.
    const document = database.getCollection(DOCUMENTS).getRecord(documentId);
    const pageCount = document?.pageCount ?? 1;
    const lastPage = Math.min(endPage ?? Infinity, pageCount - 1);
    return {
      id,
      documentId,
      title: title ?? document?.title ?? 'Missing document',
      type: document?.type ?? 'pdf',
      url: document?.url ?? null,
      pageCount,
      startPage: Math.min(startPage, lastPage),
      endPage: lastPage,
    };
  });
  if (items.length === 0) return null;
  const startItemIndex = items.findIndex((item) => item.id === startItemId);
  const startPosition = startItemIndex >= 0 ? (position ?? null) : null;
  return { setListId, items, startItemIndex: Math.max(0, startItemIndex), startPosition };
}
