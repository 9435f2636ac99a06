import type { Direction, TurnStep, ViewOffset } from '../../../protocol/viewer/views';
import { createEmitter } from '../../core/emitter';
import { createStore, type Store } from '../../core/store';
import type { TurnOutcome } from '../../core/TurnOutcome';
import type { ViewerClient } from '../../core/ViewerClient';
import type { Database } from '../../storage/Database';
import type { ReadingPosition } from '../../storage/schemas/readingPosition';
import type { DocumentPool } from './DocumentPool';
import { OperationQueue, rethrowTermination } from './OperationQueue';
import { ProgressRecorder } from './ProgressRecorder';
import type { ReadingItem, ReadingPlan } from './readingItem';
import { createWebContent, isAtLastPdfView, type ReadingState } from './readingState';
import {
  getReadingPosition,
  getViewEntry,
  ViewSequence,
  type Cursor,
  type ItemTarget,
} from './ViewSequence';
import type { ReadingEnvironment } from './viewSteps';

interface SessionDependencies {
  database: Database;
  viewer: ViewerClient;
  documents: DocumentPool;
  getEnvironment: () => ReadingEnvironment;
  onSaveError: (error: unknown) => void;
}

/** A damaged page becomes a card, so that the pages after it stay reachable. */
const PAGE_FAILURE = { kind: 'failure', failure: 'pageUnreadable' } as const;

function getTargetPosition(target: ItemTarget): ReadingPosition | null {
  return typeof target === 'string' ? null : target;
}

/**
 * Owns the reading position. Every turn, from a gesture, a tap, a swipe or a pedal, goes through
 * `turnPage`. Operations run in order and none is dropped.
 */
export class ReadingSession {
  readonly state: Store<ReadingState>;
  readonly documents: DocumentPool;
  private readonly turns = createEmitter<TurnOutcome>();
  readonly subscribeToTurns = this.turns.subscribe;

  private readonly viewer: ViewerClient;
  private readonly sequence: ViewSequence;
  private readonly progress: ProgressRecorder;
  private readonly operations: OperationQueue;
  private isClosed = false;

  constructor(
    readonly plan: ReadingPlan,
    private readonly dependencies: SessionDependencies,
  ) {
    const { database, viewer, documents, getEnvironment, onSaveError } = dependencies;
    const itemIndex = plan.startItemIndex;
    this.viewer = viewer;
    this.state = createStore<ReadingState>({
      itemIndex,
      item: this.getItem(itemIndex),
      content: { kind: 'loading' },
      cursor: null,
      position: null,
    });
    this.documents = documents;
    documents.closeStaleDocuments();
    this.progress = new ProgressRecorder(database, plan.setListId, onSaveError);
    this.sequence = new ViewSequence(plan.items, database, documents, getEnvironment);
    this.operations = new OperationQueue(viewer, {
      restoreViewer: () => this.enterCurrentPosition(),
      onRecoveryFailure: () => {
        const content = { kind: 'failure', failure: 'unreadable' } as const;
        this.state.setState({ ...this.state.getState(), content, cursor: null });
      },
    });
  }

  /** Shows the current position with the current settings; at first, the start of the plan. */
  refreshView(): Promise<void> {
    return this.operations.runOperation(() => this.enterCurrentPosition());
  }

  goToItem(itemIndex: number, target: ItemTarget): Promise<void> {
    return this.operations.runOperation(() => this.enterItem(itemIndex, target));
  }

  goToPosition(position: ReadingPosition): Promise<void> {
    return this.goToItem(this.state.getState().itemIndex, position);
  }

  turnPage(direction: Direction): Promise<void> {
    return this.operations.runOperation(async () => {
      const { scrollStepPct } = this.dependencies.getEnvironment();
      const didMove =
        (await this.turnContent({ direction, scrollStepPct })) ||
        (await this.leaveContent(direction));
      if (!didMove && direction === 'forward' && this.isOnLastItem())
        this.progress.markSetFinished();
      this.turns.emit({ direction, didMove });
    });
  }

  /** Records that the user has scrolled, or followed a link, within the current view. */
  updateOffset(offset: ViewOffset): void {
    const { cursor, content } = this.state.getState();
    if (cursor && content.kind === 'view') this.updatePosition(getReadingPosition(cursor, offset));
  }

  updatePosition(position: ReadingPosition): void {
    const state = this.state.getState();
    if (this.isClosed) return;
    this.state.setState({ ...state, position });
    this.progress.savePosition(state.item, position);
  }

  close(): void {
    if (this.isOnLastItem() && isAtLastPdfView(this.state.getState()))
      this.progress.markSetFinished();
    this.isClosed = true;
    this.operations.close();
    this.viewer.postCommand('hideView', {});
    this.documents.forgetPasswords();
  }

  private isOnLastItem(): boolean {
    return this.state.getState().itemIndex === this.plan.items.length - 1;
  }

  private getItem(itemIndex: number): ReadingItem {
    const item = this.plan.items[itemIndex];
    if (!item) throw new RangeError(`No item at itemIndex ${itemIndex}`);
    return item;
  }

  /** Lets the webpage or the viewer take the turn. Resolves to `false` at the edge. */
  private async turnContent(step: TurnStep): Promise<boolean> {
    const { itemIndex, content, cursor } = this.state.getState();
    if (content.kind === 'web')
      return (await (await content.getSurface())?.turnPage(step)) ?? false;
    if (content.kind !== 'view' || !cursor) return false;

    return this.turnView(step, this.sequence.findAdjacentCursor(itemIndex, cursor, step.direction));
  }

