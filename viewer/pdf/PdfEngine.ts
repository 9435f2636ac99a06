import { createTaskQueue } from '../../protocol/taskQueue';
import type { DocumentSummary, PageImageRequest } from '../../protocol/viewer/documents';
import type { PdfView, TurnStep, ViewEntry, ViewOffset } from '../../protocol/viewer/views';
import type { DocumentEngine, EngineContext } from '../DocumentEngine';
import type { DocumentSource } from '../DocumentSource';
import type { Point, Size } from '../../protocol/geometry';
import { ZoomableScroller } from '../ZoomableScroller';
import { CanvasPool } from './CanvasPool';
import { measureView } from './measureView';
import { PdfFile } from './PdfFile';
import { PdfWorkerClient } from './PdfWorkerClient';
import { RenderedView } from './RenderedView';
import { RenderQueue, type RenderJob } from './RenderQueue';
import { createSplitDivider } from './splitDivider';

function getEntryScrollY(entry: ViewEntry): number {
  if (entry.at === 'scroll') return entry.scrollY;
  return entry.at === 'end' ? 1 : 0;
}

/** After a failed refinement the previous rendering stays on screen, which is the best outcome. */
function ignoreFailure(): void {}

export class PdfEngine implements DocumentEngine<PdfView> {
  private readonly worker = new PdfWorkerClient();
  private readonly canvasPool = new CanvasPool();
  private readonly files = new Map<string, PdfFile>();
  private readonly renderQueue = new RenderQueue<RenderedView>();
  private readonly enqueueDisplayTask = createTaskQueue();
  private readonly scroller: ZoomableScroller;
  private preparedViews: PdfView[] = [];
  private displayed: { view: PdfView; rendered: RenderedView } | null = null;

  constructor(private readonly context: EngineContext) {
    this.scroller = new ZoomableScroller(context, {
      onZoomEnd: () => void this.refreshViews(),
      onScrollEnd: () => {
        context.emitEvent({ type: 'offsetChanged', offset: this.getOffset() });
        this.sharpenVisibleRect();
      },
    });
    context.container.append(this.scroller.element);
    context.ink.addChangeListener(() => this.refreshViews());
    window.addEventListener('resize', () => void this.refreshViews());
  }

  async openDocument(source: DocumentSource): Promise<DocumentSummary> {
    const file = new PdfFile(this.worker, source);
    try {
      // Knowing the first page's size lets its render start without another round trip.
      const [pageCount] = await Promise.all([file.getPageCount(), file.getPageSize(0)]);
      this.files.set(source.documentId, file);
      return { pageCount, title: null };
    } catch (error) {
      this.worker.closeDocument(source.documentId);
      throw error;
    }
  }

  closeDocument(documentId: string): void {
    this.files.delete(documentId);
    this.prepareViews(this.preparedViews);
    this.worker.closeDocument(documentId);
  }

  getOutline(documentId: string) {
    return this.getFile(documentId).getOutline();
  }

  renderPageImage({ documentId, pageIndex, maxSizePx }: PageImageRequest) {
    return this.getFile(documentId).renderPageImage(pageIndex, maxSizePx);
  }

  showView(view: PdfView, entry: ViewEntry): Promise<ViewOffset> {
    return this.enqueueDisplayTask(async () => {
      if (view.fit !== this.displayed?.view.fit) this.scroller.resetZoom();
      await this.displayView(view, () => getEntryScrollY(entry));
      return this.getOffset();
    });
  }

  moveWithinView(step: TurnStep): Promise<ViewOffset | null> {
    return Promise.resolve(this.scroller.scrollByStep(step) ? this.getOffset() : null);
  }

  prepareViews(views: PdfView[]): void {
    this.preparedViews = views.filter((view) => this.files.has(view.documentId));
    this.renderQueue.prepareJobs(this.preparedViews.map((view) => this.createRenderJob(view)));
  }

  hideView(): void {
    void this.enqueueDisplayTask(() => {
      this.displayed = null;
      this.scroller.clearContent();
      this.scroller.resetZoom();
      this.renderQueue.releaseDisplayedResult();
    });
  }

  flashLandingMark(pageIndex: number, point: Point): void {
    this.displayed?.rendered.flashLandingMark(pageIndex, point);
  }

  getFile(documentId: string): PdfFile {
    const file = this.files.get(documentId);
    if (!file) throw new Error(`PDF "${documentId}" is not open`);
    return file;
  }

  private getOffset(): ViewOffset {
    return { kind: 'scroll', scrollY: this.scroller.getScrollY() };
  }

  /** Returns the device pixels per CSS pixel of the unzoomed view. */
  private getRenderScale(): number {
    return devicePixelRatio * this.scroller.zoom;
  }

  private getContainerSize(scale: number): Size {
    const { clientWidth, clientHeight } = this.context.container;
    return { width: clientWidth * scale, height: clientHeight * scale };
  }

  /** `getScrollY` is called after rendering, because the user may scroll in the meantime. */
  private async displayView(view: PdfView, getScrollY: () => number): Promise<void> {
    const scale = this.getRenderScale();
    const rendered = await this.renderQueue.requestResult(this.createRenderJob(view));
    const { width, height } = rendered.layout.size;
    this.scroller.setContent(
      rendered.element,
      { width: width / scale, height: height / scale },
      getScrollY(),
    );
    this.displayed = { view, rendered };
    this.sharpenVisibleRect();
  }

  /** Renders again whatever a new size, zoom or ink has made stale. */
  private refreshViews(): Promise<void> {
    return this.enqueueDisplayTask(async () => {
      if (this.displayed)
        await this.displayView(this.displayed.view, () => this.scroller.getScrollY());
      this.prepareViews(this.preparedViews);
    }).catch(ignoreFailure);
  }

  private sharpenVisibleRect(): void {
    this.displayed?.rendered.sharpenRect(this.scroller.getVisibleRect()).catch(ignoreFailure);
  }

  private createRenderJob(view: PdfView): RenderJob<RenderedView> {
    const { ink } = this.context;
    const targetSize = this.getContainerSize(this.getRenderScale());
    const pageIndexes =
      view.kind === 'page' ? [view.pageIndex] : [view.pageIndex, view.nextPageIndex];
    const inkRevisions = pageIndexes.map((pageIndex) =>
      ink.getPageRevision(view.documentId, pageIndex),
    );
    return {
      key: JSON.stringify([view, targetSize, inkRevisions]),
      render: (signal) => this.renderView(view, targetSize, signal),
    };
  }

  private async renderView(
    view: PdfView,
    targetSize: Size,
    signal: AbortSignal,
  ): Promise<RenderedView> {
    const content = { view, file: this.getFile(view.documentId), ink: this.context.ink };
    const rendered = new RenderedView(
      content,
      await measureView(content, targetSize, signal),
      this.getContainerSize(devicePixelRatio),
      this.canvasPool,
    );
    await rendered.renderTiles(signal);
    const bottomTile = rendered.layout.tiles[1];
    if (view.kind === 'halves' && bottomTile) {
      const reportSplit = (splitY: number) =>
        this.context.emitEvent({ type: 'splitMoved', pageIndex: view.pageIndex, splitY });
      rendered.element.append(createSplitDivider(bottomTile, reportSplit));
    }
    this.scroller.retainElement(rendered.element);
    return rendered;
  }
}
