import type { Database } from '../../storage/Database';
import { DOCUMENTS, type DocumentRecord } from '../../storage/schemas/document';
import { parsePositionFields, type ReadingPosition } from '../../storage/schemas/readingPosition';
import {
  selectSetListItems,
  SET_LIST_ITEMS,
  type SetListItem,
} from '../../storage/schemas/setList';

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

type ItemFields = Pick<SetListItem, 'id' | 'documentId' | 'title' | 'startPage' | 'endPage'>;

/** An item whose document record is unreadable stays in its set, where it becomes a card. */
function createItem(
  database: Database,
  { id, documentId, title, startPage, endPage }: ItemFields,
): ReadingItem {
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
    items: [
      createItem(database, {
        id: documentId,
        documentId,
        title: null,
        startPage: 0,
        endPage: null,
      }),
    ],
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
  const items = setListItems.map((item) => createItem(database, item));
  if (items.length === 0) return null;
  const startItemIndex = items.findIndex((item) => item.id === startItemId);
  const startPosition = startItemIndex >= 0 ? (position ?? null) : null;
  return { setListId, items, startItemIndex: Math.max(0, startItemIndex), startPosition };
}
