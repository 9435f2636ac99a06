import { createUuid } from '../../core/uuid';
import type { ReadingPosition } from '../../storage/schemas/readingPosition';
import type { WebSurface } from '../web/WebSurface';
import type { OpenFailure } from './DocumentPool';
import type { ReadingItem } from './readingItem';
import type { Cursor, ItemTarget } from './ViewSequence';

export interface WebContent {
  kind: 'web';
  /** Differs each time that a webpage is entered, also for the same address. */
  visitId: string;
  url: string;
  initialScrollY: number | 'end';
  /** The component that displays the page registers itself here. */
  setSurface: (surface: WebSurface | null) => void;
  /** Waits for that component, so that a turn right after entering the item is not lost. */
  getSurface: () => Promise<WebSurface | null>;
}

export type DisplayFailure = OpenFailure | 'pageUnreadable';

export interface ReadingState {
  itemIndex: number;
  item: ReadingItem;
  content: { kind: 'loading' | 'view' } | { kind: 'failure'; failure: DisplayFailure } | WebContent;
  /** `null` unless the item's document is open in the viewer. */
  cursor: Cursor | null;
  position: ReadingPosition | null;
}

export function createWebContent(url: string, target: ItemTarget): WebContent {
  let currentSurface: WebSurface | null = null;
  let resolveMounted: () => void;
  const mounted = new Promise<void>((resolve) => {
    resolveMounted = resolve;
  });
  const savedScrollY = typeof target !== 'string' && target.kind === 'web' ? target.scrollY : 0;
  return {
    kind: 'web',
    visitId: createUuid(),
    url,
    initialScrollY: target === 'end' ? 'end' : savedScrollY,
    setSurface(surface) {
      currentSurface = surface;
      resolveMounted();
    },
    getSurface: () => mounted.then(() => currentSurface),
  };
}

/** Returns `null` on a webpage, and while nothing is shown. */
export function getPageIndex({ position }: ReadingState): number | null {
  return position && position.kind !== 'web' ? position.pageIndex : null;
}

export function formatPageLabel(state: ReadingState): string | null {
  const pageIndex = getPageIndex(state);
  return pageIndex === null || !state.cursor
    ? null
    : `Page ${pageIndex + 1} of ${state.item.pageCount}`;
}

/** Tells whether the last view of a PDF item is on the screen. */
export function isAtLastPdfView({ cursor }: ReadingState): boolean {
  return (
    cursor !== null &&
    cursor.view.kind !== 'text' &&
    cursor.stepIndex === cursor.itemSteps.length - 1
  );
}
