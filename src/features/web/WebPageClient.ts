import { PendingRequests } from '../../../protocol/pendingRequests';
import type { PageInput } from '../../../protocol/viewer/messages';
import type { TurnStep } from '../../../protocol/viewer/views';
import {
  pageMessageSchema,
  type PageOptions,
  type ScrollTarget,
} from '../../../protocol/web/pageMessages';
import { createEmitter } from '../../core/emitter';
import { createStore, type Store } from '../../core/store';
import type {
  WebNavigation,
  WebPageHostCallbacks,
  WebPageTransport,
} from '../../ports/WebPageHost';
import { isSamePage } from './webAddress';
import type { WebSurface } from './WebSurface';

/** How long a turn waits for a page that is still loading or has frozen. */
export const TURN_TIMEOUT_MS = 4000;
/** A page that crashes again within this time is not reloaded again unasked. */
const MIN_CRASH_INTERVAL_MS = 30_000;

interface WebPageState extends WebNavigation {
  /** The page that takes commands. It stays while the next one loads. */
  shownPage: { url: string; title: string } | null;
}

const UNLOADED_STATE = {
  canGoBack: false,
  canGoForward: false,
  loadProgress: 0,
  failure: null,
  shownPage: null,
};

/** The app's end of one `WebPageHost`. */
export class WebPageClient implements WebSurface {
  private readonly pendingTurns = new PendingRequests();
  private readonly unsentTurns = new Map<number, TurnStep>();
  private readonly inputs = createEmitter<PageInput>();
  private readonly missingArticles = createEmitter();
  private options: PageOptions | null = null;
  private loadedPage: WebPageState['shownPage'] = null;
  private firstPageUrl: string | null = null;
  private lastCrashAtMs = -Infinity;
  /** A turn has timed out, and the page has not responded since. */
  private isUnresponsive = false;

  /** `null` while no host is mounted. */
  transport: WebPageTransport | null = null;
  /** `false` while no host can be mounted: offline, or without a backend. */
  canLoad = true;
  readonly state: Store<WebPageState>;
  /** `null` until the first page has reported its position. */
  readonly scrollY = createStore<number | null>(null);
  readonly subscribeToInput = this.inputs.subscribe;
  /** Reports that the Reading view was requested for a page without an article. */
  readonly subscribeToMissingArticles = this.missingArticles.subscribe;

  readonly hostCallbacks: WebPageHostCallbacks = {
    onConnect: (transport) => {
      this.transport = transport;
      this.updateState(UNLOADED_STATE);
      transport?.loadUrl(this.state.getState().url);
    },
    onNavigationChange: (changes) => this.handleNavigationChange(changes),
    onMessage: (message) => this.handleMessage(message),
  };

  /** `initialScrollTarget` applies to the first page. With `null`, the address decides. */
  constructor(
    url: string,
    private readonly initialScrollTarget: ScrollTarget | null = null,
  ) {
    this.state = createStore<WebPageState>({ ...UNLOADED_STATE, url });
  }

  loadUrl(url: string): void {
    if (this.transport) this.transport.loadUrl(url);
    else this.updateState({ url });
  }

  /** Returns `false` on a failure, and after a link has led to another page. */
  isShowingFirstPage(): boolean {
    const { url, shownPage, failure } = this.state.getState();
    const { firstPageUrl } = this;
    if (!shownPage || failure || firstPageUrl === null) return false;
    return isSamePage(url, firstPageUrl) && isSamePage(shownPage.url, firstPageUrl);
  }

  /** Uncovers the site's own error page. */
  dismissFailure(): void {
    this.updateState({ failure: null });
  }

  setOptions(options: PageOptions): void {
    this.options = options;
    if (this.loadedPage) this.configurePage(null);
  }

  /** A turn that is requested before the first page has loaded waits for it. */
  async turnPage(step: TurnStep): Promise<boolean> {
    if (!this.canLoad || this.state.getState().failure) return false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const didMove = await this.pendingTurns.addRequest((requestId) => {
      timer = setTimeout(() => this.handleTurnTimeout(requestId), TURN_TIMEOUT_MS);
      this.unsentTurns.set(requestId, step);
      this.flushTurns();
    });
    clearTimeout(timer);
    return didMove === true;
  }

  focus(): void {
    this.transport?.focus();
  }

  private updateState(changes: Partial<WebPageState>): void {
    this.state.setState({ ...this.state.getState(), ...changes });
  }

  private flushTurns(): void {
    if (!this.state.getState().shownPage) return;
    for (const [requestId, step] of this.unsentTurns) {
      this.transport?.postCommand({ type: 'turn', requestId, step });
    }
    this.unsentTurns.clear();
  }

  private abandonTurn(requestId: number, { staysOnPage }: { staysOnPage: boolean }): void {
    this.unsentTurns.delete(requestId);
    this.pendingTurns.resolveRequest(requestId, staysOnPage);
  }

  /** One unanswered turn must not leave the item in mid-page. A second one gets past a frozen page. */
  private handleTurnTimeout(requestId: number): void {
    this.abandonTurn(requestId, { staysOnPage: !this.isUnresponsive });
    this.isUnresponsive = true;
  }

  private configurePage(scrollTarget: ScrollTarget | null): void {
    const { options } = this;
    if (options) this.transport?.postCommand({ type: 'configure', options, scrollTarget });
  }

  private handleNavigationChange(changes: Partial<WebNavigation>): void {
    this.updateState(changes);
    if (changes.failure?.code === 'pageCrashed') this.handleCrash();
    else if (changes.failure) this.abandonUnsentTurns();
  }

  private abandonUnsentTurns(): void {
    for (const id of this.unsentTurns.keys()) this.abandonTurn(id, { staysOnPage: false });
  }

  private handleCrash(): void {
    this.updateState({ shownPage: null });
    if (Date.now() - this.lastCrashAtMs > MIN_CRASH_INTERVAL_MS) this.transport?.reloadPage();
    else this.abandonUnsentTurns();
    this.lastCrashAtMs = Date.now();
  }

  private handleReady(title: string): void {
    const { url, failure, canGoBack } = this.state.getState();
    const previousPage = this.loadedPage;
    // A site's error page must not use up the saved position.
    if (!failure) this.loadedPage = { url, title };
    // Until there is a history, a new address is a redirect of the first one.
    if (!failure && (!canGoBack || !previousPage)) this.firstPageUrl = url;
    if (!previousPage) this.configurePage(this.initialScrollTarget);
    else this.configurePage(previousPage.url === url ? this.scrollY.getState() : null);
  }

  private handleMessage(rawMessage: unknown): void {
    const { data: message } = pageMessageSchema.safeParse(rawMessage);
    if (!message) return;
    switch (message.type) {
      case 'ready':
        this.handleReady(message.title);
        break;
      case 'configured':
        this.isUnresponsive = false;
        this.updateState({ shownPage: this.loadedPage });
        if (this.options?.isReadingView && !message.isReadingView) this.missingArticles.emit();
        this.flushTurns();
        break;
      case 'turned':
        this.isUnresponsive = false;
        this.pendingTurns.resolveRequest(message.requestId, message.didMove);
        break;
      case 'scrolled':
        this.scrollY.setState(message.scrollY);
        break;
      case 'input':
        this.inputs.emit(message.input);
        break;
    }
  }
}
