import type { TurnStep } from '../../protocol/viewer/views';
import type {
  PageCommand,
  PageMessage,
  PageOptions,
  ScrollTarget,
} from '../../protocol/web/pageMessages';
import { openReadingView, type ReadingView, type ReadingViewSource } from '../article/readingView';
import { findLinkUrl } from './elementTree';
import { createOriginalView } from './originalView';
import type { PageView } from './PageView';
import { PositionTracker } from './PositionTracker';
import { observeWebpageInput } from './webpageInput';

export const DOUBLE_TAP_ZOOM = 1.5;
/** Keeps the `ready` message below the bridge's size limit. */
const MAX_TITLE_LENGTH = 300;

export interface PageEnvironment extends Pick<ReadingViewSource, 'getUnsanitizedPage'> {
  pageWindow: Window;
  postMessage: (message: PageMessage) => void;
  /** Switches between the normal size and `DOUBLE_TAP_ZOOM`. */
  toggleZoom: () => void;
  onViewChange?: (isReadingView: boolean) => void;
}

/** Carries out the app's commands on one webpage: live on a phone, sanitized in a browser. */
export class PageController {
  readonly position: PositionTracker;
  private readonly originalView: PageView;
  private readingView: ReadingView | null = null;
  private options: PageOptions | null = null;

  constructor(private readonly environment: PageEnvironment) {
    const { pageWindow, postMessage, toggleZoom } = environment;
    this.originalView = createOriginalView(pageWindow.document);
    this.position = new PositionTracker(
      pageWindow,
      () => this.view,
      (scrollY) => postMessage({ type: 'scrolled', scrollY }),
    );
    observeWebpageInput(pageWindow, {
      onInput: (input) => postMessage({ type: 'input', input }),
      onDoubleTap: () => {
        if (!this.isLocked) toggleZoom();
      },
    });
    pageWindow.addEventListener('click', (event) => this.blockLockedLink(event), true);
  }

  get isLocked(): boolean {
    return this.options?.isLocked ?? false;
  }

  private get view(): PageView {
    return this.readingView?.content ?? this.originalView;
  }

  reportReady(): void {
    const title = this.environment.pageWindow.document.title.slice(0, MAX_TITLE_LENGTH);
    this.environment.postMessage({ type: 'ready', title });
  }

  handleCommand(command: PageCommand): void {
    if (command.type === 'turn') this.turnPage(command.requestId, command.step);
    if (command.type === 'configure') this.applyOptions(command.options, command.scrollTarget);
  }

  private turnPage(requestId: number, step: TurnStep): void {
    const didMove = this.view.turnPage(step);
    this.environment.postMessage({ type: 'turned', requestId, didMove });
    if (didMove) this.position.recordPositionAfterPaint();
  }

  private applyOptions(options: PageOptions, scrollTarget: ScrollTarget | null): void {
    const isViewChanged = options.isReadingView !== (this.options?.isReadingView ?? false);
    this.options = options;
    if (isViewChanged) this.switchView(options.isReadingView);
    this.readingView?.setColors(options.colors);
    this.environment.postMessage({ type: 'configured', isReadingView: this.readingView !== null });
    if (scrollTarget !== null) this.position.holdPosition(scrollTarget);
  }

  private switchView(isReadingView: boolean): void {
    const { pageWindow, getUnsanitizedPage, onViewChange } = this.environment;
    const source: ReadingViewSource = {
      page: pageWindow.document,
      originalView: this.originalView,
      getUnsanitizedPage,
      onMove: () => this.position.recordPosition(),
    };
    this.readingView?.close();
    this.readingView = isReadingView ? openReadingView(source) : null;
    if (this.readingView) this.position.observeContent(this.readingView.content.element);
    // Recorded first, because `onViewChange` may reflow the page.
    this.position.recordPosition();
    onViewChange?.(this.readingView !== null);
  }

  private blockLockedLink(event: MouseEvent): void {
    if (!this.isLocked || findLinkUrl(event) === null) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}
