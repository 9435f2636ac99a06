import type { CommandHandlers } from '../../protocol/viewer/commands';
import type { ViewerMessage, ViewerRequest } from '../../protocol/viewer/messages';
import { ViewerError } from '../../protocol/viewer/ViewerError';
import type { View, ViewOffset } from '../../protocol/viewer/views';
import { ViewerClient } from '../../src/core/ViewerClient';
import { answerViewerRequest } from './answerViewerRequest';

/** Describes a view with page numbers: "a:1" is a page, "a:2/1" halves and "a:1|2" a spread. */
function describeView(view: View): string {
  switch (view.kind) {
    case 'page':
      return `${view.documentId}:${view.pageIndex + 1}`;
    case 'halves':
      return `${view.documentId}:${view.nextPageIndex + 1}/${view.pageIndex + 1}`;
    case 'spread':
      return `${view.documentId}:${view.pageIndex + 1}|${view.nextPageIndex + 1}`;
    case 'text':
      return `${view.documentId}:text`;
  }
}

/** The viewer's end of the protocol, for views that all fit the screen. */
export class FakeViewerPage {
  readonly client = new ViewerClient();
  readonly openDocumentIds = new Set<string>();
  /** Document IDs and view descriptions that fail to open or to render. */
  readonly damagedNames = new Set<string>();
  displayedView: string | null = null;
  preparedViews: string[] = [];
  private generation = 0;

  private readonly handlers: Partial<CommandHandlers> = {
    openDocument: ({ documentId }) => {
      if (this.damagedNames.has(documentId)) throw new ViewerError('corruptFile', documentId);
      this.openDocumentIds.add(documentId);
      return { pageCount: 1, title: null };
    },
    closeDocument: ({ documentId }) => {
      this.openDocumentIds.delete(documentId);
      return null;
    },
    showView: ({ view }) => this.showView(view),
    turnView: ({ adjacentView }) =>
      adjacentView
        ? { outcome: 'showedAdjacentView', offset: this.showView(adjacentView) }
        : { outcome: 'atEdge' },
    prepareViews: ({ views }) => {
      this.preparedViews = views.map(describeView);
      return null;
    },
  };

  constructor() {
    this.client.hostCallbacks.onConnect({
      postMessage: (request) => void this.answerRequest(request),
      focus: () => undefined,
    });
    this.postMessage({ type: 'ready' });
  }

  /** Loses all state and all unanswered requests, as when the system kills a WebView. */
  restart(): void {
    this.generation++;
    this.openDocumentIds.clear();
    this.displayedView = null;
    this.client.hostCallbacks.onTerminate();
    this.postMessage({ type: 'ready' });
  }

  private postMessage(message: ViewerMessage): void {
    this.client.hostCallbacks.onMessage(message);
  }

  private showView(view: View): ViewOffset {
    if (!this.openDocumentIds.has(view.documentId) || this.damagedNames.has(describeView(view))) {
      throw new ViewerError('corruptFile', describeView(view));
    }
    this.displayedView = describeView(view);
    return { kind: 'scroll', scrollY: 0 };
  }

  private async answerRequest(request: ViewerRequest): Promise<void> {
    const requestGeneration = await Promise.resolve(this.generation);
    if (requestGeneration !== this.generation) return;
    this.postMessage(answerViewerRequest(this.handlers, request));
  }
}
