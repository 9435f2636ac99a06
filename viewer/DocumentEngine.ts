import type {
  DocumentSummary,
  OutlineEntry,
  PageImage,
  PageImageRequest,
} from '../protocol/viewer/documents';
import type { ViewerEvent } from '../protocol/viewer/messages';
import type { TurnStep, View, ViewEntry, ViewOffset } from '../protocol/viewer/views';
import type { DocumentSource } from './DocumentSource';
import type { InkLayer } from './ink/InkLayer';

/** What the viewer page gives to an engine. */
export interface EngineContext {
  /** Fills the page. It is visible only while the engine's view is the current one. */
  container: HTMLElement;
  ink: InkLayer;
  /** Drops the event unless the engine's view is the current one. */
  emitEvent: (event: ViewerEvent) => void;
  isLocked: () => boolean;
}

/** Opens and displays the documents of one file type. Failures are `ViewerError`s. */
export interface DocumentEngine<EngineView extends View> {
  openDocument(source: DocumentSource): Promise<DocumentSummary>;
  closeDocument(documentId: string): void;
  getOutline(documentId: string): Promise<OutlineEntry[]>;
  renderPageImage(request: PageImageRequest): Promise<PageImage | null>;

  /** Keeps the previous view on screen until this one is ready. */
  showView(view: EngineView, entry: ViewEntry): Promise<ViewOffset>;
  /** Resolves to `null` if the current view has nothing more in that direction. */
  moveWithinView(step: TurnStep): Promise<ViewOffset | null>;
  prepareViews(views: EngineView[]): void;
  hideView(): void;
}
