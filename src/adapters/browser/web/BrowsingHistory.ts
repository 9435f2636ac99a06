import type { FetchedPage } from '../../../../protocol/web/pageFetcher';
import type { FrameCommand, FrameMessage } from '../../../../protocol/web/pageMessages';
import { isLinkWithinPage } from '../../../../protocol/web/urlFragment';
import type { WebNavigation } from '../../../ports/WebPageHost';
import type { PageResult } from './requestPage';

const FETCHING_PROGRESS = 0.2;
const STYLING_PROGRESS = 0.7;
/** Each entry keeps its page in memory, so that Back and Forward need no request. */
const MAX_ENTRY_COUNT = 30;

interface HistoryEntry {
  url: string;
  /** `null` until it has been fetched. Entries that differ only by fragment share one page. */
  page: FetchedPage | null;
  scrollY: number | null;
}

interface HistoryDependencies {
  requestPage: (url: string) => Promise<PageResult>;
  postToFrame: (command: FrameCommand) => void;
  onNavigationChange: (changes: Partial<WebNavigation>) => void;
}

/** Gives the frame of fetched pages the navigation that a WebView has built in. */
export class BrowsingHistory {
  private entries: HistoryEntry[] = [];
  private currentIndex = -1;
  /** The page that the frame displays or is about to. */
  private framePage: FetchedPage | null = null;
  private activeRequest: Promise<PageResult> | null = null;

  constructor(private readonly dependencies: HistoryDependencies) {}

  private get currentEntry(): HistoryEntry | undefined {
    return this.entries[this.currentIndex];
  }

  loadUrl(url: string): void {
    const previous = this.currentEntry;
    const page = previous && isLinkWithinPage(url, previous.url) ? previous.page : null;
    // As in a browser, an address that never loaded and a repeated one take no entry of their own.
    const keepsPrevious = Boolean(previous?.page) && previous?.url !== url;
    const earlierEntries = this.entries.slice(0, this.currentIndex + (keepsPrevious ? 1 : 0));
    this.entries = [...earlierEntries, { url, page, scrollY: null }].slice(-MAX_ENTRY_COUNT);
    this.enterEntry(this.entries.length - 1);
  }

  reloadPage(): void {
    if (this.currentEntry) void this.fetchEntry(this.currentEntry);
  }

  stopLoading(): void {
    if (!this.activeRequest) return;
    this.activeRequest = null;
    this.reportNavigation(1);
    if (!this.currentEntry?.page) this.moveBy(-1);
  }

  moveBy(entryCount: number): void {
    this.enterEntry(this.currentIndex + entryCount);
  }

  handleFrameMessage(message: FrameMessage): void {
    if (message.type === 'linkPressed') {
      this.loadUrl(message.url);
      return;
    }
    const entry = this.currentEntry;
    // Until the next page arrives, messages are about the previous one.
    if (!entry?.page || this.activeRequest) return;
    if (message.type === 'scrolled') entry.scrollY = message.scrollY;
    if (message.type === 'ready') this.reportNavigation(1);
    if (message.type === 'pageEmpty') this.reportNavigation(1, { code: 'pageEmpty' });
  }

  private enterEntry(index: number): void {
    const entry = this.entries[index];
    if (!entry) return;
    this.currentIndex = index;
    this.activeRequest = null;
    if (entry.page) this.showEntry(entry, entry.page);
    else void this.fetchEntry(entry);
  }

  private async fetchEntry(entry: HistoryEntry): Promise<void> {
    this.reportNavigation(FETCHING_PROGRESS);
    const request = this.dependencies.requestPage(entry.url);
    this.activeRequest = request;
    const result = await request;
    if (this.activeRequest !== request) return;
    this.activeRequest = null;
    if ('failure' in result) {
      this.reportNavigation(1, result.failure);
      return;
    }
    entry.page = result.page;
    entry.url = result.page.url;
    this.showEntry(entry, result.page);
  }

  private showEntry({ url, scrollY }: HistoryEntry, page: FetchedPage): void {
    const isDisplayed = page === this.framePage;
    this.framePage = page;
    this.reportNavigation(isDisplayed ? 1 : STYLING_PROGRESS);
    this.dependencies.postToFrame(
      isDisplayed
        ? { type: 'moveWithinPage', url, scrollY }
        : { type: 'showPage', page, url, scrollY },
    );
  }

  private reportNavigation(loadProgress: number, failure: WebNavigation['failure'] = null): void {
    this.dependencies.onNavigationChange({
      url: this.currentEntry?.url ?? '',
      canGoBack: this.currentIndex > 0,
      canGoForward: this.currentIndex < this.entries.length - 1,
      loadProgress,
      failure,
    });
  }
}
