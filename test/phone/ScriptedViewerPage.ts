import type { CommandHandlers, CommandName } from '../../protocol/viewer/commands';
import {
  viewerRequestSchema,
  type ViewerMessage,
  type ViewerRequest,
} from '../../protocol/viewer/messages';
import { answerViewerRequest } from '../support/answerViewerRequest';
import type { WebView } from './doubles/reactNativeWebView';

export const PAGE_COUNT = 10;

const EMPTY_IMAGE_URI = 'data:image/png;base64,';
const TOP_OFFSET = { kind: 'scroll', scrollY: 0 } as const;

/** Answers over a WebView's bridge as the viewer does for documents of `PAGE_COUNT` pages. */
export class ScriptedViewerPage {
  private readonly requests: ViewerRequest[] = [];
  private readonly openDocumentIds = new Set<string>();
  private readonly handlers: Partial<CommandHandlers> = {
    openDocument: ({ documentId }) => {
      this.openDocumentIds.add(documentId);
      return { pageCount: PAGE_COUNT, title: null };
    },
    getOutline: ({ documentId }) => {
      if (!this.openDocumentIds.has(documentId))
        throw new Error(`Document ${documentId} is not open`);
      return [];
    },
    renderPageImage: () => ({ dataUri: EMPTY_IMAGE_URI, widthPx: 595, heightPx: 842 }),
    getPdfPageSize: () => ({ width: 595, height: 842 }),
    renderBackdrop: ({ bounds }) => ({ dataUri: EMPTY_IMAGE_URI, bounds }),
    showView: () => TOP_OFFSET,
    turnView: ({ adjacentView }) =>
      adjacentView ? { outcome: 'showedAdjacentView', offset: TOP_OFFSET } : { outcome: 'atEdge' },
  };

  constructor(readonly webView: WebView) {
    webView.messagesToPage.subscribe((json) =>
      this.answerRequest(viewerRequestSchema.parse(JSON.parse(json))),
    );
    this.postMessage({ type: 'ready' });
  }

  getReceivedParams(name: CommandName): unknown[] {
    return this.requests.filter((request) => request.name === name).map(({ params }) => params);
  }

  private answerRequest(request: ViewerRequest): void {
    this.requests.push(request);
    this.postMessage(answerViewerRequest(this.handlers, request));
  }

  private postMessage(message: ViewerMessage): void {
    queueMicrotask(() => this.webView.postFromPage(message));
  }
}
