import { clampNumber } from '../../../protocol/numbers';
import type { FetchedPage } from '../../../protocol/web/pageFetcher';
import type { FrameCommand, FrameMessage } from '../../../protocol/web/pageMessages';
import { observeZoom } from '../../input/zoomInput';
import { findFragmentTarget, findLinkUrl } from '../elementTree';
import { findMainScroller } from '../findScrollers';
import { DOUBLE_TAP_ZOOM, PageController } from '../PageController';
import { scrollToAnchor } from '../scrollAnchor';
import { dismissBanner } from './dismissBanner';
import { createSandboxedFrame } from './sandboxedFrame';
import { parsePage, sanitizePage } from './sanitizePage';

const MIN_ZOOM = 0.35;
const MAX_ZOOM = 3;

interface PageLocation {
  url: string;
  scrollY: number | null;
}

/** Shows one fetched page at a time, and does what a WebView does itself: links and zooming. */
export class FetchedPageDisplay {
  private shownPage: { frame: HTMLElement; page: Document; controller: PageController } | null =
    null;
  private requestedPage: FetchedPage | null = null;
  private zoom = 1;

  constructor(private readonly postMessage: (message: FrameMessage) => void) {}

  handleCommand(command: FrameCommand): void {
    if (command.type === 'showPage') {
      this.showPage(command.page, command).catch((error: unknown) => {
        console.error('Showing the page failed', error);
        this.postMessage({ type: 'pageEmpty' });
      });
    } else if (command.type === 'moveWithinPage') {
      this.moveWithinPage(command);
    } else if (command.type === 'focus') {
      (this.shownPage?.page.defaultView ?? window).focus();
    } else {
      this.shownPage?.controller.handleCommand(command);
    }
  }

  private async showPage(fetchedPage: FetchedPage, pageLocation: PageLocation): Promise<void> {
    this.requestedPage = fetchedPage;
    const root = sanitizePage(fetchedPage);
    if (!root) {
      this.postMessage({ type: 'pageEmpty' });
      return;
    }
    const frame = await createSandboxedFrame(root);
    const pageWindow = frame.contentWindow;
    if (this.requestedPage !== fetchedPage || !pageWindow) {
      frame.remove();
      return;
    }

    if (document.hasFocus()) pageWindow.focus();
    this.shownPage?.frame.remove();
    frame.style.opacity = '';
    const controller = new PageController({
      pageWindow,
      postMessage: this.postMessage,
      getUnsanitizedPage: () => parsePage(fetchedPage),
      toggleZoom: () => this.setZoom(this.zoom === 1 ? DOUBLE_TAP_ZOOM : 1),
    });
    this.shownPage = { frame, page: pageWindow.document, controller };
    observeZoom(root, (factor) => this.setZoom(this.zoom * factor));
    pageWindow.addEventListener('click', (event) => this.followLink(event));
    pageWindow.addEventListener('click', dismissBanner);
    this.moveWithinPage(pageLocation);
    controller.reportReady();
  }

  private moveWithinPage({ url, scrollY }: PageLocation): void {
    if (!this.shownPage) return;
    const { page, controller } = this.shownPage;
    const element = scrollY === null ? findFragmentTarget(page, url) : null;
    if (element) {
      element.scrollIntoView({ behavior: 'instant' });
      scrollToAnchor(findMainScroller(page), { element, hiddenFraction: 0 });
      controller.position.recordPosition();
    } else {
      controller.position.holdPosition(scrollY ?? 0);
    }
  }

  private followLink(event: MouseEvent): void {
    const url = findLinkUrl(event);
    if (url === null || event.defaultPrevented) return;
    event.preventDefault();
    this.postMessage({ type: 'linkPressed', url });
  }

  private setZoom(zoom: number): void {
    if (this.shownPage?.controller.isLocked) return;
    this.zoom = clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
    document.body.style.setProperty('--zoom', String(this.zoom));
  }
}