  private async turnView(step: TurnStep, adjacent: Cursor | null): Promise<boolean> {
    const result = await this.viewer
      .sendCommand('turnView', { ...step, adjacentView: adjacent?.view ?? null })
      .catch(rethrowTermination);
    if (!result) {
      // If the adjacent view failed, this finds the edge, and `leaveContent` then shows its card.
      if (adjacent) return this.turnView(step, null);
      this.commitState({ ...this.state.getState(), content: PAGE_FAILURE });
    } else if (result.outcome === 'movedWithinView') {
      this.updateOffset(result.offset);
    } else if (result.outcome === 'showedAdjacentView' && adjacent) {
      this.commitView(adjacent, result.offset);
      if (step.direction === 'forward') this.flashLandingMarks(adjacent);
    }
    return result?.outcome !== 'atEdge';
  }

  /** Moves on from content that has no more to show. Resolves to `false` at either end of the plan. */
  private async leaveContent(direction: Direction): Promise<boolean> {
    const { itemIndex, cursor } = this.state.getState();
    const target = direction === 'forward' ? 'start' : 'end';
    const adjacent = this.sequence.findAdjacentCursor(itemIndex, cursor, direction);
    const adjacentItemIndex = this.sequence.findAdjacentItemIndex(itemIndex, direction);
    if (adjacent) await this.showCursor(adjacent, target);
    else if (adjacentItemIndex !== null) await this.enterItem(adjacentItemIndex, target);
    return adjacent !== null || adjacentItemIndex !== null;
  }

  private async enterCurrentPosition(): Promise<void> {
    const { itemIndex, content, position } = this.state.getState();
    const initialPosition = itemIndex === this.plan.startItemIndex ? this.plan.startPosition : null;
    if (content.kind !== 'web')
      await this.enterItem(itemIndex, position ?? initialPosition ?? 'start');
  }

  private async enterItem(itemIndex: number, target: ItemTarget): Promise<void> {
    const { documentId, type, url } = this.getItem(itemIndex);
    if (type === 'web' && url) {
      const content = createWebContent(url, target);
      const scrollY = content.initialScrollY === 'end' ? 0 : content.initialScrollY;
      this.commitState({ itemIndex, content, cursor: null, position: { kind: 'web', scrollY } });
      return;
    }
    const failure = await this.documents.openDocument(documentId);
    const cursor = this.sequence.findCursor(itemIndex, target);
    if (cursor) return this.showCursor(cursor, target);
    const position = getTargetPosition(target);
    this.commitState({
      itemIndex,
      content: { kind: 'failure', failure: failure ?? 'unreadable' },
      cursor,
      position,
    });
  }

  private async showCursor(cursor: Cursor, target: ItemTarget): Promise<void> {
    const params = { view: cursor.view, entry: getViewEntry(cursor, target) };
    const offset = await this.viewer.sendCommand('showView', params).catch(rethrowTermination);
    if (offset) {
      this.commitView(cursor, offset);
      return;
    }
    const position =
      cursor.view.kind === 'text'
        ? getTargetPosition(target)
        : getReadingPosition(cursor, { kind: 'scroll', scrollY: 0 });
    this.commitState({ itemIndex: cursor.itemIndex, content: PAGE_FAILURE, cursor, position });
  }

  private commitView(cursor: Cursor, offset: ViewOffset): void {
    const position = getReadingPosition(cursor, offset);
    this.commitState({ itemIndex: cursor.itemIndex, content: { kind: 'view' }, cursor, position });
  }

  private commitState(state: Omit<ReadingState, 'item'>): void {
    if (this.isClosed) return;
    const item = this.getItem(state.itemIndex);
    this.state.setState({ ...state, item });
    if (state.content.kind === 'failure') this.documents.markStale(item.documentId);
    else if (state.position) this.progress.savePosition(item, state.position);
    if (state.content.kind !== 'view') this.viewer.postCommand('hideView', {});
    this.prepareNearbyViews();
    this.openNearbyDocuments();
  }

  private flashLandingMarks({ view, visits }: Cursor): void {
    for (const { pageIndex, landingMark } of view.kind === 'halves' ? visits.slice(1) : visits) {
      if (landingMark)
        this.viewer.postCommand('flashLandingMark', { pageIndex, point: landingMark });
    }
  }

  private prepareNearbyViews(): void {
    const { itemIndex, cursor } = this.state.getState();
    if (!this.isClosed)
      this.viewer.postCommand('prepareViews', {
        views: this.sequence.listNearbyViews(itemIndex, cursor),
      });
  }

  /** Keeps open only the documents that `listNearbyViews` can reach. */
  private openNearbyDocuments(): void {
    const { itemIndex } = this.state.getState();
    const documentIds = this.plan.items
      .slice(Math.max(0, itemIndex - 1), itemIndex + 3)
      .filter((item) => item.type !== 'web')
      .map((item) => item.documentId);
    this.documents.closeOtherDocuments(documentIds);
    for (const documentId of documentIds.filter((id) => !this.documents.isOpen(id))) {
      void this.documents.openDocument(documentId).then(() => this.prepareNearbyViews());
    }
  }
}
