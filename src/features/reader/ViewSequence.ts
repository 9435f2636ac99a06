import { clampNumber } from '../../../protocol/numbers';
import type { Direction, View, ViewEntry, ViewOffset } from '../../../protocol/viewer/views';
import type { Database } from '../../storage/Database';
import { DISPLAY_SETTINGS } from '../../storage/schemas/displaySettings';
import type { ReadingPosition } from '../../storage/schemas/readingPosition';
import { getSettings } from '../../storage/settings';
import type { DocumentPool } from './DocumentPool';
import type { ReadingItem } from './readingItem';
import { findStepIndex, listViewSteps, type ReadingEnvironment, type ViewStep } from './viewSteps';

/** One view of the sequence. */
export interface Cursor extends ViewStep {
  itemIndex: number;
  stepIndex: number;
  /** The steps of the item when the cursor was made. */
  itemSteps: ViewStep[];
}

export type ItemTarget = ReadingPosition | 'start' | 'end';

function getDirectionSign(direction: Direction): 1 | -1 {
  return direction === 'forward' ? 1 : -1;
}

function createCursor(itemIndex: number, itemSteps: ViewStep[], stepIndex: number): Cursor | null {
  const step = itemSteps[stepIndex];
  return step ? { ...step, itemIndex, stepIndex, itemSteps } : null;
}

/** The views of all items, end to end. An item has views only while its document is open. */
export class ViewSequence {
  constructor(
    private readonly items: ReadingItem[],
    private readonly database: Database,
    private readonly documents: DocumentPool,
    private readonly getEnvironment: () => ReadingEnvironment,
  ) {}

  findCursor(itemIndex: number, target: ItemTarget): Cursor | null {
    const item = this.items[itemIndex];
    if (!item || !this.documents.isOpen(item.documentId)) return null;
    const settings = getSettings(this.database, DISPLAY_SETTINGS, item.documentId);
    const environment = this.getEnvironment();

    if (typeof target === 'string' || target.kind !== 'page') {
      const steps = listViewSteps(item, settings, environment);
      return createCursor(itemIndex, steps, target === 'end' ? steps.length - 1 : 0);
    }
    const pageIndex = clampNumber(target.pageIndex, item.startPage, item.endPage);
    const steps = listViewSteps(item, settings, environment, pageIndex);
    const stepIndex = findStepIndex(steps, pageIndex, target.passIndex);
    const isHalfTurned = target.isHalfTurned && steps[stepIndex + 1]?.view.kind === 'halves';
    return createCursor(itemIndex, steps, isHalfTurned ? stepIndex + 1 : stepIndex);
  }

  /** `cursor` is `null` on an item without views: a webpage, or a document that did not open. */
  findAdjacentCursor(
    itemIndex: number,
    cursor: Cursor | null,
    direction: Direction,
  ): Cursor | null {
    const sign = getDirectionSign(direction);
    const cursorInItem =
      cursor && createCursor(itemIndex, cursor.itemSteps, cursor.stepIndex + sign);
    const adjacentItemIndex = this.findAdjacentItemIndex(itemIndex, direction);
    if (cursorInItem || adjacentItemIndex === null) return cursorInItem;
    return this.findCursor(adjacentItemIndex, direction === 'forward' ? 'start' : 'end');
  }

  /** A playing order belongs to one item, so its recording cannot leave that item. */
  findAdjacentItemIndex(itemIndex: number, direction: Direction): number | null {
    const adjacentIndex = itemIndex + getDirectionSign(direction);
    return this.items[adjacentIndex] && !this.getEnvironment().isRecordingOrder
      ? adjacentIndex
      : null;
  }

  /** Lists the views to render ahead, most urgent first: next, previous, and the one after next. */
  listNearbyViews(itemIndex: number, cursor: Cursor | null): View[] {
    const next = this.findAdjacentCursor(itemIndex, cursor, 'forward');
    const previous = this.findAdjacentCursor(itemIndex, cursor, 'back');
    const afterNext = next && this.findAdjacentCursor(next.itemIndex, next, 'forward');
    return [next, previous, afterNext].flatMap((nearby) => nearby?.view ?? []);
  }
}

export function getViewEntry({ view }: Cursor, target: ItemTarget): ViewEntry {
  if (typeof target === 'string') return { at: target };
  if (target.kind === 'text') return { at: 'anchor', anchor: target.anchor };
  if (target.kind === 'page' && view.kind === 'text')
    return { at: 'page', pageIndex: target.pageIndex };
  return { at: 'scroll', scrollY: target.scrollY };
}

export function getReadingPosition({ view, visits }: Cursor, offset: ViewOffset): ReadingPosition {
  if (offset.kind === 'text') return offset;
  const { pageIndex = 0, passIndex = 0 } = visits[0] ?? {};
  return {
    kind: 'page',
    pageIndex,
    passIndex,
    scrollY: offset.scrollY,
    isHalfTurned: view.kind === 'halves',
  };
}
