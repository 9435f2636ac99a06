import type { OutlineEntry, PageImage } from '../../protocol/viewer/documents';
import type { PageTheme } from '../../protocol/viewer/views';
import type { DocumentSource } from '../DocumentSource';
import type { Size } from '../../protocol/geometry';
import type { PageAnalysis } from './analysis/analyzePage';
import { createBitmapCanvas, encodeCanvas, releaseCanvas } from './canvas';
import { createWholePageRegion, type PageRegion } from './pageRegion';
import type { PdfWorkerClient } from './PdfWorkerClient';

/** The main thread's proxy of a PDF in the worker. It caches what is known about each page. */
export class PdfFile {
  private readonly pageSizes = new Map<number, Size>();
  private readonly analyses = new Map<number, PageAnalysis>();

  constructor(
    private readonly worker: PdfWorkerClient,
    private readonly source: DocumentSource,
  ) {}

  getPageCount(): Promise<number> {
    return this.worker.runOperation(this.source, 'getPageCount', null);
  }

  getOutline(): Promise<OutlineEntry[]> {
    return this.worker.runOperation(this.source, 'getOutline', null);
  }

  async getPageSize(pageIndex: number): Promise<Size> {
    const size =
      this.pageSizes.get(pageIndex) ??
      (await this.worker.runOperation(this.source, 'getPageSize', pageIndex));
    this.pageSizes.set(pageIndex, size);
    return size;
  }

  async analyzePage(pageIndex: number, signal: AbortSignal): Promise<PageAnalysis> {
    const analysis =
      this.analyses.get(pageIndex) ??
      (await this.worker.runOperation(this.source, 'analyzePage', pageIndex, signal));
    this.analyses.set(pageIndex, analysis);
    return analysis;
  }

  async renderRegion(
    region: PageRegion,
    theme: PageTheme,
    signal?: AbortSignal,
  ): Promise<HTMLCanvasElement> {
    return createBitmapCanvas(
      await this.worker.runOperation(this.source, 'renderRegion', { region, theme }, signal),
    );
  }

  async renderPageImage(pageIndex: number, maxSizePx: number): Promise<PageImage> {
    const region = createWholePageRegion(pageIndex, await this.getPageSize(pageIndex), maxSizePx);
    const canvas = await this.renderRegion(region, 'light');
    const image = {
      dataUri: await encodeCanvas(canvas),
      widthPx: canvas.width,
      heightPx: canvas.height,
    };
    releaseCanvas(canvas);
    return image;
  }
}
